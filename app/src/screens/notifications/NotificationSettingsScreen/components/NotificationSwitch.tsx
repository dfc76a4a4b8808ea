import type { ComponentProps } from "react"
import SwitchRow from "#components/SwitchRow/SwitchRow.tsx"
import { usePushPermission } from "#services/notifications/usePushPermission.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"

interface NotificationSwitchProps extends Omit<
  ComponentProps<typeof SwitchRow>,
  "isOn" | "onChange"
> {
  field: "digest_on" | "checkins_consent" | "chat_notifications_on"
}

/** Moves at once, and moves back if saving fails. */
const NotificationSwitch = ({ field, ...rowProps }: NotificationSwitchProps) => {
  const user = useCurrentUser()
  const { mutate, isPending, variables } = useUpdateMe({ scope: { id: "notification-settings" } })
  const requestPushPermission = usePushPermission()
  const pendingValue = isPending ? variables.body[field] : undefined

  const handleChange = (isOn: boolean) => {
    mutate({ body: { [field]: isOn } })
    if (isOn) requestPushPermission()
  }

  return <SwitchRow {...rowProps} isOn={pendingValue ?? user[field]} onChange={handleChange} />
}

export default NotificationSwitch
