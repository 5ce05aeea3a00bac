import { findParameter, type ParameterValues } from '../catalog/catalog'
import { VOICING_PARAMETER_ID } from '../catalog/definition'
import { constrainValue } from '../catalog/parameter-values'
import type { BlockOverride, FileReference, Preset, Scene } from '../model/preset'
import {
  getActiveScene,
  getBlock,
  isParameterPerScene,
  resolveBlockState,
} from '../model/preset-queries'
import { editPreset } from './edit-preset'

/** A per-scene parameter changes in the active scene; any other changes in all scenes. */
export function setParameters(preset: Preset, blockId: string, values: ParameterValues): Preset {
  return editPreset(preset, (draft) => {
    const block = getBlock(draft, blockId)
    for (const [parameterId, value] of Object.entries(values)) {
      const parameter = findParameter(block.type, parameterId)
      if (!parameter) throw new Error(`Block type ${block.type} has no parameterId ${parameterId}`)
      const owner = isParameterPerScene(preset, blockId, parameterId)
        ? ensureOverride(getActiveScene(draft), blockId)
        : block
      owner.params[parameterId] = constrainValue(parameter, value)
    }
  })
}

/** Bypass belongs to the active scene as soon as the preset has more than one. */
export function setBypassed(preset: Preset, blockId: string, bypassed: boolean): Preset {
  return editPreset(preset, (draft) => {
    const block = getBlock(draft, blockId)
    const scene = getActiveScene(draft)
    if (draft.scenes.length === 1) block.bypassed = bypassed
    if (block.bypassed === bypassed) delete scene.overrides[blockId]?.bypassed
    else ensureOverride(scene, blockId).bypassed = bypassed
  })
}

/** Gives each scene its own value of a parameter, or shares the active scene's value again. */
export function setParameterPerScene(
  preset: Preset,
  blockId: string,
  parameterId: string,
  isPerScene: boolean
): Preset {
  const block = getBlock(preset, blockId)
  const readValue = (scene: Scene) => resolveBlockState(block, scene).params[parameterId]
  return editPreset(preset, (draft) => {
    if (!isPerScene)
      getBlock(draft, blockId).params[parameterId] = readValue(getActiveScene(preset))
    for (const scene of draft.scenes) {
      const { params } = ensureOverride(scene, blockId)
      if (isPerScene) params[parameterId] = readValue(scene)
      else Reflect.deleteProperty(params, parameterId)
    }
  })
}

export function setBlockFile(preset: Preset, blockId: string, file: FileReference): Preset {
  const withFileVoicing = setParameters(preset, blockId, { [VOICING_PARAMETER_ID]: 0 })
  return editPreset(withFileVoicing, (draft) => (getBlock(draft, blockId).file = file))
}

function ensureOverride(scene: Scene, blockId: string): BlockOverride {
  scene.overrides[blockId] ??= { params: {} }
  return scene.overrides[blockId]
}
