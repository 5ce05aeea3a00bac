import { ANY_MIDI_CHANNEL, ControlMode, MidiTarget } from '../../protocol/midi'
import { Refusal } from '../../protocol/runtime'
import { interpolateLinear } from '../primitives/math'
import { PayloadReader } from '../runtime/payload-reader'

export const CHANNEL_COUNT = 16
export const CONTROLLER_COUNT = 128
export const NO_POSITION: f32 = -1
export const NO_SCENE = -1

const MAX_SMOOTHING_MILLISECONDS: f32 = 1000
const MAX_VALUE: f32 = 1e6
const MIN_LOGARITHMIC_VALUE: f32 = 1e-6

/** Connects one controller number to a node's value or to an action. */
export class Mapping {
  controller: i32 = 0
  channel: i32 = ANY_MIDI_CHANNEL
  mode: ControlMode = ControlMode.Trigger
  target: MidiTarget = MidiTarget.Tuner
  argument: i32 = 0
  column: i32 = 0
  isPerScene: bool = false
  isDiscrete: bool = false
  isLogarithmic: bool = false
  heelValue: f32 = 0
  toeValue: f32 = 0
  smoothingMilliseconds: f32 = 0
  /** A pedal's smoothed position from 0 to 1, and the position that it last sent. */
  position: f32 = NO_POSITION
  targetPosition: f32 = NO_POSITION
  /** The scene in which the pedal has changed a value that the client does not know yet. */
  unreportedScene: i32 = NO_SCENE

  readFields(payload: PayloadReader): void {
    this.controller = payload.readIndex(CONTROLLER_COUNT)
    this.channel = payload.readI32InRange(ANY_MIDI_CHANNEL, CHANNEL_COUNT)
    this.mode = payload.readI32InRange(ControlMode.Pedal, ControlMode.Momentary)
    this.target = payload.readI32InRange(MidiTarget.NodeValue, MidiTarget.Practice)
    this.argument = payload.readI32()
    this.column = payload.readI32()
    this.isPerScene = payload.readBool()
    this.isDiscrete = payload.readBool()
    this.isLogarithmic = payload.readBool()
    const minValue = this.isLogarithmic ? MIN_LOGARITHMIC_VALUE : -MAX_VALUE
    this.heelValue = payload.readF32InRange(minValue, MAX_VALUE)
    this.toeValue = payload.readF32InRange(minValue, MAX_VALUE)
    this.smoothingMilliseconds = payload.readF32InRange(0, MAX_SMOOTHING_MILLISECONDS)
    this.position = NO_POSITION
    this.targetPosition = NO_POSITION
    this.unreportedScene = NO_SCENE
    if (this.isPedal() && this.target !== MidiTarget.NodeValue)
      payload.refuse(Refusal.InvalidPayload)
  }

  isPedal(): bool {
    return this.mode === ControlMode.Pedal
  }

  /** Whether the outcome depends on which preset is active. */
  actsOnRig(): bool {
    return this.target <= MidiTarget.SceneStep
  }

  getValue(position: f32): f32 {
    const value = this.isLogarithmic
      ? this.heelValue * Mathf.pow(this.toeValue / this.heelValue, position)
      : interpolateLinear(this.heelValue, this.toeValue, position)
    return this.isDiscrete ? Mathf.round(value) : value
  }

  /** A latching switch sends "off" on every second press. */
  isPress(isHigh: bool): bool {
    return isHigh || this.mode === ControlMode.Latching
  }

  /** A switch that acts on each press has no use for the message of its release. */
  ignoresValue(isHigh: bool): bool {
    return !isHigh && this.mode === ControlMode.Trigger
  }

  /** The next state of a target that is either on or off. */
  getNextState(isOn: bool, isHigh: bool): bool {
    return this.mode === ControlMode.Trigger ? isOn !== isHigh : isHigh
  }
}
