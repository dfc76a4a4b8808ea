import { useEffect, useState, type PropsWithChildren } from "react"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useServices } from "#services/ServicesContext.ts"
import { SocketContext } from "./useSocket.ts"

const REFUSED_RETRY_DELAY_MS = 10_000

interface SocketProviderProps extends PropsWithChildren {
  token: string
}

/** Keeps one socket connected while the server is reachable. */
const SocketProvider = ({ token, children }: SocketProviderProps) => {
  const { ports, queryClient } = useServices()
  const [socket] = useState(() => ports.createSocket(ports.apiUrl, token))
  const isOnline = useIsOnline()

  useEffect(() => {
    if (!isOnline) return
    let retryTimer: ReturnType<typeof setTimeout> | undefined

    // Socket.IO gives up when the server itself ends or refuses the connection. Reading the account
    // then reveals a revoked token or a suspension; for any other cause, connect again.
    const handleConnectionLoss = () => {
      if (socket.active) return
      invalidateEndpoints(queryClient, ["getMe"])
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS)
    }

    socket.on("disconnect", handleConnectionLoss).on("connect_error", handleConnectionLoss)
    socket.connect()
    return () => {
      clearTimeout(retryTimer)
      socket.off("disconnect", handleConnectionLoss).off("connect_error", handleConnectionLoss)
      socket.disconnect()
    }
  }, [isOnline, queryClient, socket])

  return <SocketContext value={socket}>{children}</SocketContext>
}

export default SocketProvider
