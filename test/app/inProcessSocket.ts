import { EventEmitter } from "node:events"
import { act } from "@testing-library/react-native"

/**
 * An emitter with the surface of a Socket.IO client. `handlers` maps an event that the app sends
 * to a function whose result acknowledges it.
 */
export const createInProcessSocket = (handlers = {}) => {
  const emitter = new EventEmitter().setMaxListeners(0)
  const sentEvents = []

  const setConnected = (isConnected) => {
    if (socket.connected !== isConnected) {
      socket.connected = isConnected
      emitter.emit(isConnected ? "connect" : "disconnect")
    }
    return socket
  }

  const socket = {
    connected: false,
    active: true,
    get volatile() {
      return socket
    },
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    timeout: () => socket,
    on(name, listener) {
      emitter.on(name, listener)
      return socket
    },
    off(name, listener) {
      emitter.off(name, listener)
      return socket
    },
    emit(name, payload) {
      void socket.emitWithAck(name, payload)
      return socket
    },
    async emitWithAck(name, payload) {
      sentEvents.push({ name, payload })
      return handlers[name]?.(payload)
    },

    /** Delivers an event from the server to the app. */
    receive: (name, payload) => act(async () => void emitter.emit(name, payload)),
    getSentPayloads: (name) =>
      sentEvents.filter((event) => event.name === name).map(({ payload }) => payload),
  }
  return socket
}
