import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { failWithNetworkError } from "../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import ReportButton from "./ReportButton.tsx"

const REVIEW = { type: "review", id: "00000000-0000-4000-8000-000000000010" }
const AUTHOR = { id: "00000000-0000-4000-8000-000000000002", name: "Hany" }

const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }))

const openForm = () => {
  pressButton(/Report this/)
  fireEvent.press(screen.getByRole("radio", { name: "Something else" }))
}

const renderForm = async (props, handlers = {}) => {
  const app = await renderScreen(() => <ReportButton {...props} />, {
    handlers: { createReport: {}, blockUser: {}, ...handlers },
  })
  openForm()
  return app
}

it("sends the reason and details, and blocks nobody unless asked", async () => {
  const { api, t } = await renderForm({ item: REVIEW, person: AUTHOR })
  fireEvent.changeText(screen.getByLabelText("What happened?"), "It names my street")
  pressButton("Send report")

  await screen.findByText(t("account:report_done"))
  expect(api.getCalls("createReport")).toMatchObject([
    { body: { item: REVIEW, reason: "other", details: "It names my street" } },
  ])
  expect(api.getCalls("blockUser")).toEqual([])
})

it("blocks the author when asked", async () => {
  const onBlocked = jest.fn()
  const { api } = await renderForm({ item: REVIEW, person: AUTHOR, onBlocked })
  fireEvent.press(screen.getByRole("checkbox", { name: /Also block/ }))
  pressButton("Send report")

  await waitFor(() => expect(onBlocked).toHaveBeenCalled())
  expect(api.getCalls("blockUser")).toMatchObject([{ body: { user_id: AUTHOR.id } }])
})

it("shows a failure, and keeps the details after the sheet is closed", async () => {
  const { t } = await renderForm({ item: REVIEW }, { createReport: failWithNetworkError })
  fireEvent.changeText(screen.getByLabelText("What happened?"), "It names my street")
  pressButton("Send report")
  await screen.findByText(t("shell:error_network"))

  pressButton("Close")
  openForm()
  expect(screen.getByDisplayValue("It names my street")).toBeOnTheScreen()
})

it("says that reporting a coach reply shares that reply", async () => {
  await renderForm({ item: { ...REVIEW, type: "coach_reply" } })
  expect(screen.getByText(/shares this one reply/)).toBeOnTheScreen()
})
