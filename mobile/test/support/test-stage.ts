import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { convertGainToDecibels } from '@tonekiln/rig/numbers'
import { setImmediate } from 'node:timers/promises'
import { expect, onTestFinished } from 'vitest'
import { createVolumePreset } from '../../../engine/test/support/midi-engine'
import { createFakeHardware } from './fake-hardware'
import { startTestAudio } from './test-audio'
import { createVirtualPedal } from '@/dev/virtual-pedal'
import { setMuted } from '@/stores/audio'
import { addBank } from '@/stores/banks'
import { openPreset } from '@/stores/editor'
import { requireEngineClient } from '@/stores/engine'
import { startMidi } from '@/stores/midi/devices'
import { saveMapping } from '@/stores/midi/mappings'
import { addPreset } from '@/stores/presets'
import { setTunerOpen } from '@/stores/tuner'

const INPUT = new Float32Array(4800).fill(0.1)
const NO_DEVICES = {
  getAccess: async () => 'unsupported',
  subscribeToDeviceChanges: () => () => undefined,
}

/** A playing app with the virtual pedal plugged in, on the first of a bank's presets. */
export async function startTestStage({ presetCount = 3, actions = {} } = {}) {
  const pedal = createVirtualPedal(NO_DEVICES)
  const audio = await startTestAudio(createFakeHardware(), { midi: pedal.service })
  onTestFinished(startMidi())
  onTestFinished(() => setTunerOpen(false))
  pedal.setConnected(true)
  await setMuted(false)
  for (const [target, cc] of Object.entries(actions))
    await saveMapping(createMapping({ target, cc }), 'global')

  // The preset at each index plays that many decibels down.
  const bank = await addBank('Gig')
  const presets = []
  for (let index = 0; index < presetCount; index++) {
    presets.push(
      await addPreset({ ...createVolumePreset(-index), name: `Preset ${index}` }, bank.id)
    )
  }
  openPreset(presets[0].id)

  async function measureGainDb() {
    const [output] = await audio.hardware.render(INPUT)
    return Math.round(convertGainToDecibels(output.at(-1) / INPUT[0])) + 0
  }

  await measureGainDb()
  return { ...audio, pedal, presets, measureGainDb }
}

export async function waitUntilPreloaded(preset) {
  await expect
    .poll(() => requireEngineClient().getLoadedRig(preset.id), { timeout: 10_000 })
    .toBeDefined()
  await setImmediate()
}
