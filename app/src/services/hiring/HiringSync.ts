import { useSocketEvent } from "#services/socket/useSocket.ts"
import { useRefreshHiring } from "./useRefreshHiring.ts"

/** Keeps posts and applications current. Each change by the other side raises one of these events. */
const HiringSync = () => {
  const refreshHiring = useRefreshHiring()
  useSocketEvent("notification:new", refreshHiring)
  useSocketEvent("deal:update", refreshHiring)
  return null
}

export default HiringSync
