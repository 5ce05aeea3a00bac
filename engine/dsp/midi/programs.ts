import { CURRENT_BANK, MAX_PROGRAMS, MidiEvent } from '../../protocol/midi'
import { Refusal } from '../../protocol/runtime'
import { sampleRate } from '../context'
import { activateRig, activeRig, reportSelection, rigs } from '../graph/graph'
import { beginEvent, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { frameIndex } from '../runtime/stream-clock'

enum ProgramField {
  RigId,
  BankIndex,
  Program,
  PresetIndex,
  Count,
}

const ENTRY_BYTES = ProgramField.Count * 4
const NO_ENTRY = -1
const REQUEST_TIMEOUT_SECONDS: f32 = 3

/** Changes to a preset that is loaded, and asks the client for any other. */
export class Programs {
  private fields: StaticArray<i32> = new StaticArray<i32>(MAX_PROGRAMS * ProgramField.Count)
  private entryCount: i32 = 0
  private presetCount: i32 = 1
  private previousSongRigId: i32 = 0
  private nextSongRigId: i32 = 0
  private requestDeadlineFrame: i64 = 0

  /** Whether the client is loading a preset that will replace the active one. */
  isAwaitingClient(): bool {
    return frameIndex < this.requestDeadlineFrame
  }

  readTable(payload: PayloadReader): void {
    const presetCount = payload.readI32InRange(1, i32.MAX_VALUE)
    const previousSongRigId = payload.readI32()
    const nextSongRigId = payload.readI32()
    const byteLength = payload.remainingBytes
    if (byteLength > MAX_PROGRAMS * ENTRY_BYTES) payload.refuse(Refusal.InvalidPayload)
    if (!payload.isValid) return
    memory.copy(changetype<usize>(this.fields), payload.readBytes(byteLength), usize(byteLength))
    this.entryCount = byteLength / ENTRY_BYTES
    this.presetCount = presetCount
    this.previousSongRigId = previousSongRigId
    this.nextSongRigId = nextSongRigId
    this.requestDeadlineFrame = 0
  }

  selectProgram(bankIndex: i32, program: i32): void {
    const bank =
      bankIndex === CURRENT_BANK ? this.getActiveField(ProgramField.BankIndex) : bankIndex
    for (let entry = 0; entry < this.entryCount; entry++) {
      const isMatch =
        this.getField(entry, ProgramField.BankIndex) === bank &&
        this.getField(entry, ProgramField.Program) === program
      if (isMatch && selectRig(this.getField(entry, ProgramField.RigId))) return
    }
    this.awaitClient()
    beginEvent(MidiEvent.ProgramRequested, 8)
    writeI32(bankIndex)
    writeI32(program)
  }

  stepPreset(direction: i32): void {
    const activeIndex = this.getActiveField(ProgramField.PresetIndex)
    const presetIndex = (activeIndex + direction + this.presetCount) % this.presetCount
    const entry = this.findEntry(ProgramField.PresetIndex, presetIndex)
    if (activeIndex !== NO_ENTRY && selectRig(this.getField(entry, ProgramField.RigId))) return
    this.awaitClient()
    beginEvent(MidiEvent.PresetStepRequested, 4)
    writeI32(direction)
  }

  stepSong(direction: i32): void {
    const isApplied = selectRig(direction > 0 ? this.nextSongRigId : this.previousSongRigId)
    if (!isApplied) this.awaitClient()
    this.forgetSongs()
    beginEvent(MidiEvent.SongStepped, 8)
    writeI32(direction)
    writeI32(i32(isApplied))
  }

  /** Empties the table, so that later changes queue up behind this one in the client. */
  private awaitClient(): void {
    this.requestDeadlineFrame = frameIndex + i64(REQUEST_TIMEOUT_SECONDS * sampleRate)
    this.entryCount = 0
    this.forgetSongs()
  }

  private forgetSongs(): void {
    this.previousSongRigId = 0
    this.nextSongRigId = 0
  }

  private getActiveField(field: ProgramField): i32 {
    const rig = activeRig
    return this.getField(this.findEntry(ProgramField.RigId, rig ? rig.id : 0), field)
  }

  private findEntry(field: ProgramField, value: i32): i32 {
    for (let entry = 0; entry < this.entryCount; entry++) {
      if (this.getField(entry, field) === value) return entry
    }
    return NO_ENTRY
  }

  private getField(entry: i32, field: ProgramField): i32 {
    return entry === NO_ENTRY ? NO_ENTRY : this.fields[entry * ProgramField.Count + field]
  }
}

/** Returns whether the rig is loaded. */
function selectRig(rigId: i32): bool {
  const rig = rigs.findItem(rigId)
  if (!rig || rig.isRemoved) return false
  activateRig(rig)
  reportSelection()
  return true
}
