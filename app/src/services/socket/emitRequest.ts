import type { ClientEvents } from "@sekka/contract"
import type { Socket } from "socket.io-client"

const ACKNOWLEDGEMENT_TIMEOUT_MS = 8_000

type RequestName = "conversation:join" | "message:send"
type Payload<Name extends RequestName> = Parameters<ClientEvents[Name]>[0]
type Acknowledgement<Name extends RequestName> = Parameters<Parameters<ClientEvents[Name]>[1]>[0]

/** Resolves with the server's acknowledgement, whose type Socket.IO's `timeout` would lose. */
export const emitRequest = <Name extends RequestName>(
  socket: Socket,
  name: Name,
  payload: Payload<Name>,
) =>
  socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck<string>(name, payload) as Promise<
    Acknowledgement<Name>
  >
