// What a DAW controls. The plug-in passes it on from the audio thread, so it needs no client.

export const MACRO_COUNT = 8

/** A project stores automation by these indices, so they never change. */
export enum HostParameter {
  /** 0 leaves the scene alone. Other values count from 1. */
  Scene,
  /** 0 leaves the preset alone. Other values count from 1, and only the client acts on them. */
  Program,
  /** Each macro is a position from 0 to 1. */
  FirstMacro,
}

export enum AutomationCommand {
  /** HostParameter, f32 value */
  SetHostValue = 0x900,
  /** f32 beatsPerMinute, or 0 if the host has no tempo */
  SetHostTempo,
  /** For each macro: nodeId or 0, column, isLogarithmic, f32 minimum, f32 maximum, f32 step or 0 */
  SetMacroTargets,
  /** The value of `HostParameter.Scene` that a saved project has already acted on. */
  RestoreHostScene,
}
