import Spline from 'lucide-react-native/icons/spline'
import { isDawEditor } from '@/lib/is-daw-editor'
import { automateControl, stopAutomatingControl, useMacroStore } from '@/stores/daw/macros'
import type { MenuItem } from '@/stores/dialogs'
import { showToast } from '@/stores/toasts'

/** Empty outside a DAW. */
export function listAutomationItems(target: string, name: string): MenuItem[] {
  if (!isDawEditor()) return []
  const macroIndex = useMacroStore.getState().macroTargets.indexOf(target)
  return [
    macroIndex < 0
      ? createAutomateItem(target, name)
      : createStopItem(target, name, macroIndex + 1),
  ]
}

function createAutomateItem(target: string, name: string): MenuItem {
  return {
    label: `Automate ${name}`,
    icon: Spline,
    onSelect: () => showToast(`Your DAW shows ${name} as Macro ${automateControl(target)}.`),
  }
}

function createStopItem(target: string, name: string, macroNumber: number): MenuItem {
  return {
    label: `Stop automating ${name}`,
    description: `Frees Macro ${macroNumber}.`,
    icon: Spline,
    onSelect: () => stopAutomatingControl(target),
  }
}
