import { createId, parseName } from '../model/fields'
import type { Preset } from '../model/preset'
import { getActiveScene } from '../model/preset-queries'
import { UserError } from '../user-error'
import { editPreset } from './edit-preset'

// Every `sceneIndex` counts from 1, as on screen.

/** Appends a copy of the active scene and selects it. */
export function addScene(preset: Preset): Preset {
  return editPreset(preset, (draft) => {
    const name = getDefaultName(preset.scenes.length + 1)
    draft.scenes.push({ id: createId(), name, overrides: getActiveScene(preset).overrides })
    draft.activeScene = draft.scenes.length
  })
}

export function selectScene(preset: Preset, sceneIndex: number): Preset {
  return editPreset(preset, (draft) => (draft.activeScene = sceneIndex))
}

export function renameScene(preset: Preset, sceneIndex: number, name: string): Preset {
  return editPreset(preset, (draft) => (draft.scenes[sceneIndex - 1].name = parseName(name)))
}

export function copyScene(preset: Preset, sourceIndex: number, destinationIndex: number): Preset {
  return editPreset(preset, (draft) => {
    draft.scenes[destinationIndex - 1].overrides = preset.scenes[sourceIndex - 1].overrides
  })
}

/** Later scenes that still have their default names are renumbered. */
export function removeScene(preset: Preset, sceneIndex: number): Preset {
  if (preset.scenes.length === 1) throw new UserError('A preset keeps at least one scene.')
  return editPreset(preset, (draft) => {
    const [removed] = draft.scenes.splice(sceneIndex - 1, 1)
    for (const [offset, scene] of draft.scenes.slice(sceneIndex - 1).entries()) {
      const newIndex = sceneIndex + offset
      if (scene.name === getDefaultName(newIndex + 1)) scene.name = getDefaultName(newIndex)
    }
    draft.tileOrder = draft.tileOrder.filter((id) => id !== removed.id)
    if (draft.activeScene >= sceneIndex) draft.activeScene = Math.max(1, draft.activeScene - 1)
  })
}

function getDefaultName(sceneIndex: number): string {
  return `Scene ${sceneIndex}`
}
