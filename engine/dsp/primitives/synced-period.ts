// Every block's `sync` parameter has the same options, so one generated enum serves them all.
import { DelaySync as NoteValue } from '../generated/parameters'

const MILLISECONDS_PER_MINUTE: f64 = 60000

/** A duration that is either set directly or follows the tempo as a note value. */
export class SyncedPeriod {
  freeMilliseconds: f32 = 1000
  noteValue: i32 = NoteValue.Off
  beatsPerMinute: f32 = 120

  getMilliseconds(): f32 {
    if (this.noteValue === NoteValue.Off) return this.freeMilliseconds
    return f32((getBeatCount(this.noteValue) * MILLISECONDS_PER_MINUTE) / f64(this.beatsPerMinute))
  }
}

function getBeatCount(noteValue: i32): f64 {
  switch (noteValue) {
    case NoteValue.Whole:
      return 4
    case NoteValue.Half:
      return 2
    case NoteValue.DottedQuarter:
      return 1.5
    case NoteValue.QuarterTriplet:
      return 2.0 / 3
    case NoteValue.DottedEighth:
      return 0.75
    case NoteValue.Eighth:
      return 0.5
    case NoteValue.EighthTriplet:
      return 1.0 / 3
    case NoteValue.Sixteenth:
      return 0.25
    default:
      return 1
  }
}
