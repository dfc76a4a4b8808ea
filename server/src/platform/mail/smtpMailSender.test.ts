import { once } from "node:events"
import { createServer } from "node:net"
import { expect, it, onTestFinished } from "vitest"
import { createSmtpMailSender } from "./smtpMailSender.ts"

it("times out on a server that stalls after its greeting", async () => {
  const smtpServer = createServer((socket) => socket.resume().write("220 Ready\r\n"))
  onTestFinished(() => void smtpServer.close())
  await once(smtpServer.listen(0, "127.0.0.1"), "listening")
  const smtpUrl = `smtp://127.0.0.1:${smtpServer.address().port}`
  const sender = createSmtpMailSender(smtpUrl, "sekka@example.com", 200)

  const sending = sender.send({ to: "nour@example.com", subject: "Hello", text: "Hello" })

  await expect(sending).rejects.toMatchObject({ code: "ETIMEDOUT" })
})
