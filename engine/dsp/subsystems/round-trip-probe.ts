import { InputCommand, InputEvent } from '../../protocol/input'
import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { sampleRate } from '../context'
import { loadLanes } from '../primitives/lane-math'
import { sumLanes } from '../primitives/lanes'
import { approximateSine } from '../primitives/math'
import { clearSamples, copySamples } from '../primitives/samples'
import { inputChannels, outputChannelCount, outputChannels } from '../runtime/channels'
import { beginEvent, writeF32, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { Subsystem } from '../runtime/subsystem'

const CHIRP_FRAMES = 512
/** -18 dBFS */
const CHIRP_AMPLITUDE: f32 = 0.125
/** In cycles per frame: 9.6 kHz at a rate of 48 kHz. */
const CHIRP_END_FREQUENCY: f32 = 0.2
const LISTEN_SECONDS: f32 = 0.6
const IDLE = -1

/** Times a chirp's way from the outputs back to an input, with a matched filter. */
class RoundTripProbe extends Subsystem {
  private chirp: StaticArray<f32> = createChirp()
  /** Holds every sample twice, so that the last `CHIRP_FRAMES` are always contiguous. */
  private history: StaticArray<f32> = new StaticArray<f32>(2 * CHIRP_FRAMES)
  private inputChannel: i32 = 0
  private elapsedFrames: i32 = IDLE
  private bestCorrelation: f32 = 0
  private bestEnergy: f32 = 0
  private bestDelayFrames: i32 = 0

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code !== InputCommand.MeasureRoundTrip) return false
    const inputChannel = payload.readIndex(FIRST_AUXILIARY_CHANNEL)
    if (!payload.isValid) return true
    this.inputChannel = inputChannel
    this.elapsedFrames = 0
    this.bestCorrelation = 0
    return true
  }

  readInput(frameCount: i32): void {
    if (this.elapsedFrames === IDLE) return
    const input = inputChannels[this.inputChannel]
    for (let frame = 0; frame < frameCount; frame++) {
      const position = this.elapsedFrames + frame
      this.history[position % CHIRP_FRAMES] = input[frame]
      this.history[(position % CHIRP_FRAMES) + CHIRP_FRAMES] = input[frame]
      if (position + 1 >= CHIRP_FRAMES) this.compareWindow(position + 1 - CHIRP_FRAMES)
    }
  }

  /** Silences the rig meanwhile, because it would feed back through the loop. */
  writeOutput(frameCount: i32): void {
    if (this.elapsedFrames === IDLE) return
    for (let channel = 0; channel < outputChannelCount; channel++) {
      clearSamples(outputChannels[channel], frameCount)
    }
    const output = outputChannels[0]
    for (let frame = 0; frame < min(frameCount, CHIRP_FRAMES - this.elapsedFrames); frame++) {
      output[frame] = this.chirp[this.elapsedFrames + frame]
    }
    if (outputChannelCount > 1) copySamples(outputChannels[1], output, frameCount)
    this.elapsedFrames += frameCount
    if (f32(this.elapsedFrames) >= sampleRate * LISTEN_SECONDS) this.reportResult()
  }

  private compareWindow(delayFrames: i32): void {
    const start = delayFrames % CHIRP_FRAMES
    // Some interfaces invert the polarity.
    const correlation = Mathf.abs(sumProducts(this.history, start, this.chirp, 0))
    if (correlation <= this.bestCorrelation) return
    this.bestCorrelation = correlation
    this.bestEnergy = sumProducts(this.history, start, this.history, start)
    this.bestDelayFrames = delayFrames
  }

  private reportResult(): void {
    const norm = Mathf.sqrt(this.bestEnergy * sumProducts(this.chirp, 0, this.chirp, 0))
    beginEvent(InputEvent.RoundTripMeasured, 8)
    writeI32(this.bestDelayFrames)
    writeF32(norm > 0 ? this.bestCorrelation / norm : 0)
    this.elapsedFrames = IDLE
  }
}

export function createSubsystem(): Subsystem {
  return new RoundTripProbe()
}

function createChirp(): StaticArray<f32> {
  const chirp = new StaticArray<f32>(CHIRP_FRAMES)
  for (let frame = 0; frame < CHIRP_FRAMES; frame++) {
    const progress = f32(frame) / f32(CHIRP_FRAMES)
    const phase = CHIRP_END_FREQUENCY * progress * f32(frame) * 0.5
    chirp[frame] = CHIRP_AMPLITUDE * approximateSine(progress * 0.5) * approximateSine(phase)
  }
  return chirp
}

function sumProducts(
  first: StaticArray<f32>,
  firstStart: i32,
  second: StaticArray<f32>,
  secondStart: i32
): f32 {
  let sum = f32x4.splat(0)
  for (let frame = 0; frame < CHIRP_FRAMES; frame += 4) {
    const firstLanes = loadLanes(first, firstStart + frame)
    sum = f32x4.add(sum, f32x4.mul(firstLanes, loadLanes(second, secondStart + frame)))
  }
  return sumLanes(sum)
}
