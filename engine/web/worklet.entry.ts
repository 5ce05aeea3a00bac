import { GraphCommand } from '../protocol/graph'
import { PLUGIN_CHANNEL_COUNT, PLUGIN_SLOT_COUNT } from '../protocol/hosting'
import { FIRST_AUXILIARY_CHANNEL } from '../protocol/limits'
import { EngineInstance } from '../wasm/engine-instance'
import { createEventPoster, discardBuffer } from './event-port'
import { ProcessTimer } from './process-timer'
import {
  FIRST_PLUGIN_BUS,
  PROCESSOR_NAME,
  QUANTUM_FRAMES,
  type ProcessorMessage,
  type ProcessorOptions,
} from './worklet-options'

// TypeScript's DOM library does not describe the worklet's global scope.
declare const sampleRate: number
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort }
declare function registerProcessor(name: string, processorClass: unknown): void

class EngineProcessor extends AudioWorkletProcessor {
  private readonly engine: EngineInstance
  /** Views of the engine's channels, by bus. */
  private readonly engineInputs: Float32Array[][]
  private readonly engineOutputs: Float32Array[][]
  private readonly postPacket: (byteLength: number) => void
  private readonly timer = new ProcessTimer((QUANTUM_FRAMES * 1000) / sampleRate)
  private slotCount = 0
  private commandError: unknown

  constructor({ processorOptions }: { processorOptions: ProcessorOptions }) {
    super()
    const { module, inputChannelCount, outputChannelCount } = processorOptions
    this.engine = new EngineInstance(module, { sampleRate, isRealTime: true })
    this.engineInputs = createBusViews(this.engine.inputs, inputChannelCount)
    this.engineOutputs = createBusViews(this.engine.outputs, outputChannelCount)
    this.postPacket = createEventPoster(this.port, this.engine.eventBytes)
    this.port.onmessage = ({ data }: MessageEvent<ProcessorMessage>) => {
      if (data instanceof Uint8Array) this.applyCommands(data)
      else this.slotCount = Math.max(this.slotCount, data.usedSlotIndex + 1)
    }
  }

  /** Uses indices throughout, because iterators and destructuring allocate. */
  process(inputs: Float32Array[][], outputs: Float32Array[][]): boolean {
    // Only an error thrown from here silences the node and raises its `processorerror` event.
    if (this.commandError) throw this.commandError
    const { engine, engineInputs, engineOutputs, slotCount, timer } = this
    const busCount = FIRST_PLUGIN_BUS + slotCount
    for (let bus = 0; bus < busCount; bus++) copyChannels(inputs[bus], engineInputs[bus])
    timer.runQuantum(this.processQuantum)
    for (let bus = 0; bus < busCount; bus++) copyChannels(engineOutputs[bus], outputs[bus])
    engine.recordProcessTime(timer.meanMilliseconds)
    engine.drainEvents(this.postPacket)
    return true
  }

  private readonly processQuantum = (): void => {
    const { engine, engineInputs, engineOutputs, slotCount } = this
    const auxiliaryCount = slotCount * PLUGIN_CHANNEL_COUNT
    engine.process(QUANTUM_FRAMES, engineInputs[0].length, engineOutputs[0].length, auxiliaryCount)
  }

  private applyCommands(packet: Uint8Array): void {
    if (startsWithGraphCommand(packet)) this.timer.startBurst()
    try {
      this.engine.applyCommands(packet)
      this.engine.drainEvents(this.postPacket)
    } catch (error) {
      this.commandError = error
    }
    discardBuffer(this.port, packet.buffer)
  }
}

registerProcessor(PROCESSOR_NAME, EngineProcessor)

function createBusViews(channels: Float32Array[], deviceChannelCount: number): Float32Array[][] {
  const views = channels.map((samples) => samples.subarray(0, QUANTUM_FRAMES))
  const slotBuses = Array.from({ length: PLUGIN_SLOT_COUNT }, (_, slotIndex) => {
    const firstChannel = FIRST_AUXILIARY_CHANNEL + slotIndex * PLUGIN_CHANNEL_COUNT
    return views.slice(firstChannel, firstChannel + PLUGIN_CHANNEL_COUNT)
  })
  return [views.slice(0, deviceChannelCount), ...slotBuses]
}

function startsWithGraphCommand(packet: Uint8Array): boolean {
  return (packet[0] | (packet[1] << 8)) in GraphCommand
}

/** A target without a source becomes silent. */
function copyChannels(sources: Float32Array[], targets: Float32Array[]): void {
  for (let channel = 0; channel < targets.length; channel++) {
    if (channel < sources.length) targets[channel].set(sources[channel])
    else targets[channel].fill(0)
  }
}
