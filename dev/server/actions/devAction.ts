import type { ServerContext } from "@sekka/server/platform/context.ts"
import type { MovableClock } from "../movableClock.ts"

/** A button in the preview's dev tools. */
export interface DevAction {
  id: string
  label: string
  /** Returns a sentence that says what happened. */
  run(context: ServerContext, clock: MovableClock): Promise<string>
}
