import { applyControlChange } from '@tonekiln/rig/midi/control-change'
import { addDefaultMappings } from '@tonekiln/rig/midi/default-mappings'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import type { MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import type { Preset } from '@tonekiln/rig/model/preset'
import { encodeGlobalMappings } from '../../src/midi/compile-mappings'
import { sendMidiBytes } from '../../src/midi/midi-input'
import { createChainPreset, createTestBlock } from './presets'
import { createTestEngine } from './test-engine'

export const CONTROL_CHANGE = 0xb0
export const PROGRAM_CHANGE = 0xc0

/** Longer than every ramp, and than the interval of the pedals' reports. */
const SETTLING_FRAMES = 2560

/** One Volume block. `parameterId` in a mapping names one of its controls. */
export function createVolumePreset(level = 0, mappings = []): Preset {
  const block = createTestBlock('volume', { level })
  return addDefaultMappings(
    createChainPreset([block], {
      mappings: mappings.map(({ parameterId, ...fields }) =>
        createMapping({ target: `${block.id}.${parameterId}`, ...fields })
      ),
    })
  )
}

/** An engine whose `shown.preset` follows the reported values, as the app's does. */
export async function createMidiEngine(
  preset: Preset,
  globalMappings: Partial<MidiMapping>[] = []
) {
  const engine = await createTestEngine(preset)
  const { client } = engine
  const shown = { preset }
  client.on('control', (change) => (shown.preset = applyControlChange(shown.preset, change)))
  client.connection.send([encodeGlobalMappings(globalMappings.map(createMapping))])

  async function measureGain(frameCount = SETTLING_FRAMES) {
    const [output] = await engine.render(new Float32Array(frameCount).fill(1))
    return output[frameCount - 1]
  }

  await measureGain()
  return {
    ...engine,
    shown,
    measureGain,
    sendBytes: (...bytes: number[]) => sendMidiBytes(client.connection, Uint8Array.from(bytes)),
  }
}
