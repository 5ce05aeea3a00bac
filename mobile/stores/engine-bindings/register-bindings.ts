import { combineCleanups } from '@/lib/combine-cleanups'
import { bindToEngine } from '../engine'
import { bindOverloadMonitor } from '../overload'
import { bindBackingTrack } from './backing-track-binding'
import { bindInputSource } from './input-binding'
import { bindMidi } from './midi-binding'
import { bindLoops } from './loop-binding'
import { bindPlugins } from './plugin-binding'
import { bindPractice } from './practice-binding'
import { bindPreset } from './preset-binding'
import { bindMute, bindSettings } from './settings-binding'
import { bindTuner } from './tuner-binding'

/** The tuner's mute precedes any unmuting, and the settings the preset compiled against them. */
const BINDINGS = [
  bindTuner,
  bindMute,
  bindSettings,
  bindInputSource,
  bindMidi,
  bindPreset,
  bindPlugins,
  bindOverloadMonitor,
  bindPractice,
  bindLoops,
  bindBackingTrack,
]

export function registerEngineBindings(): () => void {
  return combineCleanups(...BINDINGS.map(bindToEngine))
}
