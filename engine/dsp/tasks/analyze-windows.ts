import { WINDOW_FRAMES, WINDOW_HOP_FRAMES, WindowField } from '../../protocol/analysis'
import { createFloatOutput, readSignal } from '../analysis/task-signals'
import { WindowAnalyzer } from '../analysis/window-analyzer'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** Takes a signal. Returns `WindowField.Count` f32 values for each of its whole windows. */
export function runTask(input: PayloadReader): TaskOutput | null {
  const samples = readSignal(input)
  if (!samples || samples.length < WINDOW_FRAMES) return null
  const windowCount = (samples.length - WINDOW_FRAMES) / WINDOW_HOP_FRAMES + 1
  const analyzer = new WindowAnalyzer(samples)
  const rows = new StaticArray<f32>(windowCount * WindowField.Count)
  for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
    analyzer.analyzeWindow(windowIndex * WINDOW_HOP_FRAMES)
    for (let field = 0; field < WindowField.Count; field++) {
      rows[windowIndex * WindowField.Count + field] = analyzer.fields[field]
    }
  }
  return createFloatOutput(rows)
}
