import type { Router } from "express"
import type { ServerContext } from "./context.ts"
import type { Route } from "./http/route.ts"
import type { Sweep, Task } from "./queue/tasks.ts"
import type { UserSocket } from "./realtime/realtime.ts"

/** Everything one feature adds to the server. */
export interface Feature {
  routes?: Route[]
  /** Pages and files served outside the JSON API. */
  createRouter?: (context: ServerContext) => Router
  registerSocketHandlers?: (context: ServerContext, socket: UserSocket) => void
  tasks?: Task[]
  sweeps?: Sweep[]
  /** Runs inside the transaction that changed a user's name or city. */
  handleUserChange?: (context: ServerContext, userId: string) => Promise<void>
  /** Returns this feature's sections of a user's data download, keyed by section name. */
  exportPersonalData?: (context: ServerContext, userId: string) => Promise<Record<string, unknown>>
  /** Deletes or anonymizes a user's records. It runs inside the account erasure's transaction. */
  erasePersonalData?: (context: ServerContext, userId: string) => Promise<void>
}
