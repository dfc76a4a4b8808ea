import type { Area } from "#navigation/Area.ts"

export type NotificationsStackParams = {
  Notifications: undefined
  NotificationSettings: undefined
  Digest: { digestId: string }
  SavedSearches: undefined
}

export const notificationsArea: Area = {
  screens: {},
}
