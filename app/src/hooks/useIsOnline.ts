import { onlineManager } from "@tanstack/react-query"
import { useSyncExternalStore } from "react"

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange)
const getIsOnline = () => onlineManager.isOnline()

/** False while the device has no connection or cannot reach the server. */
export const useIsOnline = () => useSyncExternalStore(subscribe, getIsOnline)
