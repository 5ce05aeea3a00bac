import { combineCleanups } from '@/lib/combine-cleanups'
import { bindToEngine } from '../engine'
import { bindOverloadMonitor } from '../overload'
import { bindBackingTrack } from './backing-track-binding'
import { bindInputSource } from './input-binding'
import { bindLoops } from './loop-binding'
import { bindPractice } from './practice-binding'
import { bindPreset } from './preset-binding'
import { bindMute, bindSettings } from './settings-binding'

/** The settings come before the preset, which is compiled against them. */
const BINDINGS = [
  bindMute,
  bindSettings,
  bindInputSource,
  bindPreset,
  bindOverloadMonitor,
  bindPractice,
  bindLoops,
  bindBackingTrack,
]

export function registerEngineBindings(): () => void {
  return combineCleanups(...BINDINGS.map(bindToEngine))
}
