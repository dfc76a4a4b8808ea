import { createContext, useContext } from "react"

/** Returns a context and a hook that reads it, which throws outside the context's provider. */
export const createRequiredContext = <Value>(name: string) => {
  const Context = createContext<Value | null>(null)
  const useRequiredContext = () => {
    const value = useContext(Context)
    if (value === null) throw new Error(`${name} has no provider above this component`)
    return value
  }
  return [Context, useRequiredContext] as const
}
