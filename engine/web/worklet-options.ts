export const PROCESSOR_NAME = 'tonekiln-engine'

export interface ProcessorOptions {
  module: WebAssembly.Module
  inputChannelCount: number
  outputChannelCount: number
}
