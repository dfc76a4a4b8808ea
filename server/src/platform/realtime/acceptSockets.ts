import { z } from "zod"
import { authorizeSession } from "#features/accounts/authorization.ts"
import type { ServerContext } from "../context.ts"
import { toApiError } from "../http/errorHandler.ts"
import { getSessionRoom, getUserRoom, type UserSocket } from "./realtime.ts"

const authorizeSocket = (context: ServerContext, socket: UserSocket) =>
  authorizeSession(context, z.string().safeParse(socket.handshake.auth.token).data, "member")

/** Admits members only. A refused client gets a `connect_error` whose message is the error code. */
export const acceptSockets = (context: ServerContext) => {
  const { io } = context.realtime

  io.use((socket, next) => {
    authorizeSocket(context, socket).then(
      ({ id, user }) => {
        socket.data = { userId: user.id, sessionId: id, language: user.lang }
        next()
      },
      (error: unknown) => next(new Error(toApiError(context, error).code)),
    )
  })

  io.on("connection", (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)])
    // A sign-out during the handshake found no socket in these rooms to disconnect.
    authorizeSocket(context, socket).catch(() => socket.conn.close())
    for (const feature of context.features) feature.registerSocketHandlers?.(context, socket)
  })
}
