import { listWorkletEvents, recordTrace } from './support/audio-trace'
import { addBlock } from './support/chain-editor'
import { expect, test } from './support/fixtures'

/** V8 emits this when it compiles a WebAssembly function for its first call. */
const COMPILE_EVENT = 'wasm.CompileLazy'

async function countCompilations(page, task) {
  const events = listWorkletEvents(await recordTrace(page, task))
  return events.filter(({ name }) => name === COMPILE_EVENT).length
}

test('the audio thread compiles at start-up, and not when a block is first used', async ({
  app,
  page,
}) => {
  const startUpCount = await countCompilations(page, async () => {
    await app.open({ isSoundOn: true })
    await app.recordOutput()
  })
  const firstUseCount = await countCompilations(page, async () => {
    for (const name of ['Amp Model', 'Pitch', 'Reverb']) await addBlock(page, name)
    await app.recordOutput()
  })

  expect(startUpCount).toBeGreaterThan(0)
  expect(firstUseCount).toBe(0)
})
