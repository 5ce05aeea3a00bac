import {
  LOOP_TRACK_COUNT,
  MAX_PULSES_PER_BAR,
  PracticeAction,
  PracticeCommand,
  PracticeEvent,
  SELECTED_LOOP_TRACK,
  TempoSource,
} from '../../protocol/practice'
import { isRealTime } from '../context'
import { activeRig, getRigTempo } from '../graph/graph'
import { StereoBuffer } from '../graph/stereo-buffer'
import { BackingPlayer } from '../practice/backing/backing-player'
import { midiClock, restartTransport } from '../practice/clock/midi-clock'
import { TapTempo } from '../practice/clock/tap-tempo'
import { TempoTrainer } from '../practice/clock/tempo-trainer'
import { transport } from '../practice/clock/transport'
import { DrumMachine } from '../practice/drums/drum-machine'
import { Looper, LOOPER_STATUS_BYTES } from '../practice/looper/looper'
import { Metronome } from '../practice/metronome'
import { convertMillisecondsToWholeFrames } from '../primitives/math'
import { outputChannelCount, outputChannels } from '../runtime/channels'
import { beginEvent, writeF32, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { Subsystem } from '../runtime/subsystem'

const TEMPO_WITHOUT_RIG: f64 = 120
const STATUS_MILLISECONDS: f32 = 33
const STATUS_BYTES = 32 + LOOPER_STATUS_BYTES

let instance: PracticeSubsystem | null = null

/** Metronome, drums, loops and the backing track, which play on outputs 1 and 2. */
class PracticeSubsystem extends Subsystem {
  private metronome: Metronome = new Metronome()
  private drums: DrumMachine = new DrumMachine()
  private looper: Looper = new Looper()
  private backing: BackingPlayer = new BackingPlayer()
  private trainer: TempoTrainer = new TempoTrainer()
  private tapTempo: TapTempo = new TapTempo()
  private output: StereoBuffer = new StereoBuffer(outputChannels[0], outputChannels[1])
  private isMetronomeOn: bool = false
  private tempoSource: TempoSource = TempoSource.Rig
  private reportedPulse: i32 = -1
  private framesUntilStatus: i32 = 0
  private isStatusStale: bool = false

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === PracticeCommand.PerformAction) this.readAction(payload)
    else if (code === PracticeCommand.SetMeter) readMeter(payload)
    else if (code === PracticeCommand.SetMetronome) this.metronome.configure(payload)
    else if (code === PracticeCommand.SetTrainer) this.trainer.configure(payload)
    else if (code === PracticeCommand.SetDrums) this.drums.configure(payload)
    else if (code === PracticeCommand.SetDrumPattern) this.drums.setPattern(payload)
    else if (
      !this.looper.handleCommand(code, payload) &&
      !this.backing.handleCommand(code, payload)
    )
      return false
    this.isStatusStale = true
    return true
  }

  performAction(action: PracticeAction, trackIndex: i32): void {
    this.updateTransport()
    if (action === PracticeAction.TapTempo) this.tapTempo.receiveTap()
    else if (action === PracticeAction.ToggleMetronome)
      this.setRhythm(!this.isMetronomeOn, this.drums.isOn)
    else if (action === PracticeAction.ToggleDrums)
      this.setRhythm(this.isMetronomeOn, !this.drums.isOn)
    else if (action === PracticeAction.PlayFill) this.drums.requestFill()
    else if (action === PracticeAction.StopAll) this.stopAll()
    else if (action === PracticeAction.ToggleBackingTrack) this.backing.togglePlayback()
    else if (action === PracticeAction.StopBackingTrack) this.backing.stop()
    else this.looper.performAction(action, trackIndex)
    this.isStatusStale = true
    this.framesUntilStatus = 0
  }

  readInput(frameCount: i32): void {
    this.backing.renderChunk(frameCount)
  }

  mixOutput(frameCount: i32): void {
    const output = this.output
    // Nothing else clears the channels of a device without outputs.
    if (outputChannelCount === 0) output.clear(frameCount)
    this.updateTransport()
    this.looper.process(output, frameCount)
    this.metronome.isOn =
      this.isMetronomeOn || (!this.drums.isOn && this.looper.scheduler.needsClick())
    this.metronome.mixInto(output, frameCount)
    this.drums.mixInto(output, frameCount)
    this.backing.mixInto(output)
    transport.advance(frameCount)
    this.updateStatus(frameCount)
  }

  private readAction(payload: PayloadReader): void {
    const action = payload.readI32InRange(PracticeAction.TapTempo, PracticeAction.SelectNextLoop)
    const trackIndex = payload.readI32InRange(SELECTED_LOOP_TRACK, LOOP_TRACK_COUNT - 1)
    if (payload.isValid) this.performAction(action, trackIndex)
  }

  private setRhythm(isMetronomeOn: bool, areDrumsOn: bool): void {
    if (!this.isCountingBars()) restartTransport(0)
    this.isMetronomeOn = isMetronomeOn
    if (areDrumsOn !== this.drums.isOn) this.drums.setOn(areDrumsOn)
  }

  private stopAll(): void {
    this.looper.scheduler.stopAll()
    this.setRhythm(false, false)
    this.backing.isPlaying = false
  }

  private isCountingBars(): bool {
    return this.looper.scheduler.isTransportShared || this.looper.group.isActive()
  }

  /** A loop cannot change its speed, so it holds the tempo while it runs. */
  private updateTransport(): void {
    const hasRhythm = this.isMetronomeOn || this.drums.isOn
    const isTraining = hasRhythm && this.trainer.isEnabled()
    const loops = this.looper.group
    midiClock.checkTimeout()
    this.looper.scheduler.isTransportShared = hasRhythm || midiClock.isStarted
    if (!isTraining) this.trainer.reset()
    if (midiClock.isLocked) this.setTempo(TempoSource.MidiClock, midiClock.getCorrectedTempo())
    else if (loops.isActive()) this.setTempo(TempoSource.Loop, loops.getTempo())
    else if (isTraining)
      this.setTempo(TempoSource.Trainer, this.trainer.updateTempo(readRigTempo()))
    else this.setTempo(TempoSource.Rig, readRigTempo())
  }

  private setTempo(source: TempoSource, tempoBpm: f64): void {
    this.tempoSource = source
    transport.setTempo(tempoBpm)
  }

  /** Reports every pulse at once, and nothing while all is idle. */
  private updateStatus(frameCount: i32): void {
    const pulseIndex = this.isCountingBars() ? transport.getPulseIndex() : -1
    this.framesUntilStatus = max(this.framesUntilStatus - frameCount, 0)
    const isDue = this.isStatusStale && this.framesUntilStatus === 0
    if (!isDue && pulseIndex === this.reportedPulse) return
    this.reportedPulse = pulseIndex
    this.framesUntilStatus = convertMillisecondsToWholeFrames(STATUS_MILLISECONDS)
    this.isStatusStale =
      pulseIndex >= 0 || this.backing.isPlaying || this.tempoSource !== TempoSource.Rig
    beginEvent(PracticeEvent.Status, STATUS_BYTES)
    writeF32(f32(midiClock.isLocked ? readRigTempo() : transport.tempoBpm))
    writeI32(this.tempoSource)
    writeI32(pulseIndex)
    writeI32(i32(this.isMetronomeOn))
    writeI32(i32(this.drums.isOn))
    writeI32(i32(this.drums.isFillPlaying()))
    writeI32(i32(this.backing.isPlaying))
    writeI32(this.backing.getTrackFrame())
    this.looper.writeStatus()
  }
}

/** An offline instance only renders presets, and is spared the memory of the page caches. */
class AbsentSubsystem extends Subsystem {
  handleCommand(_code: i32, _payload: PayloadReader): bool {
    return false
  }
}

export function createSubsystem(): Subsystem {
  if (!isRealTime) return new AbsentSubsystem()
  const subsystem = new PracticeSubsystem()
  instance = subsystem
  return subsystem
}

/** For other subsystems. Call it from a command handler or from `writeInput`. */
export function performPracticeAction(
  action: PracticeAction,
  trackIndex: i32 = SELECTED_LOOP_TRACK
): void {
  const subsystem = instance
  if (subsystem) subsystem.performAction(action, trackIndex)
}

function readMeter(payload: PayloadReader): void {
  const pulsesPerBar = payload.readI32InRange(1, MAX_PULSES_PER_BAR)
  const pulsesPerBeat = payload.readI32InRange(1, 2)
  if (payload.isValid) transport.setMeter(pulsesPerBar, pulsesPerBeat)
}

/** Rounded to a thousandth, because the f32 error of 133.3 would add up to 4 frames an hour. */
function readRigTempo(): f64 {
  const rig = activeRig
  return rig ? Math.round(f64(getRigTempo(rig)) * 1000) / 1000 : TEMPO_WITHOUT_RIG
}
