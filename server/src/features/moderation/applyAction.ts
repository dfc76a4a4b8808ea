import type { ModerationAction } from "@sekka/contract"
import { notifyUser, type NewNotification } from "#features/notifications/notifyUser.ts"
import type { ServerContext } from "#platform/context.ts"
import { notificationTexts } from "./messages.ts"
import { reinstateUser, suspendUser } from "./suspension.ts"
import type { ReportRow } from "./tables.ts"
import { isPublicItemType, TAKE_DOWN_HANDLERS } from "./takeDowns.ts"

const getTargetId = ({ id, targetUserId }: ReportRow) => {
  if (!targetUserId) throw new Error(`Report ${id} has no target user`)
  return targetUserId
}

const getPublicItemType = ({ itemType }: ReportRow) => {
  if (!isPublicItemType(itemType)) throw new Error(`Item type ${itemType} has no take-down handler`)
  return itemType
}

/** Carries out one of the report's available actions, and tells the person it affects. */
export const applyAction = async (
  context: ServerContext,
  report: ReportRow,
  action: ModerationAction,
  note: string,
) => {
  const notifyTarget = async (content: Pick<NewNotification, "kind" | "title" | "body">) => {
    if (report.targetUserId)
      await notifyUser(context, { ...content, userId: report.targetUserId, target: null })
  }

  switch (action) {
    case "dismiss":
      return
    case "warn":
      return notifyTarget({ ...notificationTexts.warned(note), kind: "warning" })
    case "suspend":
      return suspendUser(context, getTargetId(report), note)
    case "reinstate":
      await reinstateUser(context, getTargetId(report))
      return notifyTarget({ ...notificationTexts.reinstated, kind: "report" })
    case "take_down": {
      const itemType = getPublicItemType(report)
      await TAKE_DOWN_HANDLERS[itemType].takeDown(context, report.itemId)
      return notifyTarget({ ...notificationTexts.takenDown(itemType, note), kind: "warning" })
    }
    case "restore": {
      const itemType = getPublicItemType(report)
      await TAKE_DOWN_HANDLERS[itemType].restore(context, report.itemId)
      return notifyTarget({ ...notificationTexts.restored(itemType), kind: "report" })
    }
  }
}
