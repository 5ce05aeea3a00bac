import { clamp } from '@tonekiln/rig/numbers'
import { GraphCommand } from '../../protocol/graph'
import { FIRST_PLUGIN_PORT, PLUGIN_CHANNEL_COUNT } from '../../protocol/hosting'
import { FIRST_AUXILIARY_CHANNEL, MAX_LATENCY_FRAMES } from '../../protocol/limits'
import { encodeCommand } from '../packets'

/** The block whose plug-in runs in a slot. Copies of a preset share their block ids. */
export interface PluginSlot {
  presetId: string
  blockId: string
  /** From send to return: the host's loop and the plug-in's own delay. */
  latencyFrames: number
}

/** By slot index. `null` is an empty slot. */
export type PluginSlots = readonly (PluginSlot | null)[]

export function findPluginPort(slots: PluginSlots, presetId: string, blockId: string) {
  const index = slots.findIndex((slot) => slot?.presetId === presetId && slot.blockId === blockId)
  return index < 0 ? undefined : FIRST_PLUGIN_PORT + index
}

/** An empty slot stays connected, so that the block which has just left it can fade out. */
export function encodePluginSlots(slots: PluginSlots): Uint8Array[] {
  return slots.map((slot, index) => {
    const channel = FIRST_AUXILIARY_CHANNEL + index * PLUGIN_CHANNEL_COUNT
    const latencyFrames = clamp(Math.round(slot?.latencyFrames ?? 0), 0, MAX_LATENCY_FRAMES)
    const fields = [PLUGIN_CHANNEL_COUNT, channel, channel, latencyFrames]
    return encodeCommand(GraphCommand.SetSendReturnPort, FIRST_PLUGIN_PORT + index, ...fields)
  })
}
