import type { ClientEvents, ServerEvents } from "@sekka/contract"
import { io, type Socket } from "socket.io-client"

export type AppSocket = Socket<ServerEvents, ClientEvents>

const MAX_RECONNECTION_DELAY_MS = 30_000

/** Returns a disconnected socket. Once connected, it reconnects with exponential backoff. */
export const createSocket = (apiUrl: string, token: string): AppSocket =>
  io(apiUrl, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    // Long polling would need sticky sessions in front of several server processes.
    transports: ["websocket"],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  })
