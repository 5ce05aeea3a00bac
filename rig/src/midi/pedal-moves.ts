import { z } from 'zod'
import { parseBlockTarget } from '../model/midi-mapping'
import type { Preset } from '../model/preset'
import { findBlock } from '../model/preset-queries'
import { applyControlChange, isControlPerScene, type ControlChange } from './control-change'

/** The value that a pedal gave a parameter in one scene. */
export const pedalMoveSchema = z.object({
  blockId: z.string(),
  parameterId: z.string(),
  sceneId: z.string(),
  value: z.number(),
})

export type PedalMove = z.infer<typeof pedalMoveSchema>

/** Gives `target` each pedal-mapped value of `after` that differs from the one in `before`. */
export function copyPedalMoves(before: Preset, after: Preset, target: Preset): Preset {
  const moves = listPedalTargets(after).flatMap((pedal) =>
    after.scenes.flatMap(({ id: sceneId }) => {
      const key = { ...pedal, sceneId }
      const value = findPedalValue(after, key)
      return value === undefined || value === findPedalValue(before, key) ? [] : { ...key, value }
    })
  )
  return applyPedalMoves(target, moves)
}

/** Skips a move whose block or scene `preset` lacks. */
export function applyPedalMoves(preset: Preset, moves: PedalMove[]): Preset {
  const changes = moves.flatMap(({ sceneId, ...move }) => {
    const sceneIndex = preset.scenes.findIndex(({ id }) => id === sceneId) + 1
    return sceneIndex === 0 ? [] : { ...move, presetId: preset.id, sceneIndex }
  })
  return changes.reduce(applyControlChange, preset)
}

/** Appends `change` if a pedal of `preset` controls its target, and drops the moves it replaces. */
export function addPedalMove(
  moves: PedalMove[],
  preset: Preset,
  { blockId, parameterId, sceneIndex, value }: ControlChange
): PedalMove[] {
  const hasTarget = (item: Pick<PedalMove, 'blockId' | 'parameterId'>) =>
    item.blockId === blockId && item.parameterId === parameterId
  if (!listPedalTargets(preset).some(hasTarget)) return moves
  const isPerScene = isControlPerScene(preset, blockId, parameterId)
  const sceneIds = preset.scenes
    .filter((_, index) => !isPerScene || index + 1 === sceneIndex)
    .map(({ id }) => id)
  return [
    ...moves.filter((move) => !hasTarget(move) || !sceneIds.includes(move.sceneId)),
    ...sceneIds.map((sceneId) => ({ blockId, parameterId, sceneId, value })),
  ]
}

export function findPedalValue(preset: Preset, key: Omit<PedalMove, 'value'>): number | undefined {
  const { blockId, parameterId, sceneId } = key
  const scene = preset.scenes.find(({ id }) => id === sceneId)
  if (!scene) return undefined
  const sceneValue = scene.overrides[blockId]?.params[parameterId]
  return sceneValue ?? findBlock(preset, blockId)?.params[parameterId]
}

function listPedalTargets({ mappings }: Preset) {
  return mappings
    .filter(({ control }) => control === 'pedal')
    .flatMap(({ target }) => parseBlockTarget(target) ?? [])
}
