import { FX_LOOP } from '@tonekiln/rig/model/settings'
import { useAudioStore, useInstrumentChannel } from '@/stores/audio'
import { useSetting } from '@/stores/settings'

/** Why the engine cannot use the chosen send and return channels, in the player's words. */
export function useFxLoopProblem(): string | undefined {
  const { sendCh, returnCh } = useSetting(FX_LOOP)
  const format = useAudioStore((state) => state.format)
  const instrumentChannel = useInstrumentChannel()
  if (!format) return undefined
  if (sendCh >= format.outputChannelCount)
    return `This interface has no output ${sendCh + 1}. Choose another send.`
  if (returnCh >= format.inputChannelCount)
    return `This interface has no input ${returnCh + 1}. Choose another return.`
  if (returnCh === instrumentChannel)
    return `Your instrument is on input ${returnCh + 1}. Choose another return.`
  return undefined
}
