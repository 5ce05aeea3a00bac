import type { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { runAction } from '@/lib/run-action'
import { performAction } from '@/stores/practice/engine-status'

export function runPracticeAction(action: PracticeAction, trackIndex?: number): void {
  void runAction(() => performAction(action, trackIndex))
}
