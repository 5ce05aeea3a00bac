import { clamp } from '@tonekiln/rig/numbers'
import type { Size } from '@/lib/use-layout'

/** In seconds, unless its use says otherwise. */
export interface TimeRange {
  start: number
  end: number
}

export const BAR_WIDTH = 2
export const MIN_VIEW_SECONDS = 1

const BAR_PITCH = 3
/** Quieter audio is not magnified further, so that noise does not look like music. */
const MIN_FULL_SCALE = 0.05

export function findFullScale(peaks: ArrayLike<number>): number {
  return Math.max(findPeak(peaks, 0, peaks.length), MIN_FULL_SCALE)
}

/** Vertical strokes for the part of `peaks` that `range` gives in fractions of the whole. */
export function createBarsPath(
  peaks: ArrayLike<number>,
  { width, height }: Size,
  fullScale: number,
  range: TimeRange = { start: 0, end: 1 }
): string {
  const barCount = Math.floor(width / BAR_PITCH)
  const getIndex = (bar: number) =>
    Math.floor((range.start + ((range.end - range.start) * bar) / barCount) * peaks.length)
  let path = 'M0 0'
  for (let bar = 0; bar < barCount && getIndex(bar) < peaks.length; bar++) {
    const peak = findPeak(peaks, getIndex(bar), Math.max(getIndex(bar + 1), getIndex(bar) + 1))
    const length = Math.max(1, Math.round((peak / fullScale) * height * 0.86))
    path += `M${bar * BAR_PITCH + BAR_WIDTH / 2} ${(height - length) / 2}v${length}`
  }
  return path
}

/** The position of `seconds` in `view`: 0 at its start and 1 at its end. */
export function getViewFraction({ start, end }: TimeRange, seconds: number): number {
  return (seconds - start) / (end - start)
}

export function getViewSeconds({ start, end }: TimeRange, fraction: number): number {
  return start + (end - start) * fraction
}

/** Magnifies by `factor`, and keeps `anchorSeconds` where it is on the screen. */
export function zoomView(
  view: TimeRange,
  factor: number,
  anchorSeconds: number,
  duration: number
): TimeRange {
  const span = clamp((view.end - view.start) / factor, MIN_VIEW_SECONDS, duration)
  return moveView(
    { start: 0, end: span },
    anchorSeconds - getViewFraction(view, anchorSeconds) * span,
    duration
  )
}

export function moveView(view: TimeRange, startSeconds: number, duration: number): TimeRange {
  const span = view.end - view.start
  const start = clamp(startSeconds, 0, duration - span)
  return { start, end: start + span }
}

function findPeak(peaks: ArrayLike<number>, startIndex: number, endIndex: number): number {
  let peak = 0
  for (let index = startIndex; index < endIndex; index++)
    if (peaks[index] > peak) peak = peaks[index]
  return peak
}
