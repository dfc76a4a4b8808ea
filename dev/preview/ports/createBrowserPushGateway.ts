import type { LocalReminder, PushGateway, PushMessage } from "@sekka/app/ports/PushGateway.ts"

const CHECK_INTERVAL_MS = 1_000

/** Shows reminders as browser notifications, for as long as the page stays open. */
export const createBrowserPushGateway = (): PushGateway => {
  const reminders = new Map<string, LocalReminder>()
  const displayedNotifications = new Set<Notification>()
  const listeners = new Set<(message: PushMessage) => void>()

  const displayReminder = (reminder: LocalReminder) => {
    const notification = new Notification(reminder.title, { body: reminder.body, tag: reminder.id })
    notification.addEventListener("click", () => {
      window.focus()
      for (const listener of listeners) listener(reminder)
    })
    displayedNotifications.add(notification)
  }

  setInterval(() => {
    for (const reminder of reminders.values()) {
      if (reminder.fireAt > new Date()) continue
      reminders.delete(reminder.id)
      if (Notification.permission === "granted") displayReminder(reminder)
    }
  }, CHECK_INTERVAL_MS)

  return {
    register: async () => (await Notification.requestPermission()) === "granted",
    onMessage: (listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    schedule: (reminder) => Promise.resolve(void reminders.set(reminder.id, reminder)),
    cancel: (reminderId) => Promise.resolve(void reminders.delete(reminderId)),
    cancelAll: () => {
      reminders.clear()
      for (const notification of displayedNotifications) notification.close()
      return Promise.resolve(displayedNotifications.clear())
    },
    getScheduledIds: () => Promise.resolve([...reminders.keys()]),
  }
}
