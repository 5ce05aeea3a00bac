import { clamp, convertDecibelsToGain } from '@tonekiln/rig/numbers'
import type { CreateOfflineTransport } from '../transport'
import { FULL_SIZE, measureLoudness, settleProgram } from './capture-tasks'
import { compileCapture } from './program/compile-capture'
import { readCapture } from './read-capture'

export interface CaptureOptions {
  /** From 0, the smallest that the file offers, to 1. */
  size: number
  /** From `inspectCapture`. Without it, the capture is raw: it plays at its own level. */
  loudnessDb?: number
}

export const TARGET_LOUDNESS_DB = -18

/** A capture that is almost silent on the reference signal may not be so on another. */
const MAX_LEVELLING_GAIN_DB = 30

/** Turns a .nam file into the resource that the engine plays, at any device rate. */
export async function prepareCapture(
  bytes: Uint8Array,
  options: CaptureOptions,
  createTransport: CreateOfflineTransport
): Promise<Uint8Array> {
  const capture = readCapture(bytes)
  const size = capture.model.isSlimmable ? clamp(options.size, 0, FULL_SIZE) : FULL_SIZE
  let outputGain: number | undefined
  if (options.loudnessDb !== undefined) {
    // A smaller size is another network, with its own loudness.
    const loudnessDb =
      size === FULL_SIZE
        ? options.loudnessDb
        : await measureLoudness(capture, size, createTransport)
    outputGain = convertDecibelsToGain(
      Math.min(TARGET_LOUDNESS_DB - loudnessDb, MAX_LEVELLING_GAIN_DB)
    )
  }
  return settleProgram(compileCapture(capture, size, outputGain), createTransport)
}
