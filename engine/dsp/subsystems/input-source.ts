import { InputCommand, InputSource } from '../../protocol/input'
import { FIRST_AUXILIARY_CHANNEL, MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { FileLoop } from '../input/file-loop'
import { RiffPlayer } from '../input/riff-player'
import { createBassRiff, createGuitarRiff } from '../input/riffs'
import { Ramp } from '../primitives/ramp'
import { clearSamples, multiplySamples } from '../primitives/samples'
import { inputChannelCount, inputChannels } from '../runtime/channels'
import { PayloadReader } from '../runtime/payload-reader'
import { isStreamStart } from '../runtime/stream-clock'
import { Subsystem } from '../runtime/subsystem'

/** Replaces one input channel with a built-in source. A change fades out, switches and fades in. */
class InputSourceSubsystem extends Subsystem {
  private source: InputSource = InputSource.Device
  private channel: i32 = 0
  private requestedSource: InputSource = InputSource.Device
  private requestedChannel: i32 = 0
  private gain: Ramp = new Ramp(1)
  private gains: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)
  private guitarRiff: RiffPlayer = createGuitarRiff()
  private bassRiff: RiffPlayer = createBassRiff()
  private fileLoop: FileLoop = new FileLoop()

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === InputCommand.SetSource) this.requestSource(payload)
    else if (code === InputCommand.OpenFile) this.fileLoop.openFile(payload)
    else if (code === InputCommand.WriteFilePage) this.fileLoop.audio.writePage(payload)
    else return false
    return true
  }

  writeInput(frameCount: i32): void {
    if (isStreamStart || this.gain.value === 0) this.switchSource()
    const samples = inputChannels[this.channel]
    if (this.source === InputSource.GuitarRiff) this.guitarRiff.render(samples, frameCount)
    else if (this.source === InputSource.BassRiff) this.bassRiff.render(samples, frameCount)
    else if (this.source === InputSource.File) this.fileLoop.render(samples, frameCount)
    if (!this.gain.isMoving()) return
    this.gain.fillBuffer(this.gains, frameCount)
    multiplySamples(samples, this.gains, frameCount)
  }

  private requestSource(payload: PayloadReader): void {
    const source = payload.readI32InRange(InputSource.Device, InputSource.File)
    const channel = payload.readIndex(FIRST_AUXILIARY_CHANNEL)
    if (!payload.isValid) return
    this.requestedSource = source
    // The device needs no channel, and fading one would dip a path that plays it.
    this.requestedChannel = source === InputSource.Device ? this.channel : channel
    const isUnchanged = source === this.source && this.requestedChannel === this.channel
    this.gain.setTarget(isUnchanged ? 1 : 0)
  }

  private switchSource(): void {
    if (this.channel >= inputChannelCount)
      clearSamples(inputChannels[this.channel], MAX_CHUNK_FRAMES)
    this.source = this.requestedSource
    this.channel = this.requestedChannel
    this.guitarRiff.reset()
    this.bassRiff.reset()
    this.gain.setTarget(1)
    if (isStreamStart) this.gain.jumpToTarget()
  }
}

export function createSubsystem(): Subsystem {
  return new InputSourceSubsystem()
}
