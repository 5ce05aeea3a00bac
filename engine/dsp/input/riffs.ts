import { RiffPlayer } from './riff-player'
import { NOT_PLAYED as X, Stroke, Technique, Timbre } from './score'

/** Power chords, palm mutes, a lead line and an open chord: an amp treats each differently. */
export function createGuitarRiff(): RiffPlayer {
  const timbre: Timbre = {
    pluckPosition: 0.17,
    pickupPosition: 0.11,
    attackHertz: 3000,
    inharmonicity: 0.00006,
    resonanceHertz: 3400,
    gain: 0.19,
  }
  const openNotes: StaticArray<i32> = [40, 45, 50, 55, 59, 64]
  return new RiffPlayer(timbre, openNotes, [
    new Stroke(0, 2, Technique.Pick, 0.95, [0, 2, 2]),
    new Stroke(2, 1, Technique.PalmMute, 0.9, [0, 2]),
    new Stroke(3, 1, Technique.PalmMute, 0.8, [0, 2]),
    new Stroke(4, 2, Technique.Pick, 0.9, [3, 5, 5]),
    new Stroke(6, 2, Technique.PalmMute, 0.95, [0, 2]),
    new Stroke(8, 3, Technique.Pick, 0.95, [5, 7, 7]),
    new Stroke(11, 1, Technique.PalmMute, 0.8, [0]),
    new Stroke(12, 2, Technique.PalmMute, 1, [0, 2]),
    new Stroke(14, 2, Technique.Pick, 0.85, [3, 5, 5]),

    new Stroke(16, 3, Technique.Pick, 0.95, [X, 5, 7, 7]),
    new Stroke(19, 1, Technique.PalmMute, 0.7, [X, 5]),
    new Stroke(20, 4, Technique.Pick, 0.9, [X, 3, 5, 5]),
    new Stroke(24, 4, Technique.Pick, 1, [0, 2, 2]),
    new Stroke(28, 1, Technique.PalmMute, 0.9, [0, 2]),
    new Stroke(29, 1, Technique.PalmMute, 0.8, [0, 2]),
    new Stroke(30, 1, Technique.PalmMute, 1, [0, 2]),

    new Stroke(32, 4, Technique.Bend, 1, [X, X, X, 14]),
    new Stroke(36, 1, Technique.Pick, 0.75, [X, X, X, X, 12]),
    new Stroke(37, 1, Technique.Pick, 0.7, [X, X, X, X, X, 12]),
    new Stroke(38, 2, Technique.Pick, 0.9, [X, X, X, X, 15]),
    new Stroke(40, 1, Technique.Pick, 0.7, [X, X, X, X, 12]),
    new Stroke(41, 1, Technique.Pick, 0.8, [X, X, X, 14]),
    new Stroke(42, 2, Technique.Pick, 0.6, [X, X, X, 12]),
    new Stroke(44, 6, Technique.Vibrato, 0.95, [X, X, 14]),

    new Stroke(50, 13, Technique.Strum, 0.65, [0, 2, 4, 0, 0, 0]),
  ])
}

/** A fingerstyle line over the same chords. */
export function createBassRiff(): RiffPlayer {
  const timbre: Timbre = {
    pluckPosition: 0.22,
    pickupPosition: 0.17,
    attackHertz: 1100,
    inharmonicity: 0.00015,
    resonanceHertz: 2600,
    gain: 0.3,
  }
  const openNotes: StaticArray<i32> = [28, 33, 38, 43]
  return new RiffPlayer(timbre, openNotes, [
    new Stroke(0, 3, Technique.Pick, 1, [0]),
    new Stroke(3, 1, Technique.PalmMute, 0.6, [0]),
    new Stroke(4, 2, Technique.Pick, 0.85, [3]),
    new Stroke(6, 1, Technique.Pick, 0.7, [0]),
    new Stroke(8, 3, Technique.Pick, 0.9, [5]),
    new Stroke(11, 1, Technique.Pick, 0.65, [X, 5]),
    new Stroke(12, 1, Technique.Pick, 0.85, [X, 7]),
    new Stroke(14, 2, Technique.Pick, 0.8, [3]),

    new Stroke(16, 3, Technique.Pick, 0.9, [X, 5]),
    new Stroke(19, 1, Technique.PalmMute, 0.6, [X, 5]),
    new Stroke(20, 2, Technique.Pick, 0.85, [X, 3]),
    new Stroke(22, 2, Technique.Pick, 0.7, [X, 2]),
    new Stroke(24, 4, Technique.Pick, 1, [0]),
    new Stroke(28, 1, Technique.PalmMute, 0.7, [0]),
    new Stroke(29, 1, Technique.PalmMute, 0.6, [0]),
    new Stroke(30, 2, Technique.Pick, 0.8, [3]),

    new Stroke(32, 3, Technique.Pick, 0.9, [5]),
    new Stroke(36, 1, Technique.Pick, 0.75, [X, X, 7]),
    new Stroke(37, 1, Technique.Pick, 0.65, [X, X, X, 7]),
    new Stroke(38, 2, Technique.Pick, 0.85, [X, X, X, 9]),
    new Stroke(40, 1, Technique.Pick, 0.7, [X, X, 9]),
    new Stroke(41, 1, Technique.Pick, 0.65, [X, X, 7]),
    new Stroke(42, 2, Technique.Pick, 0.75, [X, X, 5]),
    new Stroke(44, 6, Technique.Vibrato, 0.85, [X, 7]),

    new Stroke(50, 9, Technique.Pick, 0.95, [0]),
    new Stroke(60, 2, Technique.Pick, 0.75, [X, 2]),
    new Stroke(62, 1, Technique.Pick, 0.8, [X, 5]),
  ])
}
