import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import type { EngineSettings } from '@tonekiln/engine/client/engine-settings'
import { INPUT_CALIBRATION } from '@tonekiln/rig/model/install-settings'
import { FX_LOOP, GLOBAL_BPM, GLOBAL_EQ, TEMPO_MODE, WET_DUCK } from '@tonekiln/rig/model/settings'
import isEqual from 'fast-deep-equal'
import { combineCleanups } from '@/lib/combine-cleanups'
import { getInstrumentChannel, useAudioStore } from '../audio'
import { isDeviceInput } from '../device-choice'
import { getEntitlement, useProStore } from '../pro'
import { getRoundTrip } from '../round-trip'
import { getSetting, subscribeToSettings } from '../settings'

export function bindSettings(client: EngineClient): () => void {
  let sentSettings: EngineSettings | undefined

  function sendChangedSettings() {
    const settings = readEngineSettings()
    if (isEqual(settings, sentSettings)) return
    sentSettings = settings
    void client.setSettings(settings)
  }

  sendChangedSettings()
  return combineCleanups(
    subscribeToSettings(sendChangedSettings),
    useProStore.subscribe(sendChangedSettings),
    useAudioStore.subscribe(sendChangedSettings)
  )
}

export function bindMute(client: EngineClient): () => void {
  client.setMuted(useAudioStore.getState().isMuted)
  return useAudioStore.subscribe(({ isMuted }, previous) => {
    if (isMuted !== previous.isMuted) client.setMuted(isMuted)
  })
}

/** Also what an offline render needs to sound like the live engine. */
export function readEngineSettings(): EngineSettings {
  const calibration = getSetting(INPUT_CALIBRATION)
  return {
    isPro: getEntitlement().isPro,
    instrumentChannel: getInstrumentChannel(),
    inputLevelDbu: calibration.isEnabled && isDeviceInput() ? calibration.levelDbu : undefined,
    tempoMode: getSetting(TEMPO_MODE),
    globalBpm: getSetting(GLOBAL_BPM),
    globalEq: getSetting(GLOBAL_EQ),
    wetDuck: getSetting(WET_DUCK),
    fxLoop: getSetting(FX_LOOP),
    fxLoopLatencyFrames: getRoundTrip()?.frameCount ?? 0,
  }
}
