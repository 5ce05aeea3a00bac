import { NO_ROUTE, PATH_A_ROUTE } from '../../protocol/graph'
import { dryInput } from '../context'
import { analyzer } from '../output/analyzer'
import { addSamples, averageSamples } from '../primitives/samples'
import { inputChannels, outputChannelCount, outputChannels } from '../runtime/channels'
import { Continuity } from '../runtime/stream-clock'
import { AlignmentDelay } from './alignment-delay'
import { Lane, RigPass } from './lane'
import { Node } from './node'
import { Panner } from './panner'
import { Selector } from './selector'
import { StereoBuffer } from './stereo-buffer'
import { WetDuck } from './wet-duck'

/** Added to an input route whose right side is the next channel. */
const STEREO_FLAG = 0x100

const scratch = new StereoBuffer()
const silence = new StereoBuffer()

/** A list of nodes between an input route and an output pair. */
export class Path {
  readonly lane: Lane = new Lane()
  readonly input: Selector = new Selector(NO_ROUTE)
  readonly output: Selector = new Selector(NO_ROUTE)
  gain: f32 = 1
  pan: f32 = 0
  private firstNode: Node | null = null
  private continuity: Continuity = new Continuity()
  private isResuming: bool = false
  private panner: Panner = new Panner(1)
  private wetDuck: WetDuck = new WetDuck()
  private outputDelay: AlignmentDelay = new AlignmentDelay()

  setInput(channel: i32, isStereo: bool): void {
    this.input.requested = channel >= 0 && isStereo ? channel | STEREO_FLAG : channel
  }

  isOff(): bool {
    return this.input.isSettledAt(NO_ROUTE) && this.output.isSettledAt(NO_ROUTE)
  }

  insertNode(node: Node, previous: Node | null): void {
    const next = previous ? previous.next : this.firstNode
    this.linkNodes(previous, node)
    this.linkNodes(node, next)
    // A node that appears to have been running fades in; one that resumes starts at its settings.
    if (this.continuity.isRunning()) node.continuity.recordRun(0)
  }

  unlinkNode(node: Node): void {
    this.linkNodes(node.previous, node.next)
  }

  /** `feed` is the finished signal of path A, if this is path B and A is on. */
  readInput(feed: Lane | null, frameCount: i32): void {
    const lane = this.lane
    const isCrossfading = this.input.advance(frameCount)
    readRoute(lane.signal, this.input.current, feed, frameCount)
    if (isCrossfading) {
      readRoute(scratch, this.input.previous, feed, frameCount)
      lane.signal.blendWith(scratch, this.input.weights, frameCount)
    }
    const isFed = feed !== null && this.input.current === PATH_A_ROUTE
    lane.isFaded = isFed
    lane.latencyFrames = isFed ? feed!.latencyFrames : 0
    if (!isFed) averageSamples(dryInput, lane.signal.left, lane.signal.right, frameCount)
  }

  processNodes(pass: RigPass): void {
    const frameCount = pass.frameCount
    this.isResuming = this.continuity.recordRun(frameCount)
    pass.duckGains = this.wetDuck.computeGains(frameCount, this.isResuming)
    let node = this.firstNode
    while (node) {
      node.process(this.lane, pass)
      if (node.id === analyzer.source)
        analyzer.addChunk(node.getOutputLane(this.lane).signal, frameCount)
      node = node.next
    }
    pass.applyFade(this.lane)
    this.panner.setTarget(this.gain, this.pan, this.isResuming)
    this.panner.process(this.lane.signal, frameCount)
  }

  mixOutput(delayFrames: i32, frameCount: i32): void {
    const signal = this.lane.signal
    this.outputDelay.process(signal, delayFrames, frameCount, this.isResuming)
    if (this.output.advance(frameCount)) {
      scratch.clear(frameCount)
      scratch.blendWith(signal, this.output.weights, frameCount)
      addToPair(this.output.previous, scratch, frameCount)
      signal.applyGains(this.output.weights, frameCount)
    }
    addToPair(this.output.current, signal, frameCount)
  }

  private linkNodes(previous: Node | null, next: Node | null): void {
    if (previous) previous.next = next
    else this.firstNode = next
    if (next) next.previous = previous
  }
}

function readRoute(target: StereoBuffer, route: i32, feed: Lane | null, frameCount: i32): void {
  if (route < 0)
    return target.copyFrom(route === PATH_A_ROUTE && feed ? feed.signal : silence, frameCount)
  const channel = route & ~STEREO_FLAG
  const rightChannel = route & STEREO_FLAG ? channel + 1 : channel
  target.copyChannels(inputChannels[channel], inputChannels[rightChannel], frameCount)
}

/** A pair that the device lacks falls back to the first, so that no preset is silent on it. */
function addToPair(pair: i32, signal: StereoBuffer, frameCount: i32): void {
  if (pair === NO_ROUTE) return
  const channel = pair * 2 < outputChannelCount ? pair * 2 : 0
  const isMono = channel + 1 === outputChannelCount
  if (isMono) averageSamples(signal.left, signal.left, signal.right, frameCount)
  else addSamples(outputChannels[channel + 1], signal.right, frameCount)
  addSamples(outputChannels[channel], signal.left, frameCount)
}
