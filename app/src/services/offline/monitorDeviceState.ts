import NetInfo from "@react-native-community/netinfo"
import { focusManager, onlineManager } from "@tanstack/react-query"
import { AppState } from "react-native"

/**
 * Tells React Query when the server is reachable and when the app is in the foreground. Returns
 * the function that stops.
 */
export const monitorDeviceState = (apiUrl: string) => {
  // Online means that our server answers: a phone whose data bundle ran out still has a network.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => {
      // On Android, NetInfo's events carry the system's own verdict until this result changes.
      onlineManager.setOnline(response.ok)
      return Promise.resolve(response.ok)
    },
  })
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  )
  const appStateSubscription = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  )
  return () => {
    unsubscribeFromNetwork()
    appStateSubscription.remove()
  }
}

/** Checks the server now instead of at the next poll. */
export const recheckReachability = () => {
  if (onlineManager.isOnline()) void NetInfo.refresh()
}
