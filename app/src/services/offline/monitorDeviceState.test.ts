import NetInfo from "@react-native-community/netinfo"
import { onlineManager } from "@tanstack/react-query"
import { monitorDeviceState } from "./monitorDeviceState.ts"

test("is online when the server answers although the system reports no internet", async () => {
  const stopMonitoring = monitorDeviceState("https://api.example.com")
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall
  const [handleNetworkState] = NetInfo.addEventListener.mock.lastCall

  handleNetworkState({ isConnected: true, isInternetReachable: false })
  await reachabilityTest({ ok: true })

  expect(onlineManager.isOnline()).toBe(true)
  stopMonitoring()
})
