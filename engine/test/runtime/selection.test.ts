import { selectScene } from '@tonekiln/rig/edits/scene-edits'
import { describe, expect, it, vi } from 'vitest'
import { createOfflineTransport } from '../../node/offline-transport'
import { GraphEvent } from '../../protocol/graph'
import { EngineClient } from '../../src/client/engine-client'
import { encodeCommand } from '../../src/packets'
import { createChainPreset } from '../support/presets'
import { addScenes } from '../support/rig-scenarios'

const current = createChainPreset([])
const next = addScenes(createChainPreset([]), {})

describe('a selection that the engine reports', () => {
  it('reaches listeners as a preset and a scene', async () => {
    const { listener } = await reportSecondSceneOfNext()
    expect(listener.mock.calls).toEqual([[{ presetId: next.id, activeScene: 2 }]])
  })

  it('is not sent back when the app follows it', async () => {
    const { client, sendCommands } = await reportSecondSceneOfNext()
    await client.setPreset(selectScene(next, 2))
    expect(sendCommands).not.toHaveBeenCalled()
  })
})

async function reportSecondSceneOfNext() {
  const transport = await createOfflineTransport(48_000)
  const subscribeToEvents = vi.spyOn(transport, 'subscribeToEvents')
  const client = new EngineClient(transport)
  const listener = vi.fn()
  client.on('selection', listener)
  await client.setPreset(current)
  await client.preloadPresets([current, next])
  const [[receivePacket]] = subscribeToEvents.mock.calls
  receivePacket(
    encodeCommand(GraphEvent.SelectionChanged, client.getLoadedRig(next.id)?.id ?? 0, 1)
  )
  return { client, listener, sendCommands: vi.spyOn(transport, 'sendCommands') }
}
