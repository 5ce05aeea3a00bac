import { createTransport } from 'nodemailer'

export interface MailMessage {
  to: string
  subject: string
  text: string
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>
}

/** Below the app's 8 s timeout, so that the player sees the real reason. */
const SMTP_TIMEOUT_MS = 6000

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl)
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS))
  }
  return createTransport(url.href, { from })
}
