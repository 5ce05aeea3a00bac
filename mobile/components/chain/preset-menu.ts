import { defineGain } from '@tonekiln/rig/catalog/definition'
import { editPreset } from '@tonekiln/rig/edits/edit-preset'
import { MAX_TRIM_DB } from '@tonekiln/rig/limits'
import { createUniqueName } from '@tonekiln/rig/presets/preset-names'
import { PRO_FEATURES } from '@tonekiln/rig/pro'
import { router } from 'expo-router'
import CopyPlus from 'lucide-react-native/icons/copy-plus'
import Gauge from 'lucide-react-native/icons/gauge'
import ListRestart from 'lucide-react-native/icons/list-restart'
import Pencil from 'lucide-react-native/icons/pencil'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { promptPresetRename } from '@/components/presets/preset-actions'
import { PRO_FEATURE_DETAILS } from '@/components/pro/pro-features'
import { promptForParameterValue } from '@/components/ui/parameter-prompt'
import { formatCount } from '@/lib/format-count'
import { formatValue } from '@/lib/format-value'
import { isDawEditor } from '@/lib/is-daw-editor'
import { getOpenPreset } from '@/stores/chain-actions'
import { promptForName, showActionMenu, type MenuItem } from '@/stores/dialogs'
import { applyEdit, revertPreset, savePresetAs, undoEdit, useEditorStore } from '@/stores/editor'
import { getBankContents } from '@/stores/preset-queries'

const PRESET_LEVEL = defineGain('trimDb', 'Preset level', -MAX_TRIM_DB, MAX_TRIM_DB)
const TONE_TOOLS = [
  { feature: 'toneEdit', route: '/tone-edit' },
  { feature: 'toneMatch', route: '/tone-match' },
] as const

export function listPresetMenuItems(): MenuItem[] {
  const { preset, isDirty, undoStack } = useEditorStore.getState()
  // They record and audition through the app's own engine, which a DAW editor lacks.
  const toneTools = isDawEditor() ? [] : TONE_TOOLS
  return [
    ...toneTools.map(({ feature, route }) => ({
      label: PRO_FEATURES[feature],
      description: PRO_FEATURE_DETAILS[feature].summary,
      icon: PRO_FEATURE_DETAILS[feature].icon,
      onSelect: () => router.navigate(route),
    })),
    { label: 'Save as…', icon: CopyPlus, onSelect: promptSaveAs },
    { label: 'Rename…', icon: Pencil, onSelect: () => promptPresetRename(preset) },
    {
      label: 'Preset level…',
      description: formatValue('decibels', preset.trimDb),
      icon: Gauge,
      onSelect: promptPresetLevel,
    },
    {
      label: 'Undo history…',
      icon: ListRestart,
      disabled: undoStack.length === 0,
      onSelect: showUndoHistory,
    },
    { label: 'Revert to saved', icon: RotateCcw, disabled: !isDirty, onSelect: revertPreset },
  ]
}

export async function promptSaveAs(): Promise<void> {
  const preset = getOpenPreset()
  const name = await promptForName({
    title: 'Save as a new preset',
    initialValue: createUniqueName(preset.name, getBankContents(preset.bankId).presets),
  })
  if (name) await savePresetAs(name)
}

async function promptPresetLevel(): Promise<void> {
  const trimDb = await promptForParameterValue(PRESET_LEVEL, getOpenPreset().trimDb)
  if (trimDb === undefined) return
  applyEdit(PRESET_LEVEL.label, (preset) => editPreset(preset, (draft) => (draft.trimDb = trimDb)))
}

function showUndoHistory(): void {
  const newestFirst = [...useEditorStore.getState().undoStack].reverse()
  const items = newestFirst.map(({ label }, index) => ({
    label: `Undo ${label}`,
    description: index > 0 ? `And ${formatCount(index, 'later step')}` : undefined,
    onSelect: () => undoSteps(index + 1),
  }))
  showActionMenu({ title: 'Undo history', items })
}

function undoSteps(stepCount: number): void {
  for (let step = 0; step < stepCount; step++) undoEdit()
}
