import type { SelectableRole } from "@sekka/contract"
import { useAppDispatch, useAppSelector } from "#store/hooks.ts"
import { activeRoleChanged } from "#store/preferencesSlice.ts"
import { useCurrentUser } from "./useCurrentUser.ts"
import { useUpdateMe } from "./useUpdateMe.ts"

/** The role whose tabs are shown. Switching to a role that the account lacks adds it. */
export const useActiveRole = () => {
  const dispatch = useAppDispatch()
  const { mutate: updateMe } = useUpdateMe({ isQueuedOffline: true })
  const accountRoles = useCurrentUser().role_flags.filter((role) => role !== "moderator")
  const selectedRole = useAppSelector((state) => state.preferences.activeRole)

  const switchRole = (role: SelectableRole) => {
    dispatch(activeRoleChanged(role))
    if (!accountRoles.includes(role)) updateMe({ body: { role_flags: [...accountRoles, role] } })
  }

  const activeRole: SelectableRole = selectedRole ?? accountRoles[0] ?? "seeker"
  return { activeRole, switchRole }
}
