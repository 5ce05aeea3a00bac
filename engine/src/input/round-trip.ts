import { computeMedian } from '@tonekiln/rig/statistics'
import { UserError } from '@tonekiln/rig/user-error'
import { InputCommand, InputEvent } from '../../protocol/input'
import type { EngineConnection } from '../client/connection'
import { encodeCommand } from '../packets'

interface ProbeResult {
  frameCount: number
  similarity: number
}

const PROBE_COUNT = 5
const MIN_MATCH_COUNT = 3
/** A cable scores near 1. Noise and played notes stay under 0.25. */
const MIN_SIMILARITY = 0.4

/** Resolves with the median delay, in frames, from outputs 1 and 2 back to `inputChannel`. */
export async function measureRoundTripFrames(connection: EngineConnection, inputChannel: number) {
  const delays: number[] = []
  for (let index = 0; index < PROBE_COUNT; index++) {
    const { frameCount, similarity } = await runProbe(connection, inputChannel)
    if (similarity >= MIN_SIMILARITY) delays.push(frameCount)
  }
  if (delays.length < MIN_MATCH_COUNT) {
    throw new UserError(
      `The test signal didn't come back. Connect output 1 to input ${inputChannel + 1}, turn both up and try again.`
    )
  }
  return computeMedian(delays)
}

function runProbe(connection: EngineConnection, inputChannel: number): Promise<ProbeResult> {
  return new Promise((resolve) => {
    const unsubscribe = connection.subscribe(InputEvent.RoundTripMeasured, (reader) => {
      unsubscribe()
      resolve({ frameCount: reader.readI32(), similarity: reader.readF32() })
    })
    connection.send([encodeCommand(InputCommand.MeasureRoundTrip, inputChannel)])
  })
}
