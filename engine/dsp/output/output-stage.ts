import { FIRST_AUXILIARY_CHANNEL, MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { GLOBAL_EQ_SPECTRUM_SOURCE, MuteReason, OutputCommand } from '../../protocol/output'
import { Refusal } from '../../protocol/runtime'
import { isRealTime } from '../context'
import { isSettledAt, moveRamp, StereoBuffer } from '../graph/stereo-buffer'
import { Ramp } from '../primitives/ramp'
import { outputChannelCount, outputChannels } from '../runtime/channels'
import { PayloadReader } from '../runtime/payload-reader'
import { isStreamStart } from '../runtime/stream-clock'
import { analyzer } from './analyzer'
import { GlobalEq } from './global-eq'
import { Limiter } from './limiter'

const MUTE_RAMP_MILLISECONDS: f32 = 5

let muteReasons: i32 = 0

export function setMuted(reason: MuteReason, isMuted: bool): void {
  muteReasons = isMuted ? muteReasons | reason : muteReasons & ~reason
}

class OutputPair {
  readonly signal: StereoBuffer
  readonly limiter: Limiter = new Limiter()

  constructor(index: i32) {
    this.signal = new StereoBuffer(outputChannels[index * 2], outputChannels[index * 2 + 1])
  }
}

/** What every device output passes after the rig: Global EQ, mute and limiter. */
export class OutputStage {
  private pairs: StaticArray<OutputPair> = new StaticArray<OutputPair>(FIRST_AUXILIARY_CHANNEL / 2)
  private globalEq: GlobalEq = new GlobalEq()
  private muteGain: Ramp = new Ramp(0, MUTE_RAMP_MILLISECONDS)
  private muteGains: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)
  private isLimiterEnabled: bool = true

  constructor() {
    for (let index = 0; index < this.pairs.length; index++)
      this.pairs[index] = new OutputPair(index)
    setMuted(MuteReason.Client, isRealTime)
  }

  /** Returns whether `code` is an `OutputCommand`. */
  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === OutputCommand.SetMuted) readMute(payload)
    else if (code === OutputCommand.SetLimiter) this.readLimiterSwitch(payload)
    else if (code === OutputCommand.SetGlobalEq) this.globalEq.readValues(payload)
    else if (code === OutputCommand.SetSpectrumSource) analyzer.setSource(payload.readI32())
    else return false
    return true
  }

  applyEqualizer(frameCount: i32): void {
    for (let index = 0; index < getPairCount(); index++) {
      const pair = this.pairs[index]
      this.globalEq.process(index, pair.signal, frameCount)
      if (analyzer.source === GLOBAL_EQ_SPECTRUM_SOURCE) analyzer.addChunk(pair.signal, frameCount)
    }
  }

  applyMute(frameCount: i32): void {
    moveRamp(this.muteGain, f32(muteReasons === 0), isStreamStart)
    if (isSettledAt(this.muteGain, 1)) return
    this.muteGain.fillBuffer(this.muteGains, frameCount)
    for (let index = 0; index < getPairCount(); index++) {
      this.pairs[index].signal.applyGains(this.muteGains, frameCount)
    }
  }

  /** Returns whether any output exceeded the ceiling. */
  applyLimiter(frameCount: i32): bool {
    let isLimiting = false
    for (let index = 0; index < getPairCount(); index++) {
      const pair = this.pairs[index]
      if (isStreamStart) pair.limiter.reset()
      if (this.isLimiterEnabled && pair.limiter.process(pair.signal, frameCount)) isLimiting = true
    }
    return isLimiting
  }

  private readLimiterSwitch(payload: PayloadReader): void {
    const isEnabled = payload.readBool()
    if (isRealTime && !isEnabled) payload.refuse(Refusal.InvalidPayload)
    if (payload.isValid) this.isLimiterEnabled = isEnabled
  }
}

function readMute(payload: PayloadReader): void {
  const isMuted = payload.readBool()
  if (payload.isValid) setMuted(MuteReason.Client, isMuted)
}

function getPairCount(): i32 {
  return (outputChannelCount + 1) / 2
}
