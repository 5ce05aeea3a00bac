import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { createTestDirectory, startTestServer } from './support/test-server'

const PAGE = '<title>Tonekiln</title>'

test.each([
  ['/', PAGE],
  ['/backup', PAGE],
  ['/tone-edit', PAGE],
  ['/health', { status: 'ok' }],
  ['/backups', expect.objectContaining({ code: 'unauthorized' })],
  ['/auth/unknown', expect.objectContaining({ code: 'not_found' })],
  ['/engine/absent.wasm', expect.objectContaining({ code: 'not_found' })],
])('routes GET %s to the page or the API', async (path, expectedBody) => {
  const webDirectory = createTestDirectory()
  writeFileSync(join(webDirectory, 'index.html'), PAGE)
  const { anonymous } = await startTestServer({ webDirectory })
  expect((await anonymous.get(path)).data).toEqual(expectedBody)
})
