import { setBypassed, setParameters } from '../edits/block-edits'
import { BYPASS_TARGET } from '../model/midi-mapping'
import type { Preset } from '../model/preset'
import { findBlock, isParameterPerScene } from '../model/preset-queries'

/** A value that a pedal or switch has set. For `BYPASS_TARGET`, 1 is bypassed. */
export interface ControlChange {
  presetId: string
  blockId: string
  parameterId: string
  /** Counts from 1. */
  sceneIndex: number
  value: number
}

export function isControlPerScene(preset: Preset, blockId: string, parameterId: string): boolean {
  return parameterId === BYPASS_TARGET || isParameterPerScene(preset, blockId, parameterId)
}

/** Ignores a change whose preset, block or scene has gone while it was on its way. */
export function applyControlChange(preset: Preset, change: ControlChange): Preset {
  const { presetId, blockId, parameterId, sceneIndex, value } = change
  if (presetId !== preset.id || !findBlock(preset, blockId)) return preset
  const isPerScene = isControlPerScene(preset, blockId, parameterId)
  if (isPerScene && sceneIndex > preset.scenes.length) return preset
  const inScene = isPerScene ? { ...preset, activeScene: sceneIndex } : preset
  const edited =
    parameterId === BYPASS_TARGET
      ? setBypassed(inScene, blockId, value !== 0)
      : setParameters(inScene, blockId, { [parameterId]: value })
  return edited === inScene ? preset : { ...edited, activeScene: preset.activeScene }
}
