import { EngineInstance } from '../wasm/engine-instance'
import { PROCESSOR_NAME, type ProcessorOptions } from './worklet-options'

// TypeScript's DOM library does not describe the worklet's global scope.
declare const sampleRate: number
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort }
declare function registerProcessor(name: string, processorClass: unknown): void

/** The render quantum of every context that is created without a `renderSizeHint`. */
const QUANTUM_FRAMES = 128

class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine: EngineInstance
  private readonly engineInputs: Float32Array[]
  private readonly engineOutputs: Float32Array[]
  private commandError: unknown

  constructor({ processorOptions }: { processorOptions: ProcessorOptions }) {
    super()
    const { module, inputChannelCount, outputChannelCount } = processorOptions
    this.engine = new EngineInstance(module, { sampleRate, isRealTime: true })
    this.engineInputs = createQuantumViews(this.engine.inputs, inputChannelCount)
    this.engineOutputs = createQuantumViews(this.engine.outputs, outputChannelCount)
    this.port.onmessage = ({ data }: MessageEvent<Uint8Array>) => this.applyCommands(data)
  }

  /** Uses indices throughout, because iterators and destructuring allocate. */
  process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    // Only an error thrown from here silences the node and raises its `processorerror` event.
    if (this.commandError) throw this.commandError
    const { engine, engineInputs, engineOutputs } = this
    // A worklet's only clock counts whole milliseconds. The mean of many readings is unbiased.
    const startTime = Date.now()
    for (let channel = 0; channel < engineInputs.length; channel++) {
      if (channel < inputs[0].length) engineInputs[channel].set(inputs[0][channel])
      else engineInputs[channel].fill(0)
    }
    engine.process(QUANTUM_FRAMES, engineInputs.length, engineOutputs.length)
    for (let channel = 0; channel < outputs[0].length; channel++) {
      outputs[0][channel].set(engineOutputs[channel])
    }
    engine.recordProcessTime(Date.now() - startTime)
    engine.drainEvents(this.postPacket)
    return true
  }

  private applyCommands(packet: Uint8Array): void {
    try {
      this.engine.applyCommands(packet)
      this.engine.drainEvents(this.postPacket)
    } catch (error) {
      this.commandError = error
    }
  }

  private readonly postPacket = (packet: Uint8Array<ArrayBuffer>): void => {
    this.port.postMessage(packet, [packet.buffer])
  }
}

registerProcessor(PROCESSOR_NAME, EngineProcessor)

function createQuantumViews(channels: Float32Array[], channelCount: number): Float32Array[] {
  return channels.slice(0, channelCount).map((samples) => samples.subarray(0, QUANTUM_FRAMES))
}
