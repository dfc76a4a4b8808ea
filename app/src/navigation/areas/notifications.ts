import NotificationBell from "#components/NotificationBell/NotificationBell.tsx"
import type { Area } from "#navigation/Area.ts"
import DigestHistoryScreen from "#screens/notifications/DigestHistoryScreen/DigestHistoryScreen.tsx"
import DigestScreen from "#screens/notifications/DigestScreen/DigestScreen.tsx"
import NotificationSettingsScreen from "#screens/notifications/NotificationSettingsScreen/NotificationSettingsScreen.tsx"
import NotificationsScreen from "#screens/notifications/NotificationsScreen/NotificationsScreen.tsx"
import SavedSearchesScreen from "#screens/notifications/SavedSearchesScreen/SavedSearchesScreen.tsx"
import InboxListener from "#services/notifications/InboxListener.tsx"
import ReminderScheduler from "#services/notifications/ReminderScheduler.tsx"

export type NotificationsStackParams = {
  Notifications: undefined
  NotificationSettings: undefined
  Digest: { digestId: string }
  DigestHistory: undefined
  SavedSearches: undefined
}

export const notificationsArea: Area = {
  screens: {
    Notifications: { component: NotificationsScreen, path: "notifications" },
    NotificationSettings: { component: NotificationSettingsScreen, path: "notifications/settings" },
    Digest: { component: DigestScreen, path: "digests/:digestId" },
    DigestHistory: { component: DigestHistoryScreen, path: "digests" },
    SavedSearches: { component: SavedSearchesScreen, path: "saved-searches" },
  },
  effects: [InboxListener, ReminderScheduler],
  headerActions: [NotificationBell],
}
