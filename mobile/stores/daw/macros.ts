import { assignMacro, NO_MACRO_TARGETS, releaseMacro } from '@tonekiln/engine/daw/macros'
import { create } from 'zustand'
import { getOpenPreset } from '../chain-actions'

export const useMacroStore = create(() => ({ macroTargets: NO_MACRO_TARGETS }))

/** Returns the number under which the DAW lists the macro. */
export function automateControl(target: string): number {
  const macroTargets = assignMacro(useMacroStore.getState().macroTargets, getOpenPreset(), target)
  useMacroStore.setState({ macroTargets })
  return macroTargets.indexOf(target) + 1
}

export function stopAutomatingControl(target: string): void {
  useMacroStore.setState(({ macroTargets }) => ({
    macroTargets: releaseMacro(macroTargets, target),
  }))
}
