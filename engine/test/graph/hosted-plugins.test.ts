import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { setParameterPerScene, setParameters } from '@tonekiln/rig/edits/block-edits'
import { addScene, selectScene } from '@tonekiln/rig/edits/scene-edits'
import { MAX_PLUGIN_CONTROLS } from '@tonekiln/rig/limits'
import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { createId } from '@tonekiln/rig/model/fields'
import { describe, expect, it } from 'vitest'
import { createPluginBlock } from '../../../rig/test/support/plugins'
import { SEND_RETURN_PORT_COUNT } from '../../protocol/graph'
import { FIRST_PLUGIN_PORT, PLUGIN_CONTROL_COUNT, PLUGIN_SLOT_COUNT } from '../../protocol/hosting'
import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { subscribeToPluginControls } from '../../src/hosting/plugin-controls'
import { sendMidiBytes } from '../../src/midi/midi-input'
import { measurePeak } from '../support/measurements'
import { CONTROL_CHANGE } from '../support/midi-engine'
import { createChainPreset, createSplitBlocks } from '../support/presets'
import { createNoise } from '../support/signals'
import { createTestEngine } from '../support/test-engine'

const LOOP_FRAMES = 100
const SLOT_INDEX = 1
const CHANNELS = [2, 3].map((index) => FIRST_AUXILIARY_CHANNEL + index)
const GUITAR = createNoise({ seconds: 0.1, seed: 1 })

/** An engine whose second slot holds a gain, one block of `LOOP_FRAMES` late, as a host runs it. */
async function createHostingEngine(preset, blockId, { isPro = true, presetId = preset.id } = {}) {
  const pluginSlots = [null, { presetId, blockId, latencyFrames: LOOP_FRAMES }]
  const { client, transport } = await createTestEngine(preset, { settings: { isPro, pluginSlots } })
  const { instance } = transport
  const plugin = { gain: 0 }
  subscribeToPluginControls(transport, ({ slotIndex, controlIndex, value }) => {
    if (slotIndex === SLOT_INDEX && controlIndex === 0) plugin.gain = value
  })

  async function render() {
    const output = new Float32Array(GUITAR.length)
    for (let offset = 0; offset < GUITAR.length; offset += LOOP_FRAMES) {
      instance.inputs[0].set(GUITAR.subarray(offset, offset + LOOP_FRAMES))
      instance.process(LOOP_FRAMES, 1, 2, 4)
      output.set(instance.outputs[0].subarray(0, LOOP_FRAMES), offset)
      await client.connection.request([])
      for (const channel of CHANNELS) {
        instance.inputs[channel].set(
          instance.outputs[channel].map((sample) => sample * plugin.gain)
        )
      }
    }
    return output
  }

  return { client, plugin, render }
}

describe('the sound', () => {
  const block = { ...createPluginBlock(), params: { control1: 2 } }

  it('continues from the return of its slot', async () => {
    const { render } = await createHostingEngine(createChainPreset([block]), block.id)
    expect((await render()).slice(LOOP_FRAMES)).toEqual(
      GUITAR.slice(0, -LOOP_FRAMES).map((sample) => sample * 2)
    )
  })

  it.each([
    ['without Pro', { isPro: false }],
    ['while only a copy of its preset has a slot', { presetId: createId() }],
  ])('passes through %s', async (_name, options) => {
    const { render } = await createHostingEngine(createChainPreset([block]), block.id, options)
    expect(await render()).toEqual(GUITAR)
  })

  it('cancels against an inverted parallel lane', async () => {
    const unityBlock = createPluginBlock()
    const blocks = createSplitBlocks({ lane1: [unityBlock] }, { mixer: { invert2: 1 } })
    const { render } = await createHostingEngine(createChainPreset(blocks), unityBlock.id)
    expect(measurePeak(await render())).toBe(0)
  })
})

describe('a control', () => {
  const block = createPluginBlock()

  it('follows the scene', async () => {
    const twoScenes = selectScene(addScene(createChainPreset([block])), 2)
    const perScene = setParameterPerScene(twoScenes, block.id, 'control1', true)
    const preset = setParameters(perScene, block.id, { control1: 3 })
    const { client, plugin, render } = await createHostingEngine(selectScene(preset, 1), block.id)
    await render()
    await client.setPreset(preset)
    await render()
    expect(plugin.gain).toBe(3)
  })

  it("follows a pedal across the plug-in's own range", async () => {
    const mappings = [createMapping({ target: `${block.id}.control1`, cc: 4, control: 'pedal' })]
    const preset = createChainPreset([block], { mappings })
    const { client, plugin, render } = await createHostingEngine(preset, block.id)
    sendMidiBytes(client.connection, Uint8Array.of(CONTROL_CHANGE, 4, 127))
    await render()
    expect(plugin.gain).toBeCloseTo(4, 1)
  })
})

describe('the catalogue and the protocol', () => {
  it('agree on the counts', () => {
    expect([PLUGIN_CONTROL_COUNT, FIRST_PLUGIN_PORT + PLUGIN_SLOT_COUNT]).toEqual([
      MAX_PLUGIN_CONTROLS,
      SEND_RETURN_PORT_COUNT,
    ])
  })

  it("start the block with the FX Loop's parameters", () => {
    const listIds = (type) => getBlockDefinition(type).parameters.map(({ id }) => id)
    expect(listIds('hosted-plugin').slice(0, -PLUGIN_CONTROL_COUNT)).toEqual(listIds('fx-loop'))
  })
})
