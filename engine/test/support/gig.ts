import { convertGainToDecibels } from '@tonekiln/rig/numbers'
import fc from 'fast-check'
import { createOfflineTransport } from '../../node/offline-transport'
import { prepareFullRigFiles } from './full-rig'
import { createGigPreset, GIG_ACTIONS } from './gig-actions'
import { createPracticeEngine } from './practice-engine'
import { createSine, DEFAULT_SAMPLE_RATE } from './signals'

const ARENA_BYTES = 128 * 1024 * 1024
/** -100 dBFS. */
const SILENCE_THRESHOLD = 1e-5
/** A whole number of periods fits every interval between actions that is a multiple of 5 ms. */
const INPUT_HERTZ = 200

/** Plays a held note through two full rigs while performing seeded actions at even intervals. */
export async function playGig({ seconds, actionCount, seed = 1, onAction }) {
  const gig = await createGig()
  const input = createSine(INPUT_HERTZ, { seconds: seconds / actionCount })
  const monitor = createOutputMonitor()
  const arenaBytes = []
  await gig.engine.play(input)
  for (const [actionName, first, second] of sampleActions(actionCount, seed)) {
    await GIG_ACTIONS[actionName](gig, first, second)
    monitor.inspect(await gig.engine.play(input))
    arenaBytes.push(gig.engine.client.connection.arenaBytesInUse)
    onAction?.(arenaBytes.length)
  }
  return { ...monitor.getResult(), faults: gig.faults, arenaBytes }
}

async function createGig() {
  const loadResource = await prepareFullRigFiles(createOfflineTransport, 4)
  const presets = [createGigPreset(0), createGigPreset(2)]
  const engine = await createPracticeEngine({
    preset: presets[0],
    loadResource,
    arenaBytes: ARENA_BYTES,
  })
  const faults = []
  engine.client.on('fault', (fault) => faults.push(fault))
  await engine.client.preloadPresets([presets[1]])

  return {
    engine,
    faults,
    async editPreset(edit) {
      presets[0] = edit(presets[0])
      await engine.client.setPreset(presets[0])
    },
    async openNextPreset() {
      presets.reverse()
      await engine.client.setPreset(presets[0])
      await engine.client.preloadPresets([presets[1]])
    },
  }
}

function sampleActions(actionCount, seed) {
  const fraction = fc.nat(999).map((value) => value / 1000)
  const action = fc.tuple(fc.constantFrom(...Object.keys(GIG_ACTIONS)), fraction, fraction)
  return fc.sample(action, { numRuns: actionCount, seed, unbiased: true })
}

function createOutputMonitor() {
  let nonFiniteFrameCount = 0
  let peak = 0
  let silentFrames = 0
  let longestSilentFrames = 0
  return {
    inspect([left, right]) {
      for (let frame = 0; frame < left.length; frame++) {
        const magnitude = Math.max(Math.abs(left[frame]), Math.abs(right[frame]))
        if (!Number.isFinite(magnitude)) nonFiniteFrameCount++
        peak = Math.max(peak, magnitude)
        silentFrames = magnitude < SILENCE_THRESHOLD ? silentFrames + 1 : 0
        longestSilentFrames = Math.max(longestSilentFrames, silentFrames)
      }
    },
    getResult: () => ({
      nonFiniteFrameCount,
      peakDecibels: convertGainToDecibels(peak),
      longestGapMs: (1000 * longestSilentFrames) / DEFAULT_SAMPLE_RATE,
    }),
  }
}
