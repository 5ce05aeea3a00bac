import { MAX_PREVIEW_GAIN, PreviewCommand } from '../../protocol/preview'
import { PreviewReader } from '../analysis/preview-reader'
import { StereoBuffer, isSettledAt } from '../graph/stereo-buffer'
import { convertMillisecondsToWholeFrames, interpolateLinear } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { outputChannels } from '../runtime/channels'
import { PayloadReader } from '../runtime/payload-reader'
import { Subsystem } from '../runtime/subsystem'

/** Keeps the rig muted while the client repeats a range or changes the audio. */
const SOLO_HOLD_MILLISECONDS: f32 = 300

/**
 * Plays a recording on outputs 1 and 2. It does not loop, so a preview ends by itself if its client
 * goes away, as a plug-in's editor can.
 */
class PreviewSubsystem extends Subsystem {
  private reader: PreviewReader = new PreviewReader()
  private chunk: StereoBuffer = new StereoBuffer()
  private output: StereoBuffer = new StereoBuffer(outputChannels[0], outputChannels[1])
  private gain: f32 = 0
  private isSolo: bool = false
  private rigGain: Ramp = new Ramp(1)
  private remainingHoldFrames: i32 = 0
  private wasSounding: bool = false
  /** After a start, stop or jump, moves the output from `heldFrame` to the audio. */
  private crossfade: Ramp = new Ramp(1)
  private heldFrame: StaticArray<f32> = new StaticArray<f32>(2)
  private lastFrame: StaticArray<f32> = new StaticArray<f32>(2)

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === PreviewCommand.Open) this.reader.openStream(payload)
    else if (code === PreviewCommand.WritePage) this.reader.audio.writePage(payload)
    else if (code === PreviewCommand.Play) this.playRange(payload)
    else return false
    return true
  }

  mixOutput(frameCount: i32): void {
    const isSounding = this.reader.readChunk(this.chunk, frameCount)
    this.remainingHoldFrames = isSounding
      ? convertMillisecondsToWholeFrames(SOLO_HOLD_MILLISECONDS)
      : max(0, this.remainingHoldFrames - frameCount)
    const isActive = this.remainingHoldFrames > 0
    if (!isActive && isSettledAt(this.rigGain, 1)) return

    if (isSounding !== this.wasSounding) this.startCrossfade()
    this.wasSounding = isSounding
    if (!isSounding) this.chunk.clear(frameCount)
    this.applyGainAndCrossfade(frameCount)
    this.rigGain.setTarget(isActive && this.isSolo ? 0 : 1)
    this.output.applyRamp(this.rigGain, frameCount)
    this.output.addBuffer(this.chunk, frameCount)
  }

  private playRange(payload: PayloadReader): void {
    const frameCount = this.reader.audio.frameCount
    const startFrame = payload.readI32InRange(0, frameCount)
    const endFrame = payload.readI32InRange(startFrame, frameCount)
    const gain = payload.readF32InRange(0, f32(MAX_PREVIEW_GAIN))
    const isSolo = payload.readBool()
    if (!payload.isValid) return
    this.reader.setRange(startFrame, endFrame)
    this.gain = gain
    this.isSolo = isSolo
    this.startCrossfade()
  }

  private startCrossfade(): void {
    this.heldFrame[0] = this.lastFrame[0]
    this.heldFrame[1] = this.lastFrame[1]
    this.crossfade.jumpToValue(0)
    this.crossfade.setTarget(1)
  }

  private applyGainAndCrossfade(frameCount: i32): void {
    const left = this.chunk.left
    const right = this.chunk.right
    for (let frame = 0; frame < frameCount; frame++) {
      const fraction = this.crossfade.getNextValue()
      left[frame] = interpolateLinear(this.heldFrame[0], left[frame] * this.gain, fraction)
      right[frame] = interpolateLinear(this.heldFrame[1], right[frame] * this.gain, fraction)
    }
    this.lastFrame[0] = left[frameCount - 1]
    this.lastFrame[1] = right[frameCount - 1]
  }
}

export function createSubsystem(): Subsystem {
  return new PreviewSubsystem()
}
