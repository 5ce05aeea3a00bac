import { PLUGIN_CHANNEL_COUNT } from '@tonekiln/engine/protocol/hosting'
import { FIRST_PLUGIN_BUS, QUANTUM_FRAMES } from '@tonekiln/engine/web/worklet-options'

/** In a cycle of audio nodes, the engine reads what the plug-in made of its previous quantum. */
export const LOOP_LATENCY_FRAMES = QUANTUM_FRAMES

/** Puts `effect` between a slot's send and its return. Returns the function that takes it out. */
export function connectSlot(engineNode: AudioWorkletNode, slotIndex: number, effect: AudioNode) {
  const busIndex = FIRST_PLUGIN_BUS + slotIndex
  // Web Audio mutes a cycle that has no DelayNode. This one also makes a mono return stereo.
  const returnNode = new DelayNode(engineNode.context, {
    channelCount: PLUGIN_CHANNEL_COUNT,
    channelCountMode: 'explicit',
  })
  engineNode.connect(effect, busIndex)
  effect.connect(returnNode)
  returnNode.connect(engineNode, 0, busIndex)
  engineNode.port.postMessage({ usedSlotIndex: slotIndex })
  return () => {
    engineNode.disconnect(busIndex)
    returnNode.disconnect()
  }
}
