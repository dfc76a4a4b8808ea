import { AREAS } from "./areas/index.ts"
import type { StackScreen } from "./Area.ts"
import type { StackParams } from "./routes.ts"

type StackName = keyof StackParams

/** The stack screens of every area. The Area type has already matched each to its route. */
export const STACK_SCREENS = AREAS.flatMap(
  (area) => Object.entries(area.screens ?? {}) as [StackName, StackScreen<StackName>][],
).map(([name, screen]) => ({ name, ...screen }))
