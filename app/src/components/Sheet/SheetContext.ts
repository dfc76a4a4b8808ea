import { createContext } from "react"

/** True inside a Sheet, where text inputs must cooperate with its keyboard handling. */
export const SheetContext = createContext(false)
