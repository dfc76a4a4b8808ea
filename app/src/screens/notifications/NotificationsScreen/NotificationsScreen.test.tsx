import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { createNotification } from "../../../../../test/app/notificationRecords.ts"
import { renderScreen } from "../../../../../test/app/renderScreen.tsx"
import { setOnline } from "../../../../../test/app/testDevice.ts"
import NotificationsScreen from "./NotificationsScreen.tsx"

const WARNING = createNotification({
  kind: "warning",
  title: "A warning",
  body: "Keep chats polite.",
  target: null,
})

const renderInbox = async () => {
  await renderScreen(NotificationsScreen, {
    handlers: {
      listNotifications: { items: [WARNING], next_cursor: null },
      getUnreadNotifications: { count: 1, newest: WARNING },
      markNotificationRead: {},
    },
  })
  return screen.findByRole("button", { name: /^Unread. A warning/ })
}

it("opens a notification without a target in a sheet", async () => {
  fireEvent.press(await renderInbox())

  expect(await screen.findByRole("heading", { name: "A warning" })).toBeOnTheScreen()
})

it("marks everything as read while offline", async () => {
  await renderInbox()
  const markAllButton = await screen.findByRole("button", { name: "Mark all as read" })
  await setOnline(false)

  fireEvent.press(markAllButton)

  await waitFor(() => expect(screen.queryByRole("button", { name: /^Unread/ })).toBeNull())
})
