import { createTransport } from "nodemailer"
import type { MailSender } from "./mailSender.ts"

/** Nodemailer's own timeouts run to ten minutes, during which a send holds a request or a worker. */
const DEFAULT_TIMEOUT_MS = 15_000

export const createSmtpMailSender = (
  smtpUrl: string,
  from: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): MailSender => {
  const transport = createTransport(
    { url: smtpUrl, connectionTimeout: timeoutMs, socketTimeout: timeoutMs },
    { from },
  )
  return {
    async send(mail) {
      await transport.sendMail(mail)
    },
  }
}
