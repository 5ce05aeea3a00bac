import { parseBlockTarget } from '../model/midi-mapping'
import type { Preset } from '../model/preset'
import { findBlock } from '../model/preset-queries'
import { applyControlChange } from './control-change'

interface PedalTarget {
  blockId: string
  parameterId: string
}

/** Gives `target` each pedal-mapped value of `after` that differs from the one in `before`. */
export function copyPedalMoves(before: Preset, after: Preset, target: Preset): Preset {
  const changes = listPedalTargets(after).flatMap((pedal) =>
    target.scenes.flatMap((scene, index) => {
      const value = findPedalValue(after, pedal, scene.id)
      if (value === undefined || value === findPedalValue(before, pedal, scene.id)) return []
      return { ...pedal, presetId: target.id, sceneIndex: index + 1, value }
    })
  )
  return changes.reduce(applyControlChange, target)
}

function listPedalTargets({ mappings }: Preset): PedalTarget[] {
  return mappings
    .filter(({ control }) => control === 'pedal')
    .flatMap(({ target }) => parseBlockTarget(target) ?? [])
}

function findPedalValue(preset: Preset, { blockId, parameterId }: PedalTarget, sceneId: string) {
  const scene = preset.scenes.find(({ id }) => id === sceneId)
  if (!scene) return undefined
  const sceneValue = scene.overrides[blockId]?.params[parameterId]
  return sceneValue ?? findBlock(preset, blockId)?.params[parameterId]
}
