import type { ServerEvents } from "@sekka/contract"
import { useEffect, useEffectEvent } from "react"
import type { Socket } from "socket.io-client"
import { createRequiredContext } from "#utils/createRequiredContext.ts"
import type { AppSocket } from "./createSocket.ts"

interface SocketEvents extends ServerEvents {
  /** Fires on the first connection and on every reconnection. */
  connect: () => void
  disconnect: () => void
}

/** The session's one connection. */
export const [SocketContext, useSocket] = createRequiredContext<AppSocket>("SocketContext")

/** Calls the latest `listener` for each `name` event while the component is mounted. */
export const useSocketEvent = <Name extends keyof SocketEvents>(
  name: Name,
  listener: SocketEvents[Name],
) => {
  // Socket.IO's listener types do not resolve for a generic event name.
  const socket: Socket = useSocket()
  const handleEvent = useEffectEvent(listener as (payload: unknown) => void)
  useEffect(() => {
    const forwardEvent = (payload: unknown) => handleEvent(payload)
    socket.on<string>(name, forwardEvent)
    return () => void socket.off<string>(name, forwardEvent)
  }, [socket, name])
}
