import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { text } from 'node:stream/consumers'
import { fileURLToPath } from 'node:url'
import { SMTPServer } from 'smtp-server'
import { findSignInCode } from '../../dev/mailbox'
import serverPackage from '../../package.json' with { type: 'json' }
import { createHttpClient } from './http-client'

export const PRODUCTION_ENTRY = fileURLToPath(new URL('../../src/index.ts', import.meta.url))

/** What `npm start` has between `node` and the entry. */
const NODE_FLAGS = serverPackage.scripts.start.split(' ').slice(1, -1)

/** Runs the production entry in its own process, with a local SMTP server that keeps its mail. */
export async function startProductionServer(
  settings: Record<string, string>,
  commandPrefix: string[] = []
) {
  const smtp = await startSmtpServer()
  const [command, ...commandArguments] = [
    ...commandPrefix,
    process.execPath,
    ...NODE_FLAGS,
    PRODUCTION_ENTRY,
  ]
  const child = spawn(command, commandArguments, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      TOKEN_SECRET: 'a-test-secret-of-more-than-32-characters',
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Tonekiln <mail@example.com>',
      ...settings,
    },
  })
  const exit = once(child, 'close').finally(smtp.close)
  const logChunks: string[] = []
  child.stdout.setEncoding('utf8').on('data', (chunk) => logChunks.push(chunk))
  await Promise.race([once(child.stdout, 'data'), exit])
  const url = logChunks.join('').match(/http:\/\/[\d.:]+/)?.[0]
  if (!url) throw new Error(`The production server did not start: ${logChunks.join('')}`)

  const readCode = (email: string) => findSignInCode(smtp.messages, email)

  async function signIn(email: string) {
    const anonymous = createHttpClient(url)
    await anonymous.post('/auth/login', { email })
    const { data: tokens } = await anonymous.post('/auth/login', { email, code: readCode(email) })
    return Object.assign(createHttpClient(url, tokens.token), { tokens })
  }

  /** Resolves to the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal)
    return (await exit)[0]
  }

  return { url, pid: child.pid, readCode, signIn, stop, readLog: () => logChunks.join('') }
}

async function startSmtpServer() {
  const messages = []
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, finish) {
      messages.unshift({ to: envelope.rcptTo[0].address, text: await text(stream) })
      finish()
    },
  })
  const listener = server.listen(0, '127.0.0.1')
  await once(listener, 'listening')
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    close: () => server.close(),
  }
}
