import { fileURLToPath } from 'node:url'
import { resolveOperatorPath } from '../src/operator-paths'
import { runServer } from '../src/run-server'
import { createDevApp, createDevContext } from './dev-app'
import { addExampleTones } from './example-tones'
import { Mailbox } from './mailbox'
import { TEST_LOGIN } from './test-login'

const DEFAULT_DATA_DIRECTORY = fileURLToPath(new URL('../../.data/dev', import.meta.url))
const APP_ORIGIN = 'http://localhost:8081'

const { PORT = '8787', DATA_DIR = DEFAULT_DATA_DIRECTORY, WEB_DIR } = process.env
const mailbox = new Mailbox(({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`))
const context = {
  ...createDevContext(resolveOperatorPath(DATA_DIR), mailbox),
  webDirectory: WEB_DIR && resolveOperatorPath(WEB_DIR),
  allowedOrigins: [APP_ORIGIN],
}

await addExampleTones(context.storage)
const server = runServer(createDevApp(context), { port: Number(PORT), host: '127.0.0.1' }, context)
server.once('listening', () => {
  console.log(`Dev server: http://localhost:${PORT} (mail is printed here and at /dev/mailbox)`)
  console.log(`Test login: ${TEST_LOGIN.email} with code ${TEST_LOGIN.code}`)
})
