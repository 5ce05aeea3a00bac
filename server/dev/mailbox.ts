import type { Mailer, MailMessage } from '../src/mail/mailer'

/** Keeps mail in memory instead of sending it. */
export class Mailbox implements Mailer {
  readonly messages: MailMessage[] = []

  constructor(private readonly onMessage?: (message: MailMessage) => void) {}

  async sendMail(message: MailMessage): Promise<void> {
    this.messages.unshift(message)
    this.onMessage?.(message)
  }
}

/** `messages` is newest first. */
export function findSignInCode(messages: MailMessage[], email: string): string | undefined {
  return messages.find(({ to }) => to === email)?.text.match(/code is (\d+)/)?.[1]
}
