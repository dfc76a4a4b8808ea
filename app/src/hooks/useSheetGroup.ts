import { useCallback, useState } from "react"

/** The state of several sheets of which at most one is open, such as a menu and its follow-ups. */
export const useSheetGroup = <Name extends string>() => {
  const [openName, setOpenName] = useState<Name | null>(null)
  const open = useCallback((name: Name) => setOpenName(name), [])
  const close = useCallback(() => setOpenName(null), [])
  return { open, close, getProps: (name: Name) => ({ isOpen: openName === name, onClose: close }) }
}

export type SheetGroup<Name extends string> = ReturnType<typeof useSheetGroup<Name>>
