import { createApp } from '../src/app'

const port = Number(process.env.PORT ?? 8787)

createApp({ webDirectory: process.env.WEB_DIR }).listen(port, '127.0.0.1', (error) => {
  if (error) throw error
  console.log(`Dev server: http://localhost:${port}`)
})
