export interface PushMessage {
  title: string
  body: string
  /** The screen to open, as the path of a sekka:// link, such as "/plans/123". */
  path?: string
}

export interface LocalReminder extends PushMessage {
  /** Scheduling an id again replaces the earlier reminder. */
  id: string
  /** A time that has passed shows the reminder at once. */
  fireAt: Date
}

export interface PushGateway {
  /** Asks for permission to notify, and resolves with whether it is granted. */
  register: () => Promise<boolean>
  /** Calls `listener` when the person opens a notification. Returns the unsubscribe function. */
  onMessage: (listener: (message: PushMessage) => void) => () => void
  schedule: (reminder: LocalReminder) => Promise<void>
  cancel: (reminderId: string) => Promise<void>
  /** Removes every scheduled and every displayed notification. */
  cancelAll: () => Promise<void>
  getScheduledIds: () => Promise<string[]>
}
