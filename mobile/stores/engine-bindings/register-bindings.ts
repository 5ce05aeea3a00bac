import { combineCleanups } from '@/lib/combine-cleanups'
import { bindToEngine } from '../engine'
import { bindOverloadMonitor } from '../overload'
import { bindInputSource } from './input-binding'
import { bindPreset } from './preset-binding'
import { bindMute, bindSettings } from './settings-binding'

/** The settings come before the preset, which is compiled against them. */
const BINDINGS = [bindMute, bindSettings, bindInputSource, bindPreset, bindOverloadMonitor]

export function registerEngineBindings(): () => void {
  return combineCleanups(...BINDINGS.map(bindToEngine))
}
