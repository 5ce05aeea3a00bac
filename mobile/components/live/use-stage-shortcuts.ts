import type { KeyBindings } from '@/lib/key-bindings'
import { runAction } from '@/lib/run-action'
import { useKeyboardShortcuts } from '@/lib/use-keyboard-shortcuts'
import { pressTile, turnPage } from '@/stores/live'
import { tapTempo } from '@/stores/practice/engine-status'
import { setTunerOpen, useIsTunerOpen } from '@/stores/tuner'

const TILE_KEYS = [...'123456789']
/** What page-turner pedals send in their usual modes. */
const NEXT_KEYS = ['arrowright', 'arrowdown', 'pagedown']
const PREVIOUS_KEYS = ['arrowleft', 'arrowup', 'pageup']

const SHORTCUTS: KeyBindings = Object.fromEntries([
  ...TILE_KEYS.map((key, index) => bindKey(key, () => pressTile(index))),
  ...NEXT_KEYS.map((key) => bindKey(key, () => turnPage(1))),
  ...PREVIOUS_KEYS.map((key) => bindKey(key, () => turnPage(-1))),
  bindKey('t', tapTempo),
  bindKey('u', () => setTunerOpen(!useIsTunerOpen.getState())),
  bindKey('escape', () => setTunerOpen(false)),
])

export function useStageShortcuts(): void {
  useKeyboardShortcuts(SHORTCUTS)
}

/** A foot that rests on a pedal must not run through the set. */
function bindKey(key: string, action: () => unknown): [string, KeyBindings[string]] {
  return [key, ({ isRepeat }) => (isRepeat ? undefined : runAction(action))]
}
