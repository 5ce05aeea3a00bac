import { copyScene, removeScene, renameScene } from '@tonekiln/rig/edits/scene-edits'
import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { getOpenPreset } from '@/stores/chain-actions'
import { promptForName, showActionMenu, type MenuItem } from '@/stores/dialogs'
import { applyEdit } from '@/stores/editor'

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

function showCopyDestinations(sourceIndex: number): void {
  const { scenes } = getOpenPreset()
  const items = scenes.map(({ name }, index) => ({
    label: `${index + 1} · ${name}`,
    disabled: index + 1 === sourceIndex,
    onSelect: () => applyEdit('Copy scene', (preset) => copyScene(preset, sourceIndex, index + 1)),
  }))
  showActionMenu({ title: `Copy "${scenes[sourceIndex - 1].name}" over`, items })
}
