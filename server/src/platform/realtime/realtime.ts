import { LIMITS, type ClientEvents, type Language, type ServerEvents } from "@sekka/contract"
import { createAdapter } from "@socket.io/postgres-adapter"
import type { Logger } from "pino"
import { Server, type DefaultEventsMap, type Socket } from "socket.io"
import { createAdapterPool } from "./adapterPool.ts"

interface SocketData {
  userId: string
  sessionId: string
  language: Language
}

export type UserSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>

export const getUserRoom = (userId: string) => `user:${userId}`
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`

/** Reaches sockets on every server process. */
export const createRealtime = (databaseUrl: string, logger: Logger) => {
  // Events published during an outage are lost, sign-outs among them. Closing the transport makes
  // each client reconnect, which checks its session again and makes it fetch what it missed.
  const pool = createAdapterPool(databaseUrl, logger, () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close()
  })
  const io: Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData> = new Server({
    // Long polling would need sticky sessions between processes.
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: LIMITS.jsonBodyBytes,
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ error }, "Socket adapter failed"),
    }),
  })

  const pendingHandlers = new Set<Promise<void>>()

  const disconnectRoom = (room: string) => {
    // The adapter acts on this process's sockets only after it has published to the others.
    io.local.in(room).disconnectSockets(true)
    io.in(room).disconnectSockets(true)
  }

  return {
    io,
    /** Makes `close` wait for a socket event's handler, which must not reject. */
    trackHandler(handler: Promise<void>) {
      pendingHandlers.add(handler)
      void handler.then(() => pendingHandlers.delete(handler))
    },
    toUser: (userId: string) => io.to(getUserRoom(userId)),
    disconnectUser: (userId: string) => disconnectRoom(getUserRoom(userId)),
    disconnectSession: (sessionId: string) => disconnectRoom(getSessionRoom(sessionId)),
    /** Also closes the attached HTTP server, after its open requests finish. */
    async close() {
      await io.close()
      await Promise.all(pendingHandlers)
      await pool.end()
    },
  }
}

export type Realtime = ReturnType<typeof createRealtime>
