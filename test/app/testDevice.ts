import { createI18n } from "@sekka/app/locales/createI18n.ts"
import { onlineManager } from "@tanstack/react-query"
import { act } from "@testing-library/react-native"
import { createElement } from "react"
import { Pressable } from "react-native"
import { createInMemoryApi } from "./inMemoryApi.ts"
import { createInProcessSocket } from "./inProcessSocket.ts"

export const TEST_USER = {
  id: "00000000-0000-4000-8000-000000000001",
  role_flags: ["seeker"],
  name: "Nour Samir",
  birth_date: "1998-04-12",
  city: "cairo",
  lang: "en",
  phone_e164: null,
  socials: [],
  checkins_consent: false,
  digest_on: false,
  digest_hour: 9,
  chat_notifications_on: true,
  identifiers: ["nour@example.com"],
  created_at: "2027-01-01T10:00:00.000Z",
  suspended: false,
  suspension_reason: null,
  deletion_due_at: null,
}

export const setOnline = (isOnline) => act(async () => onlineManager.setOnline(isOnline))

const createMemoryStorage = () => {
  const items = new Map()
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  }
}

const createMemoryTokenStore = (token) => ({
  loadToken: async () => token,
  saveToken: async (newToken) => void (token = newToken),
  deleteToken: async () => void (token = null),
})

const createMemoryPushGateway = () => {
  const reminders = new Map()
  const listeners = new Set()
  return {
    reminders,
    register: jest.fn(async () => true),
    onMessage: (listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    schedule: async (reminder) => void reminders.set(reminder.id, reminder),
    cancel: async (reminderId) => void reminders.delete(reminderId),
    cancelAll: async () => reminders.clear(),
    getScheduledIds: async () => [...reminders.keys()],
    openNotification: (message) =>
      act(async () => listeners.forEach((listener) => listener(message))),
  }
}

const PageViewer = ({ url, onClose }) =>
  createElement(Pressable, { testID: "close-page-viewer", "aria-label": url, onPress: onClose })

/**
 * A device and a server in memory. `user` holds changes to TEST_USER, or is null for a device that
 * is signed out. `handlers` go to createInMemoryApi, and `socketHandlers` to createInProcessSocket.
 */
export const createTestDevice = ({
  user: userChanges = {},
  language = "en",
  handlers = {},
  socketHandlers = {},
  ports = {},
} = {}) => {
  const user = { ...TEST_USER, lang: language, ...userChanges }
  const socket = createInProcessSocket(socketHandlers)
  const api = createInMemoryApi({
    getMe: user,
    updateMe: ({ body }) => Object.assign(user, body),
    deleteSession: {},
    ...handlers,
  })

  return {
    user,
    api,
    socket,
    t: createI18n(language).t,
    ports: {
      apiUrl: "http://sekka.test",
      httpAdapter: api.adapter,
      createSocket: () => socket,
      tokenStore: createMemoryTokenStore(userChanges && "test-token"),
      storage: createMemoryStorage(),
      deviceLanguage: language,
      applyLanguage: jest.fn(),
      imagePicker: { pickImages: jest.fn(async () => []) },
      PageViewer,
      clipboard: { copyText: jest.fn(async () => {}), readText: jest.fn(async () => "") },
      fileSaver: { saveTextFile: jest.fn(async () => true) },
      crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
      pushGateway: createMemoryPushGateway(),
      ...ports,
    },
  }
}
