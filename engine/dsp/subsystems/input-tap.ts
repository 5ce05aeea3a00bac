import { InputTapCommand, InputTapEvent } from '../../protocol/input-tap'
import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { inputChannels } from '../runtime/channels'
import { beginEvent, writeBytes } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { Subsystem } from '../runtime/subsystem'

const EVENT_FRAMES = 4096
const EVENT_BYTES = EVENT_FRAMES * 4

/** Sends the dry signal of one input channel to the client. */
class InputTap extends Subsystem {
  private samples: StaticArray<f32> = new StaticArray<f32>(EVENT_FRAMES)
  private sampleCount: i32 = 0
  private inputChannel: i32 = 0
  private isEnabled: bool = false

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code !== InputTapCommand.Configure) return false
    const isEnabled = payload.readBool()
    const inputChannel = payload.readIndex(FIRST_AUXILIARY_CHANNEL)
    if (!payload.isValid) return true
    this.isEnabled = isEnabled
    this.inputChannel = inputChannel
    if (!isEnabled) this.sampleCount = 0
    return true
  }

  readInput(frameCount: i32): void {
    if (!this.isEnabled) return
    const input = inputChannels[this.inputChannel]
    for (let frame = 0; frame < frameCount; frame++) {
      this.samples[this.sampleCount++] = input[frame]
      if (this.sampleCount < EVENT_FRAMES) continue
      beginEvent(InputTapEvent.Samples, EVENT_BYTES)
      writeBytes(changetype<usize>(this.samples), EVENT_BYTES)
      this.sampleCount = 0
    }
  }
}

export function createSubsystem(): Subsystem {
  return new InputTap()
}
