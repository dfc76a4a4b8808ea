import { screen, waitFor } from "@testing-library/react-native"
import { AppState } from "react-native"
import NotificationBell from "#components/NotificationBell/NotificationBell.tsx"
import { createNotification, NO_UNREAD } from "../../../../test/app/notificationRecords.ts"
import { renderScreen } from "../../../../test/app/renderScreen.tsx"
import InboxListener from "./InboxListener.tsx"

const Header = () => (
  <>
    <InboxListener />
    <NotificationBell />
  </>
)

const receiveDigest = async (appState, options = {}) => {
  const device = await renderScreen(Header, {
    handlers: { getUnreadNotifications: NO_UNREAD },
    ...options,
  })
  AppState.currentState = appState
  device.api.setHandler("getUnreadNotifications", { count: 1, newest: createNotification() })
  await device.socket.receive("notification:new")
  return device
}

it("marks the bell when a notification arrives, without a push gateway too", async () => {
  await receiveDigest("background", { ports: { pushGateway: undefined } })

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen()
})

it("announces a digest inside the open app", async () => {
  await receiveDigest("active")

  expect(await screen.findByText("3 new jobs for you")).toBeOnTheScreen()
})

it("hands a notification to the push gateway while the app is in the background", async () => {
  const { ports } = await receiveDigest("background")

  await waitFor(() =>
    expect([...ports.pushGateway.reminders.values()]).toMatchObject([
      { title: "3 new jobs for you", path: "/digests/digest-1" },
    ]),
  )
})
