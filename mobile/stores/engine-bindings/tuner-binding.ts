import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { configureTuner, sendTunerOpen, subscribeToTunerSwitch } from '@tonekiln/engine/tuner/tuner'
import { combineCleanups } from '@/lib/combine-cleanups'
import { getInstrumentChannel } from '../audio'
import { INPUT_CHANNEL } from '../audio-settings'
import { getSetting, subscribeToSetting } from '../settings'
import { setTunerOpen, TUNER_MODE, useIsTunerOpen } from '../tuner'

export function bindTuner({ connection }: EngineClient): () => void {
  let isOpenInEngine: boolean | undefined

  function sendConfiguration() {
    configureTuner(connection, getInstrumentChannel(), getSetting(TUNER_MODE) === 'mute')
  }

  function sendOpenState(isOpen: boolean) {
    if (isOpen !== isOpenInEngine) sendTunerOpen(connection, isOpen)
    isOpenInEngine = isOpen
  }

  function followSwitch(isOpen: boolean) {
    isOpenInEngine = isOpen
    setTunerOpen(isOpen)
  }

  sendConfiguration()
  sendOpenState(useIsTunerOpen.getState())
  return combineCleanups(
    subscribeToSetting(TUNER_MODE, sendConfiguration),
    subscribeToSetting(INPUT_CHANNEL, sendConfiguration),
    useIsTunerOpen.subscribe(sendOpenState),
    subscribeToTunerSwitch(connection, followSwitch)
  )
}
