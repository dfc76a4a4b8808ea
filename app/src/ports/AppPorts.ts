import type { Language } from "@sekka/contract"
import type { AxiosAdapter } from "axios"
import type { ComponentType } from "react"
import type { AppSocket } from "#services/socket/createSocket.ts"
import type { PushGateway } from "./PushGateway.ts"

export interface TokenStore {
  loadToken: () => Promise<string | null>
  saveToken: (token: string) => Promise<void>
  deleteToken: () => Promise<void>
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

/** A value that the platform's FormData accepts as a file. */
export type UploadFile = Blob | { uri: string; name: string; type: string }

export interface PickedImage {
  /** A local address that an image component can show before the upload. */
  uri: string
  byteCount: number
  file: UploadFile
}

export interface ImagePicker {
  /** Resolves with at most `maxCount` images, and with none when the person cancels. */
  pickImages: (maxCount: number) => Promise<PickedImage[]>
}

export interface PageViewerProps {
  url: string
  /** Called when the person is back in the app. */
  onClose: () => void
}

export interface Clipboard {
  copyText: (text: string) => Promise<void>
  readText: () => Promise<string>
}

export interface FileSaver {
  /** Resolves with false when the person cancels. */
  saveTextFile: (file: { name: string; mimeType: string; text: string }) => Promise<boolean>
}

export interface CrashReporter {
  setUserId: (userId: string | null) => void
  reportError: (error: unknown) => void
}

/** Everything outside the app's own code. Each entry point supplies its platform's versions. */
export interface AppPorts {
  /** The server's origin, such as https://api.example.com. */
  apiUrl: string
  tokenStore: TokenStore
  storage: KeyValueStorage
  /** The app's language until the person chooses one. */
  deviceLanguage: Language
  /** Tells the platform the app's language, for the views that it lays out itself. */
  applyLanguage: (language: Language) => void
  imagePicker: ImagePicker
  /** Shows a page of another site while it is mounted. */
  PageViewer: ComponentType<PageViewerProps>
  clipboard: Clipboard
  fileSaver: FileSaver
  crashReporter: CrashReporter
  createSocket: (apiUrl: string, token: string) => AppSocket
  /** Without one, notifications appear in the app's inbox only. */
  pushGateway?: PushGateway
  /** Replaces axios's network transport. */
  httpAdapter?: AxiosAdapter
}
