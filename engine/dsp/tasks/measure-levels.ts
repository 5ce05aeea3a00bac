import { LEVEL_STEP_FRAMES, LevelField } from '../../protocol/analysis'
import { KWeighting } from '../analysis/k-weighting'
import { createFloatOutput, readSignal } from '../analysis/task-signals'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

const SAMPLE_WEIGHT: f32 = f32(0.5) / f32(LEVEL_STEP_FRAMES)

/** Takes a left and a right signal. Returns `LevelField.Count` f32 values for each whole step. */
export function runTask(input: PayloadReader): TaskOutput | null {
  const left = readSignal(input)
  const right = readSignal(input)
  if (!left || !right) return null
  const stepCount = min(left.length, right.length) / LEVEL_STEP_FRAMES
  const rows = new StaticArray<f32>(stepCount * LevelField.Count)
  addChannel(rows, left, right)
  addChannel(rows, right, left)
  return createFloatOutput(rows)
}

function addChannel(
  rows: StaticArray<f32>,
  samples: StaticArray<f32>,
  otherSamples: StaticArray<f32>
): void {
  const weighting = new KWeighting()
  let frame = 0
  for (let row = 0; row < rows.length; row += LevelField.Count) {
    for (const endFrame = frame + LEVEL_STEP_FRAMES; frame < endFrame; frame++) {
      const sample = samples[frame]
      const weighted = weighting.process(sample)
      const side = (sample - otherSamples[frame]) * 0.5
      if (abs(sample) > rows[row + LevelField.Peak]) rows[row + LevelField.Peak] = abs(sample)
      rows[row + LevelField.Power] += SAMPLE_WEIGHT * sample * sample
      rows[row + LevelField.KWeightedPower] += SAMPLE_WEIGHT * weighted * weighted
      rows[row + LevelField.SidePower] += SAMPLE_WEIGHT * side * side
    }
  }
}
