import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { failWithNetworkError } from "../../../../../test/app/inMemoryApi.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import AccountScreen from "./AccountScreen.tsx"

const pressAndConfirm = (name) => {
  fireEvent.press(screen.getByRole("button", { name }))
  fireEvent.press(screen.getAllByRole("button", { name }).at(-1))
}

it("shows no moderation queue without the role", async () => {
  await renderScreen(AccountScreen)
  expect(screen.queryByText("Moderation queue")).toBeNull()
})

it("shows a moderator how many reports are overdue", async () => {
  await renderScreen(AccountScreen, {
    user: { role_flags: ["seeker", "moderator"] },
    handlers: { countOpenReports: { open_count: 3, overdue_count: 1 } },
  })
  expect(await screen.findByText("1 overdue")).toBeOnTheScreen()
})

it("saves the export as a JSON file", async () => {
  const personalData = { exported_at: "2027-01-10T10:00:05.000Z", data: { trackers: [] } }
  const { ports } = await renderScreen(AccountScreen, {
    handlers: { exportPersonalData: personalData },
  })
  fireEvent.press(screen.getByText("Download my data"))

  await screen.findByText("Your data is saved")
  const [{ name, text }] = ports.fileSaver.saveTextFile.mock.lastCall
  expect([name, JSON.parse(text)]).toEqual(["sekka-data-2027-01-10-10-00-05.json", personalData])
})

describe.each([
  ["Sign out everywhere", "deleteAllSessions"],
  ["Delete my account", "requestDeletion"],
])("%s", (label, endpointName) => {
  it("signs this device out once the server has confirmed", async () => {
    const { ports } = await renderScreen(AccountScreen, { handlers: { [endpointName]: {} } })
    pressAndConfirm(label)
    await waitFor(async () => expect(await ports.tokenStore.loadToken()).toBeNull())
  })

  it("shows a failure and stays signed in", async () => {
    const { ports, t } = await renderScreen(AccountScreen, {
      handlers: { [endpointName]: failWithNetworkError },
    })
    pressAndConfirm(label)
    await screen.findByText(t("shell:error_network"))
    expect(await ports.tokenStore.loadToken()).not.toBeNull()
  })
})
