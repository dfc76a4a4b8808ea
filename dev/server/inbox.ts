import { SIGN_IN_CODE_LENGTH } from "@sekka/contract"
import type { Mail } from "@sekka/server/platform/mail/mailSender.ts"
import type { Sms } from "@sekka/server/platform/sms/smsSender.ts"

const MAX_ITEM_COUNT = 2_000
const LEADING_CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}\\b`)

export type InboxItem = Sms & Partial<Mail> & { code?: string }

/** Stands in for both the mail port and the SMS port, and keeps what they send in memory. */
export const createInbox = () => {
  let items: InboxItem[] = []
  return {
    send(message: Mail | Sms) {
      items = [{ ...message, code: LEADING_CODE.exec(message.text)?.[0] }, ...items].slice(
        0,
        MAX_ITEM_COUNT,
      )
      return Promise.resolve()
    },
    /** Newest first. */
    list: (recipient?: string) => items.filter(({ to }) => !recipient || to === recipient),
  }
}

export type Inbox = ReturnType<typeof createInbox>
