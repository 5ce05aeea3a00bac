import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { OutputEvent } from '../../protocol/output'
import { sampleRate } from '../context'
import { getMaximum } from '../primitives/math'
import { measurePeak } from '../primitives/samples'
import {
  inputChannelCount,
  inputChannels,
  outputChannelCount,
  outputChannels,
} from '../runtime/channels'
import { beginEvent, writeF32, writeI32 } from '../runtime/events'

const REPORTS_PER_SECOND: f32 = 30
/** Averages over about half a second, since a worklet's clock has only whole milliseconds. */
const LOAD_SMOOTHING: f32 = 0.07

const inputPeaks = new StaticArray<f32>(FIRST_AUXILIARY_CHANNEL)
const outputPeaks = new StaticArray<f32>(FIRST_AUXILIARY_CHANNEL)

let measuredFrames: i32 = 0
let processMilliseconds: f32 = 0
let dspLoad: f32 = 0
let hasLimited: bool = false

export function addProcessTime(milliseconds: f32): void {
  if (milliseconds > 0 && isFinite(milliseconds)) processMilliseconds += milliseconds
}

export function updateMeters(frameCount: i32, isLimiting: bool): void {
  updatePeaks(inputPeaks, inputChannels, inputChannelCount, frameCount)
  updatePeaks(outputPeaks, outputChannels, outputChannelCount, frameCount)
  hasLimited = hasLimited || isLimiting
  measuredFrames += frameCount
  if (f32(measuredFrames) * REPORTS_PER_SECOND >= sampleRate) reportMeters()
}

function updatePeaks(
  peaks: StaticArray<f32>,
  channels: StaticArray<StaticArray<f32>>,
  channelCount: i32,
  frameCount: i32
): void {
  for (let channel = 0; channel < channelCount; channel++) {
    peaks[channel] = getMaximum(peaks[channel], measurePeak(channels[channel], frameCount))
  }
}

function reportMeters(): void {
  const audioMilliseconds = (f32(measuredFrames) * 1000) / sampleRate
  dspLoad += (processMilliseconds / audioMilliseconds - dspLoad) * LOAD_SMOOTHING
  beginEvent(OutputEvent.Meters, (4 + inputChannelCount + outputChannelCount) * 4)
  writeF32(dspLoad)
  writeI32(i32(hasLimited))
  writeI32(inputChannelCount)
  writeI32(outputChannelCount)
  for (let channel = 0; channel < inputChannelCount; channel++) writeF32(inputPeaks[channel])
  for (let channel = 0; channel < outputChannelCount; channel++) writeF32(outputPeaks[channel])
  inputPeaks.fill(0)
  outputPeaks.fill(0)
  measuredFrames = 0
  processMilliseconds = 0
  hasLimited = false
}
