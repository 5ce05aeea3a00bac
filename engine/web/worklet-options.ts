export const PROCESSOR_NAME = 'tonekiln-engine'
/** The render quantum of every context that is created without a `renderSizeHint`. */
export const QUANTUM_FRAMES = 128
/** The node's first input and output are the device's. Each later one serves a plug-in slot. */
export const FIRST_PLUGIN_BUS = 1

/** A command packet, or the notice that a slot's buses are connected from now on. */
export type ProcessorMessage = Uint8Array | { usedSlotIndex: number }

export interface ProcessorOptions {
  module: WebAssembly.Module
  inputChannelCount: number
  outputChannelCount: number
}
