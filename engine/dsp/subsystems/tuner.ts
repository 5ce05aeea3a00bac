import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { MuteReason } from '../../protocol/output'
import { TunerCommand, TunerEvent } from '../../protocol/tuner'
import { setMuted } from '../output/output-stage'
import { inputChannels } from '../runtime/channels'
import { beginEvent, writeF32, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { Continuity } from '../runtime/stream-clock'
import { Subsystem } from '../runtime/subsystem'
import { PitchDetector } from '../tuner/pitch-detector'

export let isTunerOpen: bool = false

let mutesOutput: bool = true

/** Does nothing while the tuner is closed. */
class TunerSubsystem extends Subsystem {
  private detector: PitchDetector = new PitchDetector()
  private continuity: Continuity = new Continuity()
  private channel: i32 = 0

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === TunerCommand.Configure) this.configure(payload)
    else if (code === TunerCommand.SetOpen) readOpenState(payload)
    else return false
    return true
  }

  readInput(frameCount: i32): void {
    if (!isTunerOpen) return
    if (this.continuity.recordRun(frameCount)) this.detector.reset()
    if (!this.detector.process(inputChannels[this.channel], frameCount)) return
    beginEvent(TunerEvent.PitchMeasured, 4)
    writeF32(this.detector.hertz)
  }

  private configure(payload: PayloadReader): void {
    const channel = payload.readIndex(FIRST_AUXILIARY_CHANNEL)
    const isMuting = payload.readBool()
    if (!payload.isValid) return
    this.channel = channel
    mutesOutput = isMuting
    setOpen(isTunerOpen)
  }
}

export function createSubsystem(): Subsystem {
  return new TunerSubsystem()
}

/** Opens or closes the tuner from inside the engine, and tells the client. */
export function switchTuner(isOpen: bool): void {
  if (isOpen === isTunerOpen) return
  setOpen(isOpen)
  beginEvent(TunerEvent.OpenChanged, 4)
  writeI32(i32(isOpen))
}

function readOpenState(payload: PayloadReader): void {
  const isOpen = payload.readBool()
  if (payload.isValid) setOpen(isOpen)
}

function setOpen(isOpen: bool): void {
  isTunerOpen = isOpen
  setMuted(MuteReason.Tuner, isOpen && mutesOutput)
}
