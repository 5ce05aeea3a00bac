import { LOOP_TRACK_COUNT } from '../../../protocol/practice'
import { transport } from '../clock/transport'
import { InputHistory } from './input-history'
import { LoopTrack } from './loop-track'
import { SpareHead } from './loop-voice'

/** Loops whose tempos differ by less than this share were recorded to one MIDI clock. */
const TEMPO_TOLERANCE: f64 = 0.01
const MAX_COMMON_MULTIPLE = 8
const MULTIPLE_TOLERANCE: f64 = 1e-6

/** The tracks, and the tempo and lengths that they have in common. */
export class LoopGroup {
  readonly tracks: StaticArray<LoopTrack> = new StaticArray<LoopTrack>(LOOP_TRACK_COUNT)

  constructor(history: InputHistory) {
    const spare = new SpareHead()
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      this.tracks[index] = new LoopTrack(index, history, spare)
    }
  }

  isActive(): bool {
    return this.tracks.some((track) => track.isActive())
  }

  isPlaying(): bool {
    return this.tracks.some((track) => track.voice.isPlaying)
  }

  hasLoop(): bool {
    return this.tracks.some((track) => track.hasLoop())
  }

  /** The track whose first take is armed or open. */
  findFirstTake(): LoopTrack | null {
    let latest: LoopTrack | null = null
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      const track = this.tracks[index]
      if (track.hasLoop() || !track.hasTake()) continue
      if (latest === null || track.takeStartBeat > latest.takeStartBeat) latest = track
    }
    return latest
  }

  getTempo(): f64 {
    const index = this.tracks.findIndex((track) => track.hasLoop() || track.hasTake())
    return index < 0 ? transport.tempoBpm : this.tracks[index].tempoBpm
  }

  /** The track's length in beats of the group's tempo. */
  getCycleBeats(track: LoopTrack): f64 {
    const ratio = track.hasLoop() ? this.getTempo() / track.tempoBpm : 1
    return track.lengthBeats * (Math.abs(ratio - 1) < TEMPO_TOLERANCE ? 1 : ratio)
  }

  getShortestCycleBeats(): f64 {
    let beats: f64 = Infinity
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      const track = this.tracks[index]
      if (track.hasLoop()) beats = Math.min(beats, this.getCycleBeats(track))
    }
    return beats
  }

  /** The time after which all loops start together again, or else the longest loop. */
  getCommonCycleBeats(): f64 {
    let longest: f64 = 0
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      longest = Math.max(longest, this.getCycleBeats(this.tracks[index]))
    }
    for (let multiple = 1; multiple <= MAX_COMMON_MULTIPLE; multiple++) {
      if (this.isMultipleOfAll(longest * multiple)) return longest * multiple
    }
    return longest
  }

  playAll(startBeat: f64): void {
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      const track = this.tracks[index]
      if (track.hasLoop()) track.play(startBeat, this.getCycleBeats(track))
    }
  }

  /** From `beat` on, only `soloTrack` plays. */
  switchToTrack(soloTrack: LoopTrack, beat: f64): void {
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      const track = this.tracks[index]
      if (track !== soloTrack && track.isActive()) track.stop(beat)
    }
    if (soloTrack.hasLoop()) soloTrack.play(beat, this.getCycleBeats(soloTrack))
  }

  private isMultipleOfAll(beats: f64): bool {
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) {
      const track = this.tracks[index]
      const cycleCount = track.hasLoop() ? beats / this.getCycleBeats(track) : 0
      if (Math.abs(cycleCount - Math.round(cycleCount)) > MULTIPLE_TOLERANCE) return false
    }
    return true
  }
}
