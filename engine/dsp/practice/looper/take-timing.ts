import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../generated/blocks'
import { activeRig } from '../../graph/graph'
import { convertMillisecondsToWholeFrames } from '../../primitives/math'
import { restartTransport } from '../clock/midi-clock'
import { transport } from '../clock/transport'
import { LoopTrack } from './loop-track'
import { FADE_MILLISECONDS } from './loop-voice'

/** A loop is at least this much longer than recording lags, so it is written before it plays. */
const MIN_LEAD_MILLISECONDS: f32 = 60

/** Turns the moment of a press into the beat at which a take starts or ends. */
export class TakeTiming {
  roundTripFrames: i32 = 0
  maxSeconds: f64 = 1

  constructor(private historyFrames: i32) {}

  /** How much later than a beat a note that was played on it leaves the rig. */
  getLatencyFrames(): i32 {
    const rig = activeRig
    return this.roundTripFrames + (rig ? rig.latencyFrames : 0)
  }

  /** The beat of what is leaving the rig now. */
  getPressBeat(): f64 {
    return transport.getBeatAt(-this.getLatencyFrames())
  }

  /** The first multiple of `unitBeats` from `originBeat` on that a take can still reach. */
  findBoundary(originBeat: f64, unitBeats: f64): f64 {
    const fadeFrames = convertMillisecondsToWholeFrames(FADE_MILLISECONDS)
    const earliestBeat = transport.getBeatAt(fadeFrames - this.getLagFrames())
    return originBeat + Math.max(Math.ceil((earliestBeat - originBeat) / unitBeats), 0) * unitBeats
  }

  findBarLine(): f64 {
    const barStart = transport.getBarStart(transport.getBarIndex(transport.getBeatAt(0)))
    return this.findBoundary(barStart, transport.barBeats)
  }

  /** A `unitBeats` of 0 allows any length, here and in `findLimitBeat`. */
  findEndBeat(startBeat: f64, unitBeats: f64): f64 {
    const minFrames = this.getLagFrames() + convertMillisecondsToWholeFrames(MIN_LEAD_MILLISECONDS)
    const minBeats = f64(minFrames) / transport.framesPerBeat
    if (unitBeats === 0) return Math.max(this.getPressBeat(), startBeat + minBeats)
    return this.findBoundary(startBeat + Math.ceil(minBeats / unitBeats) * unitBeats, unitBeats)
  }

  findLimitBeat(startBeat: f64, unitBeats: f64): f64 {
    const maxBeats = (this.maxSeconds * transport.tempoBpm) / 60
    const unitCount = unitBeats > 0 ? Math.floor(maxBeats / unitBeats) : 0
    return startBeat + (unitCount > 0 ? unitCount * unitBeats : maxBeats)
  }

  /**
   * Moves the tempo to the nearest one at which a free take lasts 1, 2, 4 or more bars, so that
   * drums and metronome can join it. Returns what `endBeat` has become.
   */
  fitTempo(track: LoopTrack, endBeat: f64): f64 {
    const playedBeats = endBeat - track.takeStartBeat
    const doublings = Math.max(Math.round(Math.log2(playedBeats / transport.barBeats)), 0)
    const fittedBeats = transport.barBeats * Math.pow(2, doublings)
    const tempoBpm = (transport.tempoBpm * fittedBeats) / playedBeats
    if (tempoBpm < MIN_TEMPO_BPM || tempoBpm > MAX_TEMPO_BPM) return endBeat
    const endOffset = transport.countFramesUntil(endBeat)
    transport.setTempo(tempoBpm)
    restartTransport(endOffset)
    track.tempoBpm = tempoBpm
    track.takeStartBeat = -fittedBeats
    track.takeEndBeat = 0
    return 0
  }

  private getLagFrames(): i32 {
    return this.historyFrames + this.getLatencyFrames()
  }
}
