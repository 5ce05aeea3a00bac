import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { FxLoopParameter } from '../generated/parameters'
import { AlignmentDelay } from '../graph/alignment-delay'
import { SendReturnPort } from '../graph/send-return-port'
import { moveRamp, StereoBuffer } from '../graph/stereo-buffer'
import { convertDecibelsToGain } from '../primitives/math'
import { Ramp } from '../primitives/ramp'
import { Effect } from './effect'

const signal = new StereoBuffer()
/** Takes on the buffers of each `process` call. */
const dry = new StereoBuffer()
const dryWeights = new StaticArray<f32>(MAX_CHUNK_FRAMES)

/** Exchanges audio with a port. It passes audio through while the port is not connected. */
export class SendReturn extends Effect {
  private sendGain: Ramp = new Ramp(1)
  private returnGain: Ramp = new Ramp(1)
  private dryShare: Ramp = new Ramp(1)
  private dryDelay: AlignmentDelay = new AlignmentDelay()
  private mix: f32 = 1
  /** 0 until the first chunk after a reset. */
  private senderNumber: i32 = 0

  constructor(private port: SendReturnPort) {
    super()
  }

  setParameter(index: i32, value: f32): void {
    if (index === FxLoopParameter.Send) this.sendGain.setTarget(convertDecibelsToGain(value))
    if (index === FxLoopParameter.Return) this.returnGain.setTarget(convertDecibelsToGain(value))
    if (index === FxLoopParameter.Mix) this.mix = value / 100
  }

  reset(): void {
    this.sendGain.jumpToTarget()
    this.returnGain.jumpToTarget()
    this.senderNumber = 0
  }

  process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void {
    const port = this.port
    const isFirstChunk = this.senderNumber === 0
    if (isFirstChunk || port.isAbandoned()) this.senderNumber = port.claimSend()
    dry.left = left
    dry.right = right
    signal.copyFrom(dry, frameCount)
    signal.applyRamp(this.sendGain, frameCount)
    port.writeSend(this.senderNumber, signal, frameCount)

    port.readReturn(signal, frameCount)
    signal.applyRamp(this.returnGain, frameCount)
    moveRamp(this.dryShare, port.isConnected() ? 1 - this.mix : 1, isFirstChunk)
    this.dryShare.fillBuffer(dryWeights, frameCount)
    this.dryDelay.process(dry, this.getLatencyFrames(), frameCount, isFirstChunk)
    dry.blendWith(signal, dryWeights, frameCount)
  }

  override getLatencyFrames(): i32 {
    return this.port.isConnected() ? this.port.latencyFrames : 0
  }
}
