export interface Sms {
  /** E.164. */
  to: string
  text: string
}

export interface SmsSender {
  send(sms: Sms): Promise<void>
}
