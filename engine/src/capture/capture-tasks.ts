import { runTask } from '../tasks'
import type { CreateOfflineTransport } from '../transport'
import { compileCapture, type CompiledCapture } from './program/compile-capture'
import type { Capture } from './read-capture'
import { createRefusal } from './refusal'

export const FULL_SIZE = 1

const MIN_LOUDNESS_DB = -120
const MAX_LOUDNESS_DB = 120

/** The K-weighted RMS level, in dBFS, of the capture's response to the reference signal. */
export async function measureLoudness(
  capture: Capture,
  size: number,
  createTransport: CreateOfflineTransport
): Promise<number> {
  const result = await runCaptureTask(
    'measure-capture-loudness',
    compileCapture(capture, size),
    createTransport
  )
  const loudnessDb = new DataView(result.buffer, result.byteOffset).getFloat64(0, true)
  if (loudnessDb < MIN_LOUDNESS_DB) throw createRefusal('It makes no sound.')
  if (Number.isNaN(loudnessDb) || loudnessDb > MAX_LOUDNESS_DB) {
    throw createRefusal('Its output overflows, so its weights are probably damaged.')
  }
  return loudnessDb
}

/** Returns the program with the state that it reaches on silence as its initial state. */
export async function settleProgram(
  compiled: CompiledCapture,
  createTransport: CreateOfflineTransport
): Promise<Uint8Array> {
  if (!compiled.isRecurrent) return compiled.program
  return runCaptureTask('settle-capture', compiled, createTransport)
}

export async function runCaptureTask(
  name: 'measure-capture-loudness' | 'settle-capture',
  { program, sampleRate }: Pick<CompiledCapture, 'program' | 'sampleRate'>,
  createTransport: CreateOfflineTransport
): Promise<Uint8Array> {
  const transport = await createTransport(sampleRate)
  try {
    return await runTask(transport, name, program)
  } finally {
    transport.dispose()
  }
}
