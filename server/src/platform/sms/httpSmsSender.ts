import axios from "axios"
import type { SmsSender } from "./smsSender.ts"

const TIMEOUT_MS = 10_000

/** Posts `{to, text}` as JSON. Credentials in the URL become HTTP basic authentication. */
export const createHttpSmsSender = (gatewayUrl: string): SmsSender => ({
  async send(sms) {
    await axios.post(gatewayUrl, sms, { timeout: TIMEOUT_MS })
  },
})
