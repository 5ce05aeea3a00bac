import { SEND_RETURN_PORT_COUNT } from '../../protocol/graph'
import { MAX_CHANNELS, MAX_LATENCY_FRAMES } from '../../protocol/limits'
import { addSamples, averageSamples } from '../primitives/samples'
import {
  hasChannel,
  inputChannelCount,
  inputChannels,
  outputChannelCount,
  outputChannels,
} from '../runtime/channels'
import { PayloadReader } from '../runtime/payload-reader'
import { Continuity, isStreamStart } from '../runtime/stream-clock'
import { Selector } from './selector'
import { StereoBuffer } from './stereo-buffer'

export const ports = new StaticArray<SendReturnPort>(SEND_RETURN_PORT_COUNT)

/**
 * The channels through which a block reaches pedals or a hosted plug-in. While two presets overlap,
 * the send crossfades from the older block to the newer, so that it neither doubles nor steps.
 */
export class SendReturnPort {
  channelCount: i32 = 0
  sendChannel: i32 = 0
  returnChannel: i32 = 0
  latencyFrames: i32 = 0
  private sender: Selector = new Selector(0)
  private currentSend: StereoBuffer = new StereoBuffer()
  private previousSend: StereoBuffer = new StereoBuffer()
  private isCrossfading: bool = false
  private newestSender: Continuity = new Continuity()

  isConnected(): bool {
    const lastOffset = this.channelCount - 1
    return (
      lastOffset >= 0 &&
      hasChannel(this.sendChannel + lastOffset, outputChannelCount) &&
      hasChannel(this.returnChannel + lastOffset, inputChannelCount)
    )
  }

  /** Returns the number with which the new sender calls `writeSend`. */
  claimSend(): i32 {
    this.sender.requested++
    if (isStreamStart) this.sender.jumpToRequested()
    return this.sender.requested
  }

  writeSend(senderNumber: i32, signal: StereoBuffer, frameCount: i32): void {
    if (senderNumber === this.sender.current) this.currentSend.copyFrom(signal, frameCount)
    else if (senderNumber === this.sender.previous) this.previousSend.copyFrom(signal, frameCount)
    if (senderNumber === this.sender.requested) this.newestSender.recordRun(frameCount)
  }

  /** True when the newest sender has stopped, so that an older one that still runs can take over. */
  isAbandoned(): bool {
    return !this.newestSender.isRunning()
  }

  readReturn(target: StereoBuffer, frameCount: i32): void {
    const lastChannel = this.returnChannel + max(this.channelCount - 1, 0)
    target.copyChannels(inputChannels[this.returnChannel], inputChannels[lastChannel], frameCount)
  }

  /** Adds this chunk's send to the output channels. */
  flushSend(frameCount: i32): void {
    const send = this.currentSend
    if (this.isCrossfading) send.blendWith(this.previousSend, this.sender.weights, frameCount)
    if (this.channelCount === 1) averageSamples(send.left, send.left, send.right, frameCount)
    else addSamples(outputChannels[this.sendChannel + 1], send.right, frameCount)
    addSamples(outputChannels[this.sendChannel], send.left, frameCount)
  }

  beginChunk(frameCount: i32): void {
    if (isStreamStart) this.sender.jumpToRequested()
    this.isCrossfading = this.sender.advance(frameCount)
    this.currentSend.clear(frameCount)
    this.previousSend.clear(frameCount)
  }
}

export function createPorts(): void {
  for (let index = 0; index < ports.length; index++) ports[index] = new SendReturnPort()
}

export function configurePort(payload: PayloadReader): void {
  const port = ports[payload.readIndex(SEND_RETURN_PORT_COUNT)]
  const channelCount = payload.readI32InRange(0, 2)
  const sendChannel = payload.readIndex(MAX_CHANNELS - 1)
  const returnChannel = payload.readIndex(MAX_CHANNELS - 1)
  const latencyFrames = payload.readI32InRange(0, MAX_LATENCY_FRAMES)
  if (!payload.isValid) return
  port.channelCount = channelCount
  port.sendChannel = sendChannel
  port.returnChannel = returnChannel
  port.latencyFrames = latencyFrames
}

export function beginSends(frameCount: i32): void {
  for (let index = 0; index < ports.length; index++) {
    if (ports[index].isConnected()) ports[index].beginChunk(frameCount)
  }
}

export function flushSends(frameCount: i32): void {
  for (let index = 0; index < ports.length; index++) {
    if (ports[index].isConnected()) ports[index].flushSend(frameCount)
  }
}
