export enum TunerCommand {
  /** inputChannel, mutesOutput */
  Configure = 0x500,
  /** isOpen */
  SetOpen,
}

export enum TunerEvent {
  /** isOpen. Sent when a MIDI switch, and not the client, changed it. */
  OpenChanged = 0x500,
  /** f32 frequency in hertz, or 0 while there is no pitch. Sent about 60 times a second while open. */
  PitchMeasured,
}
