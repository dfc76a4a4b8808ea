import { STORAGE_KEYS } from "./storageKeys.ts"

/** The journeys run one build against several servers, so a stored address comes first. */
export const API_URL =
  localStorage.getItem(STORAGE_KEYS.apiUrl) ??
  `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`
