import { copyScene, removeScene, renameScene } from '@tonekiln/rig/edits/scene-edits'
import Copy from 'lucide-react-native/icons/copy'
import Flag from 'lucide-react-native/icons/flag'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { getOpenPreset } from '@/stores/chain-actions'
import { promptForName, showActionMenu, type MenuItem } from '@/stores/dialogs'
import { applyEdit, savePreset } from '@/stores/editor'
import { showToast } from '@/stores/toasts'

export function listSceneMenuItems(): MenuItem[] {
  const { activeScene, scenes } = getOpenPreset()
  const isOnlyScene = scenes.length === 1
  return [
    { label: 'Rename scene…', icon: Pencil, onSelect: () => promptSceneName(activeScene) },
    {
      label: 'Copy scene to…',
      icon: Copy,
      disabled: isOnlyScene,
      onSelect: () => showCopyDestinations(activeScene),
    },
    {
      label: 'Start on this scene',
      description: 'Saves the preset, which then opens here.',
      icon: Flag,
      disabled: isOnlyScene,
      onSelect: saveOpeningScene,
    },
    {
      label: 'Delete scene',
      icon: Trash,
      isDestructive: true,
      disabled: isOnlyScene,
      onSelect: () => applyEdit('Delete scene', (preset) => removeScene(preset, activeScene)),
    },
  ]
}

async function promptSceneName(sceneIndex: number): Promise<void> {
  const initialValue = getOpenPreset().scenes[sceneIndex - 1].name
  const name = await promptForName({ title: 'Rename scene', initialValue, confirmLabel: 'Rename' })
  if (name) applyEdit('Rename scene', (preset) => renameScene(preset, sceneIndex, name))
}

async function saveOpeningScene(): Promise<void> {
  const { activeScene } = getOpenPreset()
  await savePreset()
  showToast(`This preset now opens on scene ${activeScene}.`, { tone: 'success' })
}

function showCopyDestinations(sourceIndex: number): void {
  const { scenes } = getOpenPreset()
  const items = scenes.map(({ name }, index) => ({
    label: `${index + 1} · ${name}`,
    disabled: index + 1 === sourceIndex,
    onSelect: () => applyEdit('Copy scene', (preset) => copyScene(preset, sourceIndex, index + 1)),
  }))
  showActionMenu({ title: `Copy "${scenes[sourceIndex - 1].name}" over`, items })
}
