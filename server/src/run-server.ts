import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'
import type { AppContext } from './app-context'

const SHUTDOWN_TIMEOUT_MS = 8000
const IDLE_CHECK_INTERVAL_MS = 100
const SOCKET_TIMEOUT_MS = 120_000

/** Listens until SIGINT or SIGTERM, then finishes the running requests and closes the database. */
export function runServer(
  app: RequestListener,
  { port, host }: { port: number; host: string },
  { storage, logger }: Pick<AppContext, 'storage' | 'logger'>
) {
  // A large upload may take longer than Node's 5 minutes, so only a silent socket times out.
  const server = createServer({ requestTimeout: 0, headersTimeout: 60_000 }, app)
  server.setTimeout(SOCKET_TIMEOUT_MS)
  server.on('error', (error) => {
    console.error(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`)
    process.exit(1)
  })
  server.on('close', () => storage.database.close())

  function stopServer() {
    if (!server.listening) return
    logger.info('Shutting down')
    server.close()
    setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref()
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref()
  }

  return server.listen(port, host, () => {
    process.on('SIGINT', stopServer).on('SIGTERM', stopServer)
    logger.info(`Listening on http://${host}:${(server.address() as AddressInfo).port}`)
  })
}
