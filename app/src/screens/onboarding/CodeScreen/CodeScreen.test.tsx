import { fireEvent, render, screen } from "@testing-library/react-native"
import AppProviders from "#AppProviders.tsx"
import SignInNavigator from "#navigation/SignInNavigator.tsx"
import { refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { createTestDevice } from "../../../../../test/app/testDevice.ts"

const WRONG_CODE_MESSAGE = "That code isn't right"

const requestCode = async () => {
  fireEvent.press(screen.getByText("Send me a code"))
  await screen.findByLabelText("Sign-in code")
}

const openCodeScreen = async (resendAfterSeconds = 60) => {
  const { ports, api } = createTestDevice({
    user: null,
    handlers: {
      requestSignInCode: { resend_after_seconds: resendAfterSeconds },
      createSession: refuseWith(422, WRONG_CODE_MESSAGE),
    },
  })
  render(
    <AppProviders ports={ports}>
      <SignInNavigator />
    </AppProviders>,
  )
  fireEvent.press(await screen.findByText("I already have an account"))
  fireEvent.changeText(screen.getByLabelText("Mobile number"), "01012345678")
  await requestCode()
  return api
}

const enterCode = async (text) => {
  fireEvent.changeText(screen.getByLabelText("Sign-in code"), text)
  await screen.findByText(WRONG_CODE_MESSAGE)
}

it("submits a code pasted in Arabic digits with a space", async () => {
  const api = await openCodeScreen()
  await enterCode("١٢٣ ٤٥٦")
  expect(api.getCalls("createSession")).toMatchObject([
    { body: { identifier: "+201012345678", code: "123456" } },
  ])
})

it("spends no further try on a seventh digit", async () => {
  const api = await openCodeScreen()
  await enterCode("123456")
  await enterCode("1234567")
  expect(api.getCalls("createSession")).toHaveLength(1)
})

it("offers no new code while the timer runs", async () => {
  await openCodeScreen()
  expect(screen.getByText(/new code in (1:00|0:5\d)/)).toBeOnTheScreen()
  expect(screen.queryByText("Send a new code")).toBeNull()
})

it("sends a new code once the timer ends", async () => {
  const api = await openCodeScreen(1)
  fireEvent.press(await screen.findByText("Send a new code"))
  await screen.findByText("We sent a new code")
  expect(api.getCalls("requestSignInCode")).toHaveLength(2)
})

it("returns to the code already sent when the number is unchanged", async () => {
  const api = await openCodeScreen()
  fireEvent.press(screen.getByRole("button", { name: "Back" }))
  await requestCode()
  expect(api.getCalls("requestSignInCode")).toHaveLength(1)
})
