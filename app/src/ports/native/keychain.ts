import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from "react-native-keychain"
import type { TokenStore } from "#ports/AppPorts.ts"

const TOKEN_SERVICE = "sekka.session-token"

export const readSecret = async (service: string) => {
  const credentials = await getGenericPassword({ service })
  return credentials ? credentials.password : null
}

export const writeSecret = async (service: string, secret: string) => {
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
  await setGenericPassword(service, secret, { service, accessible })
}

export const keychainTokenStore: TokenStore = {
  loadToken: () => readSecret(TOKEN_SERVICE),
  saveToken: (token) => writeSecret(TOKEN_SERVICE, token),
  deleteToken: async () => {
    await resetGenericPassword({ service: TOKEN_SERVICE })
  },
}
