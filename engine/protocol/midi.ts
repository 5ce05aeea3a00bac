/** Each source has its own running status and bank select. */
export const MIDI_SOURCE_COUNT = 16
/** The capacity of the global mapping table, and of each rig's. */
export const MAX_MAPPINGS = 128
export const STOMP_COUNT = 8
export const MAX_PROGRAMS = 32

/** In place of a rig's id. */
export const GLOBAL_MAPPINGS_ID = 0
/** As the filter it passes every channel. In a mapping it follows the filter. */
export const ANY_MIDI_CHANNEL = 0
/** In place of the bank of a Program Change that had no bank select. */
export const CURRENT_BANK = -1

/** The high nibble of a channel message's status byte. */
export enum MidiStatus {
  NoteOff = 0x80,
  NoteOn = 0x90,
  KeyPressure = 0xa0,
  ControlChange = 0xb0,
  ProgramChange = 0xc0,
  ChannelPressure = 0xd0,
  PitchBend = 0xe0,
}

export enum ControlMode {
  Pedal,
  Trigger,
  Latching,
  Momentary,
}

export enum MidiTarget {
  /** The argument is a nodeId. */
  NodeValue,
  /** The argument is a sceneIndex. */
  Scene,
  /** The argument indexes the rig's stomp nodes. */
  Stomp,
  /** The argument of a step is 1 or -1. */
  SceneStep,
  PresetStep,
  SongStep,
  Tuner,
  /** The argument is a PracticeAction, and the column is its trackIndex. */
  Practice,
}

export enum MonitorMode {
  Off,
  Report,
  /** Control Changes are reported and not routed. */
  Learn,
}

export enum MessageOutcome {
  Routed,
  Unmapped,
  OtherChannel,
}

export enum MidiCommand {
  /**
   * sourceIndex, timeMicroseconds, then MIDI 1.0 bytes to the end of the payload, which may end
   * inside a message. The time is the low 32 bits of the driver's monotonic clock.
   */
  ReceiveBytes = 0x400,
  /** A channel from 1 to 16 or `ANY_MIDI_CHANNEL`, followsClock */
  SetFilter,
  /** MonitorMode */
  SetMonitorMode,
  /**
   * rigId or `GLOBAL_MAPPINGS_ID`, sceneCount, `STOMP_COUNT` nodeIds (0 for none), then for each
   * mapping: controller, channel, ControlMode, MidiTarget, argument, column, isPerScene, isDiscrete,
   * isLogarithmic, f32 heelValue, f32 toeValue, f32 smoothingMilliseconds
   */
  SetMappings,
  /**
   * presetCount, previousSongRigId, nextSongRigId (0 for none), then for each loaded preset: rigId,
   * bankIndex, program, its index among all presets. Also answers each of the last three events.
   */
  SetPrograms,
  /** sourceIndex. Forgets a disconnected device's running status and pedal positions. */
  ResetSource,
}

export enum MidiEvent {
  /** sourceIndex, status, two data bytes, MessageOutcome. Channel messages only. */
  MessageReceived = 0x400,
  /** rigId, nodeId, sceneIndex, column, f32 value */
  ValueChanged,
  /** bankIndex or `CURRENT_BANK`, program. Sent for a preset that is not loaded. */
  ProgramRequested,
  /** direction. Sent for a preset that is not loaded. */
  PresetStepRequested,
  /** direction, isApplied. Always sent, because the client keeps the setlist's position. */
  SongStepped,
}
