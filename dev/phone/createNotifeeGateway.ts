import notifee, {
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from "@notifee/react-native"
import type { LocalReminder, PushGateway, PushMessage } from "@sekka/app/ports/PushGateway.ts"
import { colors } from "@sekka/app/theme/tokens.ts"

const CHANNEL = { id: "reminders", name: "Sekka" }

const toNotification = ({ id, title, body, path }: LocalReminder): Notification => ({
  id,
  title,
  body,
  data: path ? { path } : {},
  android: {
    channelId: CHANNEL.id,
    smallIcon: "ic_notification",
    color: colors.brand,
    pressAction: { id: "default" },
  },
})

const toPushMessage = ({ title = "", body = "", data }: Notification): PushMessage => ({
  title,
  body,
  path: typeof data?.path === "string" ? data.path : undefined,
})

/** Fires local notifications. Create it once, at launch, as notifee's background handler requires. */
export const createNotifeeGateway = (): PushGateway => {
  const listeners = new Set<(message: PushMessage) => void>()
  // The press that launched the app arrives before anything listens.
  let undeliveredMessage: PushMessage | null = null

  const handleEvent = ({ type, detail }: Event) => {
    if (type !== EventType.PRESS || !detail.notification) return
    const message = toPushMessage(detail.notification)
    undeliveredMessage = listeners.size === 0 ? message : null
    for (const listener of listeners) listener(message)
  }
  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)))

  return {
    register: async () => {
      const { authorizationStatus } = await notifee.requestPermission()
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    },
    onMessage: (listener) => {
      listeners.add(listener)
      if (undeliveredMessage) listener(undeliveredMessage)
      undeliveredMessage = null
      return () => void listeners.delete(listener)
    },
    schedule: async (reminder) => {
      await notifee.createChannel(CHANNEL)
      const notification = toNotification(reminder)
      const timestamp = reminder.fireAt.getTime()
      // notifee refuses a trigger that is not in the future.
      if (timestamp <= Date.now()) await notifee.displayNotification(notification)
      else
        await notifee.createTriggerNotification(notification, {
          type: TriggerType.TIMESTAMP,
          timestamp,
        })
    },
    cancel: (reminderId) => notifee.cancelTriggerNotification(reminderId),
    cancelAll: () => notifee.cancelAllNotifications(),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
  }
}
