import { PLUGIN_CHANNEL_COUNT, PLUGIN_SLOT_COUNT } from '@tonekiln/engine/protocol/hosting'
import type { EngineTransport } from '@tonekiln/engine/transport'
import { readEventPacket } from '@tonekiln/engine/web/event-port'
import {
  FIRST_PLUGIN_BUS,
  PROCESSOR_NAME,
  type ProcessorOptions,
} from '@tonekiln/engine/web/worklet-options'
import type { StreamFormat } from '../audio-devices'
import { loadEngineModule, WORKLET_URL } from './engine-files'

export interface EngineNode {
  node: AudioWorkletNode
  transport: EngineTransport
}

const BUS_COUNT = FIRST_PLUGIN_BUS + PLUGIN_SLOT_COUNT

let newestEngineNode: EngineNode | undefined

export async function createEngineNode(
  context: AudioContext,
  { inputChannelCount, outputChannelCount }: StreamFormat
): Promise<EngineNode> {
  const [module] = await Promise.all([
    loadEngineModule(),
    context.audioWorklet.addModule(WORKLET_URL),
  ])
  const processorOptions: ProcessorOptions = { module, inputChannelCount, outputChannelCount }
  const node = new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfInputs: BUS_COUNT,
    numberOfOutputs: BUS_COUNT,
    // One count applies to all inputs.
    channelCount: Math.max(inputChannelCount, PLUGIN_CHANNEL_COUNT),
    channelCountMode: 'explicit',
    channelInterpretation: 'discrete',
    outputChannelCount: [
      outputChannelCount,
      ...Array(PLUGIN_SLOT_COUNT).fill(PLUGIN_CHANNEL_COUNT),
    ],
    processorOptions,
  })
  newestEngineNode = { node, transport: createNodeTransport(node) }
  return newestEngineNode
}

export function getNewestEngineNode(): EngineNode {
  if (!newestEngineNode) throw new Error('getNewestEngineNode was called before createEngineNode')
  return newestEngineNode
}

function createNodeTransport({ context, port }: AudioWorkletNode): EngineTransport {
  return {
    sampleRate: context.sampleRate,
    sendCommands: (packet) => port.postMessage(packet, [packet.buffer]),
    subscribeToEvents(listener) {
      const handleMessage = ({ data }: MessageEvent<ArrayBuffer | null>) =>
        listener(readEventPacket(data))
      port.addEventListener('message', handleMessage)
      port.start()
      return () => port.removeEventListener('message', handleMessage)
    },
  }
}
