import { getPluginKey } from '@tonekiln/engine/hosting/plugin-requests'
import { PLUGIN_SLOT_COUNT } from '@tonekiln/engine/protocol/hosting'
import { createBlock, DEFAULT_BANK_ID } from '@tonekiln/rig/model/defaults'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { createChainPreset } from '../../../engine/test/support/presets'
import { createPluginBlock, GAIN_PARAMETER, GAIN_PLUGIN } from '../../../rig/test/support/plugins'
import { createFakePluginHost, FAILING_PLUGIN } from '../support/fake-plugin-host'
import { startTestAudio } from '../support/test-audio'
import { SAMPLE_RATE } from '@/stores/audio-settings'
import { getOpenPreset } from '@/stores/chain-actions'
import { applyEdit, openPreset, savePreset, undoEdit, useEditorStore } from '@/stores/editor'
import { choosePlugin } from '@/stores/plugins/plugin-actions'
import { rescanPlugins } from '@/stores/plugins/plugin-list'
import { pluginStatuses } from '@/stores/plugins/plugin-status'
import { watchPlugin } from '@/stores/plugins/plugin-watch'
import { findWorkingPreset } from '@/stores/preset-queries'
import { addPreset } from '@/stores/presets'
import { setAccountUnlock } from '@/stores/pro'
import { getRecord } from '@/stores/records'
import { saveSetting } from '@/stores/settings'

const POLLING = { timeout: 20_000, interval: 10 }
const BYPASSED_STATE = '{"bypass":1,"gain":1}'

async function startHosting(...blocks) {
  const host = createFakePluginHost()
  await startTestAudio(undefined, { plugins: host })
  await setAccountUnlock(true)
  setChain(...blocks)
  return host
}

function setChain(...blocks) {
  applyEdit('Chain', (preset) => ({ ...preset, paths: createChainPreset(blocks).paths }))
}

function getFirstBlock(preset = getOpenPreset()) {
  return listBlocks(preset)[0]
}

function getKey(block = getFirstBlock()) {
  return getPluginKey(getOpenPreset().id, block)
}

function waitForPlugin(key = getKey()) {
  return vi.waitUntil(() => pluginStatuses.findRunningPlugin(key), POLLING)
}

async function openInterface() {
  const running = await waitForPlugin()
  onTestFinished(watchPlugin(running))
  await vi.waitUntil(() => running.lastReading, POLLING)
  return running.instance
}

describe('an instance', () => {
  test('gives a newly chosen block its state and controls, within the same undo step', async () => {
    await startHosting(createBlock('hosted-plugin'))
    choosePlugin(getFirstBlock().id, GAIN_PLUGIN)
    await waitForPlugin()
    expect(getFirstBlock().plugin).toMatchObject({
      state: '{"bypass":0,"gain":1}',
      controls: [GAIN_PARAMETER],
    })
    undoEdit()
    expect(getFirstBlock().plugin).toBeUndefined()
  })

  test("takes its block's state, and then its block's controls", async () => {
    await startHosting(createPluginBlock({ state: '{"bypass":1,"gain":3}' }))
    expect((await waitForPlugin()).instance).toMatchObject({
      values: { bypass: 1, gain: 1 },
      controlParameterIds: ['gain'],
    })
  })

  test.each([
    ['its block is removed', () => setChain()],
    ['Pro is lost', () => setAccountUnlock(false)],
  ])('is unloaded when %s', async (_name, change) => {
    const host = await startHosting(createPluginBlock())
    await waitForPlugin()
    await change()
    await expect.poll(host.listInstances, POLLING).toEqual([])
  })

  test('is replaced, with its state, when the engine restarts', async () => {
    const host = await startHosting(createPluginBlock({ state: BYPASSED_STATE }))
    const { instance } = await waitForPlugin()
    await saveSetting(SAMPLE_RATE, 44_100)
    await expect.poll(host.listInstances, POLLING).not.toContain(instance)
    await expect.poll(host.listInstances, POLLING).toMatchObject([{ values: { bypass: 1 } }])
  })

  test('is ready before the next preset opens', async () => {
    await startHosting()
    const next = await addPreset(createChainPreset([createPluginBlock()]), DEFAULT_BANK_ID)
    const preloaded = await waitForPlugin(getPluginKey(next.id, getFirstBlock(next)))
    openPreset(next.id)
    expect(pluginStatuses.findRunningPlugin(getKey())).toBe(preloaded)
  })

  test('of a preloaded preset gives its slot to the open preset', async () => {
    const host = await startHosting()
    const createFullPreset = () => createChainPreset([1, 2, 3, 4].map(() => createPluginBlock()))
    await addPreset(createFullPreset(), DEFAULT_BANK_ID)
    await addPreset(createFullPreset(), DEFAULT_BANK_ID)
    await expect.poll(host.listInstances, POLLING).toHaveLength(PLUGIN_SLOT_COUNT)
    setChain(createPluginBlock())
    expect(await waitForPlugin()).toBeDefined()
    expect(host.listInstances()).toHaveLength(PLUGIN_SLOT_COUNT)
  })

  test('that fails does not hold up the next', async () => {
    const block = createPluginBlock()
    await startHosting(createPluginBlock(FAILING_PLUGIN), block)
    await waitForPlugin(getKey(block))
    expect(pluginStatuses.getStatus(getKey())?.kind).toBe('failed')
  })
})

describe('a missing plug-in', () => {
  const block = createPluginBlock({ id: 'lv2:urn:absent', state: BYPASSED_STATE })

  test('keeps its state through a save', async () => {
    await startHosting(block)
    await expect.poll(() => pluginStatuses.getStatus(getKey())?.kind, POLLING).toBe('missing')
    await savePreset()
    expect(getFirstBlock(getRecord('preset', getOpenPreset().id))).toEqual(block)
  })

  test('starts once a scan finds it', async () => {
    const host = await startHosting(block)
    await vi.waitUntil(() => pluginStatuses.getStatus(getKey()), POLLING)
    host.installed.add(block.plugin.id)
    await rescanPlugins()
    expect((await waitForPlugin()).instance.values.bypass).toBe(1)
  })
})

describe("a change in the plug-in's interface", () => {
  test('makes the preset dirty, with the new state', async () => {
    await startHosting(createPluginBlock())
    await savePreset()
    ;(await openInterface()).values.bypass = 1
    await expect.poll(() => getFirstBlock().plugin.state, POLLING).toBe(BYPASSED_STATE)
    expect(useEditorStore.getState().isDirty).toBe(true)
  })

  test('is taken back by undo', async () => {
    await startHosting(createPluginBlock({ state: '{"bypass":0}' }))
    const instance = await openInterface()
    instance.values.bypass = 1
    await vi.waitUntil(() => getFirstBlock().plugin.state === BYPASSED_STATE, POLLING)
    undoEdit()
    await expect.poll(() => instance.values.bypass, POLLING).toBe(0)
  })

  test('goes to the draft of a preset that has been left', async () => {
    await startHosting(createPluginBlock())
    await savePreset()
    const presetId = getOpenPreset().id
    const instance = await openInterface()
    openPreset((await addPreset(createChainPreset([]), DEFAULT_BANK_ID)).id)
    instance.values.bypass = 1
    await expect
      .poll(() => getFirstBlock(findWorkingPreset(presetId)).plugin.state, POLLING)
      .toBe(BYPASSED_STATE)
  })
})
