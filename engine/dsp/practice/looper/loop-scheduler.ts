import { HistoryStep, LOOP_TRACK_COUNT, LoopState } from '../../../protocol/practice'
import { midiClock, restartTransport } from '../clock/midi-clock'
import { NEVER, transport } from '../clock/transport'
import { LoopGroup } from './loop-group'
import { isDue, LoopTrack } from './loop-track'
import { SongOrder } from './song-order'
import { TakeTiming } from './take-timing'

/** Decides at which beat each request to record, play or stop takes effect. */
export class LoopScheduler {
  readonly song: SongOrder
  isSnappedToBars: bool = false
  countInBars: i32 = 0
  isSongOrder: bool = false
  /** Whether metronome, drums or a MIDI clock are already counting bars. */
  isTransportShared: bool = false
  /** A beat at which all loops start together, or the start of the song's latest part. */
  private originBeat: f64 = 0
  private partBeats: f64 = 0

  constructor(
    private group: LoopGroup,
    private timing: TakeTiming
  ) {
    this.song = new SongOrder(group)
  }

  /** Whether a take has to fill whole bars with no loop to play to. */
  needsClick(): bool {
    return this.isSnappedToBars && this.group.findFirstTake() !== null && !this.group.isPlaying()
  }

  advanceSong(): void {
    if (isDue(this.song.nextStepBeat)) this.playSongStep(this.song.nextStepBeat)
  }

  toggleTake(track: LoopTrack): void {
    const state = track.getState()
    if (state === LoopState.Empty) this.startFirstTake(track)
    else if (!track.hasLoop()) this.endFirstTake(track)
    else if (state === LoopState.Overdubbing) track.endTake(this.timing.getPressBeat())
    else if (!track.hasTake()) this.startOverdub(track)
  }

  play(track: LoopTrack): void {
    if (track.hasTake()) this.toggleTake(track)
    else if (track.getState() === LoopState.Stopped) this.startPlayback(track)
  }

  stop(track: LoopTrack): void {
    if (track.isActive()) this.song.stop()
    if (track.getState() === LoopState.Queued) track.discardTake()
    if (track.hasTake()) this.toggleTake(track)
    if (track.isActive()) track.stop(track.hasLoop() ? transport.beat : track.takeEndBeat)
  }

  stopAll(): void {
    this.song.stop()
    for (let index = 0; index < LOOP_TRACK_COUNT; index++) this.stop(this.group.tracks[index])
  }

  toggleAll(): void {
    if (this.group.isActive()) return this.stopAll()
    if (!this.group.hasLoop()) return
    this.originBeat = this.findStartBeat(0)
    if (this.isSongOrder) this.playSongStep(this.originBeat)
    else this.group.playAll(this.originBeat)
  }

  stepHistory(track: LoopTrack, step: HistoryStep): void {
    if (track.hasTake() && !track.voice.isPlaying) return track.discardTake()
    if (track.hasTake()) track.endTake(this.timing.getPressBeat())
    track.historyStep = step
  }

  private startFirstTake(track: LoopTrack): void {
    const wasActive = this.group.isActive()
    const isFree = !this.isSnappedToBars && !wasActive && !this.group.hasLoop()
    const boundary = this.findStartBeat(this.isSnappedToBars ? this.countInBars : 0)
    const startBeat = isFree ? this.timing.getPressBeat() : boundary
    if (this.isSongOrder) this.group.switchToTrack(track, startBeat)
    else if (!wasActive) this.group.playAll(startBeat)
    const limitBeat = this.timing.findLimitBeat(startBeat, this.getUnitBeats())
    this.originBeat = startBeat
    this.partBeats = limitBeat - startBeat
    track.tempoBpm = this.group.getTempo()
    track.startTake(startBeat, limitBeat, this.timing.getLatencyFrames())
  }

  private endFirstTake(track: LoopTrack): void {
    if (track.getState() === LoopState.Armed) track.discardTake()
    if (track.getState() !== LoopState.Recording) return
    const unitBeats = this.getUnitBeats()
    const endBeat = this.timing.findEndBeat(track.takeStartBeat, unitBeats)
    const isTempoFree =
      unitBeats === 0 && !this.isTransportShared && !midiClock.isLocked && !this.group.hasLoop()
    track.endTake(isTempoFree ? this.timing.fitTempo(track, endBeat) : endBeat)
    this.originBeat = track.takeStartBeat
    this.partBeats = track.takeEndBeat - track.takeStartBeat
  }

  private startOverdub(track: LoopTrack): void {
    const playBeat = track.voice.isPlaying ? -NEVER : this.startPlayback(track)
    const startBeat = Math.max(playBeat, this.timing.getPressBeat())
    track.startTake(startBeat, NEVER, this.timing.getLatencyFrames())
  }

  /** Returns the start of the first cycle. */
  private startPlayback(track: LoopTrack): f64 {
    const cycleBeats = this.group.getCycleBeats(track)
    if (!this.isSongOrder && this.group.isActive()) {
      const cycleIndex = Math.floor((transport.beat - this.originBeat) / cycleBeats)
      const cycleStart = this.originBeat + cycleIndex * cycleBeats
      track.play(cycleStart, cycleBeats)
      return cycleStart
    }
    this.originBeat = this.findStartBeat(0)
    this.partBeats = cycleBeats
    this.group.switchToTrack(track, this.originBeat)
    return this.originBeat
  }

  private playSongStep(startBeat: f64): void {
    this.song.playNextStep(startBeat)
    if (this.song.stepIndex < 0) return
    this.originBeat = startBeat
    this.partBeats = this.song.nextStepBeat - startBeat
  }

  /** Also ends a first take on another track, and takes over from the song order. */
  private findStartBeat(countInBars: i32): f64 {
    this.song.stop()
    for (let take = this.group.findFirstTake(); take; take = this.group.findFirstTake()) {
      this.endFirstTake(take)
      if (take.isActive()) return take.takeEndBeat
    }
    if (this.group.isActive()) {
      const unitBeats = this.isSongOrder ? this.partBeats : this.group.getCommonCycleBeats()
      return this.timing.findBoundary(this.originBeat, unitBeats)
    }
    if (!midiClock.isLocked) transport.setTempo(this.group.getTempo())
    if (this.isTransportShared) return this.timing.findBarLine()
    restartTransport(0)
    return transport.getBarStart(countInBars)
  }

  /** A first take lasts a multiple of this, or any time if it is 0. */
  private getUnitBeats(): f64 {
    if (!this.isSongOrder && this.group.hasLoop()) return this.group.getShortestCycleBeats()
    return this.isSnappedToBars ? transport.barBeats : 0
  }
}
