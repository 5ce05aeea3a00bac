// A slot is where one hosted plug-in runs. Slot N is send-and-return port N + 1, on auxiliary
// channels 2N and 2N + 1.

export const PLUGIN_SLOT_COUNT = 8
export const FIRST_PLUGIN_PORT = 1
export const PLUGIN_CHANNEL_COUNT = 2
export const PLUGIN_CONTROL_COUNT = 8

export enum HostingEvent {
  /**
   * slotIndex, controlIndex, f32 value in the plug-in's unit. Sent for a change by knob, scene or
   * MIDI, and for every control when the block starts to sound.
   */
  ControlChanged = 0x700,
}
