import * as Sentry from "@sentry/react-native"
import { createSentryReporter } from "./createSentryReporter.ts"

jest.mock("@sentry/react-native", () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}))

const PRIVATE_TEXT = "كلمني على 01012345678"

const UNSCRUBBED_EVENT = {
  event_id: "event-1",
  release: "1.0.0",
  message: PRIVATE_TEXT,
  user: { id: "user-1", email: PRIVATE_TEXT, ip_address: "203.0.113.7" },
  breadcrumbs: [{ message: PRIVATE_TEXT }],
  request: { data: PRIVATE_TEXT },
  extra: { body: PRIVATE_TEXT },
  contexts: { state: { draft: PRIVATE_TEXT } },
  exception: {
    values: [
      {
        type: "SyntaxError",
        value: `Unexpected token in ${PRIVATE_TEXT}`,
        mechanism: { type: "onerror", data: { input: PRIVATE_TEXT } },
        stacktrace: {
          frames: [{ function: "sendMessage", lineno: 12, vars: { body: PRIVATE_TEXT } }],
        },
      },
    ],
  },
}

const getEventAsSent = () => {
  createSentryReporter("https://key@sentry.example/1")
  const [{ beforeSend }] = Sentry.init.mock.lastCall
  return beforeSend(UNSCRUBBED_EVENT)
}

beforeEach(() => jest.clearAllMocks())

it("never starts Sentry without a DSN", () => {
  createSentryReporter(undefined).reportError(new Error("failure"))
  expect(Sentry.init).not.toHaveBeenCalled()
  expect(Sentry.captureException).not.toHaveBeenCalled()
})

it("sends no text that a person wrote", () => {
  expect(JSON.stringify(getEventAsSent())).not.toContain(PRIVATE_TEXT)
})

it("identifies the person by id only", () => {
  expect(getEventAsSent().user).toEqual({ id: "user-1" })
})

it("keeps the error's type and stack", () => {
  expect(getEventAsSent().exception.values).toMatchObject([
    { type: "SyntaxError", stacktrace: { frames: [{ function: "sendMessage", lineno: 12 }] } },
  ])
})
