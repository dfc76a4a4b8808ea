/** The preview's own localStorage keys. The dev tools and the journeys set them to sign in. */
export const STORAGE_KEYS = {
  apiUrl: "preview:api-url",
  token: "preview:token",
  deviceLanguage: "preview:device-language",
} as const
