import { z } from "zod"
import { authorizeSession } from "#features/accounts/authorization.ts"
import type { ServerContext } from "../context.ts"
import { toApiError } from "../http/errorHandler.ts"
import { getSessionRoom, getUserRoom } from "./realtime.ts"

/** Admits members only. A refused client gets a `connect_error` whose message is the error code. */
export const acceptSockets = (context: ServerContext) => {
  const { io } = context.realtime

  io.use((socket, next) => {
    const token = z.string().safeParse(socket.handshake.auth.token).data
    authorizeSession(context, token, "member").then(
      ({ id, user }) => {
        socket.data = { userId: user.id, sessionId: id, language: user.lang }
        next()
      },
      (error: unknown) => next(new Error(toApiError(context, error).code)),
    )
  })

  io.on("connection", (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getSessionRoom(socket.data.sessionId)])
    for (const feature of context.features) feature.registerSocketHandlers?.(context, socket)
  })
}
