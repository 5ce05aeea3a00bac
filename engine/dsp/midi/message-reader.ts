import { MidiStatus } from '../../protocol/midi'

const FIRST_SYSTEM_STATUS = 0xf0
export const FIRST_REAL_TIME_STATUS = 0xf8

/** Assembles the channel messages of one MIDI 1.0 byte stream. */
export class MessageReader {
  /** The running status; 0 while data bytes belong to a system message or to nothing. */
  status: i32 = 0
  firstData: i32 = 0
  secondData: i32 = 0
  private dataCount: i32 = 0

  get kind(): MidiStatus {
    return this.status & 0xf0
  }

  /** Counts from 1. */
  get channel(): i32 {
    return (this.status & 0x0f) + 1
  }

  /** Returns whether `byte`, which is below `FIRST_REAL_TIME_STATUS`, completes a message. */
  readByte(byte: i32): bool {
    if (byte >= MidiStatus.NoteOff) {
      this.status = byte < FIRST_SYSTEM_STATUS ? byte : 0
      this.dataCount = 0
      return false
    }
    if (this.status === 0) return false
    if (this.dataCount === 0) this.firstData = byte
    this.secondData = this.dataCount === 0 ? 0 : byte
    this.dataCount = (this.dataCount + 1) % this.getDataLength()
    return this.dataCount === 0
  }

  private getDataLength(): i32 {
    const kind = this.kind
    return kind === MidiStatus.ProgramChange || kind === MidiStatus.ChannelPressure ? 1 : 2
  }
}
