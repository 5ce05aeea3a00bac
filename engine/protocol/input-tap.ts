export enum InputTapCommand {
  /** isEnabled, inputChannel */
  Configure = 0x800,
}

export enum InputTapEvent {
  /** f32 samples to the end of the payload */
  Samples = 0x800,
}
