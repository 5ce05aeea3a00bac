import { measureRmsDecibels } from '../../../engine/test/support/measurements'
import { createSine } from '../../../engine/test/support/signals'
import { writeLibrary, type LibraryContents } from './library'
import { startScriptedHost, type ScriptedHost } from './scripted-host'
import { createTestSandbox } from './test-sandbox'

export const TONE = createSine(1000, { seconds: 1, amplitude: 0.1 })

const WINDOW_FRAMES = 480

/** One active instance on a new computer. Without `library`, the app has never run there. */
export async function startPlugin(
  library?: LibraryContents,
  state?: string,
  sandbox = createTestSandbox()
) {
  if (library) await writeLibrary(sandbox, library)
  const host = startScriptedHost(sandbox)
  await host.addInstance()
  if (state) await host.loadState(state)
  await host.activate()
  return { sandbox, host }
}

/** Plays `TONE`, with `events` at its start, and returns the gain at its end in decibels. */
export async function measureGain(host: ScriptedHost, ...events): Promise<number> {
  const { output } = await host.process(TONE, {
    events: events.map((event) => ({ frame: 0, ...event })),
  })
  return measureGainAt(output, output.length - WINDOW_FRAMES)
}

export function measureGainAt(output: Float32Array, frame: number): number {
  return (
    measureRmsDecibels(output.subarray(frame, frame + WINDOW_FRAMES)) - measureRmsDecibels(TONE)
  )
}
