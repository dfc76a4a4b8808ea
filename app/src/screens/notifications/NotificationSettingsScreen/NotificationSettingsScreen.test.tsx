import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { refuseWith } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import NotificationSettingsScreen from "./NotificationSettingsScreen.tsx"

it.each([
  ["Daily job digest", "digest_on"],
  ["Assistant check-ins", "checkins_consent"],
  ["Chat messages", "chat_notifications_on"],
])("saves the %s switch", async (name, field) => {
  const { user } = await renderScreen(NotificationSettingsScreen, { user: { [field]: false } })

  fireEvent.press(screen.getByRole("switch", { name }))

  await waitFor(() => expect(user[field]).toBe(true))
})

it("moves a switch back when saving fails", async () => {
  await renderScreen(NotificationSettingsScreen, {
    user: { digest_on: false },
    handlers: { updateMe: refuseWith(429, "Too fast") },
  })

  fireEvent.press(screen.getByRole("switch", { name: "Daily job digest" }))

  await screen.findByText("Too fast")
  await waitFor(() =>
    expect(screen.getByRole("switch", { name: "Daily job digest" })).not.toBeChecked(),
  )
})

it("saves the digest's hour", async () => {
  const { user } = await renderScreen(NotificationSettingsScreen)

  fireEvent.press(screen.getByText("Time"))
  fireEvent.press(await screen.findByRole("checkbox", { name: "6:00 PM" }))

  await waitFor(() => expect(user.digest_hour).toBe(18))
})

it("refuses a mobile number as the e-mail address", async () => {
  await renderScreen(NotificationSettingsScreen, { user: { identifiers: ["+201012345678"] } })
  fireEvent.press(screen.getByRole("button", { name: "Add e-mail" }))

  fireEvent.changeText(await screen.findByLabelText("E-mail address"), "01112345678")
  fireEvent.press(screen.getByRole("button", { name: "Send me a code" }))

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen()
})
