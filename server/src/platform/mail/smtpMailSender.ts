import { createTransport } from "nodemailer"
import type { MailSender } from "./mailSender.ts"

export const createSmtpMailSender = (smtpUrl: string, from: string): MailSender => {
  const transport = createTransport(smtpUrl, { from })
  return {
    async send(mail) {
      await transport.sendMail(mail)
    },
  }
}
