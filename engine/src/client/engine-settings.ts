import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import {
  FX_LOOP,
  GLOBAL_BPM,
  GLOBAL_EQ,
  TEMPO_MODE,
  WET_DUCK,
  type SettingValue,
} from '@tonekiln/rig/model/settings'
import { clamp } from '@tonekiln/rig/numbers'
import { FX_LOOP_PORT, GraphCommand } from '../../protocol/graph'
import { MAX_LATENCY_FRAMES } from '../../protocol/limits'
import { OutputCommand } from '../../protocol/output'
import { encodePluginSlots, type PluginSlots } from '../hosting/plugin-slots'
import { encodeCommand } from '../packets'

/** Everything besides the preset that decides the sound. */
export interface EngineSettings {
  /** Without it, Pro blocks, the Global EQ and the Wet Duck are inactive. */
  isPro: boolean
  instrumentChannel: number
  /** The analog level of a full-scale input. Captures are calibrated only if it is known. */
  inputLevelDbu?: number
  tempoMode: SettingValue<typeof TEMPO_MODE>
  globalBpm: number
  globalEq: SettingValue<typeof GLOBAL_EQ>
  wetDuck: SettingValue<typeof WET_DUCK>
  fxLoop: SettingValue<typeof FX_LOOP>
  /** The device's round trip, which lanes beside the FX Loop must match. */
  fxLoopLatencyFrames: number
  /** A Hosted Plug-in block without a slot passes audio through. */
  pluginSlots?: PluginSlots
}

export const DEFAULT_ENGINE_SETTINGS: EngineSettings = {
  isPro: false,
  instrumentChannel: 0,
  tempoMode: TEMPO_MODE.defaultValue,
  globalBpm: GLOBAL_BPM.defaultValue,
  globalEq: GLOBAL_EQ.defaultValue,
  wetDuck: WET_DUCK.defaultValue,
  fxLoop: FX_LOOP.defaultValue,
  fxLoopLatencyFrames: 0,
}

/** Always the same commands in the same order, so that two results can be compared by index. */
export function encodeSettings(settings: EngineSettings): Uint8Array[] {
  const { isPro, tempoMode, globalBpm, wetDuck, fxLoop } = settings
  const duckDepthDb = isPro && wetDuck.isEnabled ? wetDuck.depthDb : 0
  const latencyFrames = clamp(Math.round(settings.fxLoopLatencyFrames), 0, MAX_LATENCY_FRAMES)
  // A return on the instrument's own channel would feed back through the pedals.
  const loopChannelCount = fxLoop.returnCh === settings.instrumentChannel ? 0 : 1
  return [
    encodeCommand(GraphCommand.SetGlobalTempo, { f32: tempoMode === 'global' ? globalBpm : 0 }),
    encodeCommand(GraphCommand.SetWetDuck, { f32: duckDepthDb }, { f32: wetDuck.releaseMs }),
    encodeCommand(
      GraphCommand.SetSendReturnPort,
      FX_LOOP_PORT,
      loopChannelCount,
      fxLoop.sendCh,
      fxLoop.returnCh,
      latencyFrames
    ),
    encodeGlobalEq(settings),
    ...encodePluginSlots(settings.pluginSlots ?? []),
  ]
}

function encodeGlobalEq({ isPro, globalEq }: EngineSettings): Uint8Array {
  const params = isPro && globalEq.isEnabled ? globalEq.params : {}
  const values = getBlockDefinition('eq').parameters.map(({ id, defaultValue }) => ({
    f32: params[id] ?? defaultValue,
  }))
  return encodeCommand(OutputCommand.SetGlobalEq, ...values)
}
