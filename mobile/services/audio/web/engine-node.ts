import type { EngineTransport } from '@tonekiln/engine/transport'
import { PROCESSOR_NAME, type ProcessorOptions } from '@tonekiln/engine/web/worklet-options'
import type { StreamFormat } from '../audio-devices'
import { loadEngineModule, WORKLET_URL } from './engine-files'

export async function createEngineNode(
  context: AudioContext,
  { inputChannelCount, outputChannelCount }: StreamFormat
): Promise<AudioWorkletNode> {
  const [module] = await Promise.all([
    loadEngineModule(),
    context.audioWorklet.addModule(WORKLET_URL),
  ])
  const processorOptions: ProcessorOptions = { module, inputChannelCount, outputChannelCount }
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    channelCount: inputChannelCount,
    channelCountMode: 'explicit',
    channelInterpretation: 'discrete',
    outputChannelCount: [outputChannelCount],
    processorOptions,
  })
}

export function createNodeTransport({ context, port }: AudioWorkletNode): EngineTransport {
  return {
    sampleRate: context.sampleRate,
    sendCommands: (packet) => port.postMessage(packet, [packet.buffer]),
    subscribeToEvents(listener) {
      const handleMessage = ({ data }: MessageEvent<Uint8Array>) => listener(data)
      port.addEventListener('message', handleMessage)
      port.start()
      return () => port.removeEventListener('message', handleMessage)
    },
  }
}
