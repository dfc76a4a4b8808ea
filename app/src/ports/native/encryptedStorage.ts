import { getRandomValues } from "expo-crypto"
import { createMMKV } from "react-native-mmkv"
import type { KeyValueStorage } from "#ports/AppPorts.ts"
import { readSecret, writeSecret } from "./keychain.ts"

// Hermes has this, but React Native's types do not declare it.
declare const btoa: (binary: string) => string

const ENCRYPTION_KEY_SERVICE = "sekka.storage-key"
// In base64 these are 32 characters, the longest key that MMKV accepts.
const ENCRYPTION_KEY_BYTES = 24

const loadEncryptionKey = async () => {
  const savedKey = await readSecret(ENCRYPTION_KEY_SERVICE)
  if (savedKey) return savedKey
  const key = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTES))))
  await writeSecret(ENCRYPTION_KEY_SERVICE, key)
  return key
}

const createStorage = async () =>
  createMMKV({ id: "sekka", encryptionType: "AES-256", encryptionKey: await loadEncryptionKey() })

let storagePromise: ReturnType<typeof createStorage> | undefined

/** A failure is not cached, because a keychain that is busy or locked can succeed on a retry. */
const openStorage = () =>
  (storagePromise ??= createStorage().catch((error: unknown) => {
    storagePromise = undefined
    throw error
  }))

/** MMKV, encrypted with a key that only this device's keychain holds. */
export const encryptedStorage: KeyValueStorage = {
  getItem: async (key) => (await openStorage()).getString(key) ?? null,
  setItem: async (key, value) => (await openStorage()).set(key, value),
  removeItem: async (key) => void (await openStorage()).remove(key),
}
