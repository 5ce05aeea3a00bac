import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import { StereoBuffer } from './stereo-buffer'

/** A signal on its way through a path, with what it has picked up so far in this chunk. */
export class Lane {
  readonly signal: StereoBuffer = new StereoBuffer()
  latencyFrames: i32 = 0
  /** Whether the preset crossfade has been applied. Each signal passes it exactly once. */
  isFaded: bool = false
}

/** What all nodes of one rig share while it processes a chunk. */
export class RigPass {
  frameCount: i32 = 0
  sceneIndex: i32 = 0
  beatsPerMinute: f32 = 0
  /** The rig has faded out, so only the nodes behind the crossfade still run. */
  isTailOnly: bool = false
  /** All of the rig's gains rest at unity, so they are skipped and the fade's position may move. */
  isFadedIn: bool = false
  readonly fadeGains: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)
  /** The Wet Duck of the current path; null while it does nothing. */
  duckGains: StaticArray<f32> | null = null

  // Nodes add to these.
  effectCount: i32 = 0
  tailCount: i32 = 0
  onsetFrames: i32 = 0

  /** Applied before a lane's first delay or reverb, or else at the end of its path. */
  applyFade(lane: Lane): void {
    if (!lane.isFaded && !this.isFadedIn) lane.signal.applyGains(this.fadeGains, this.frameCount)
    lane.isFaded = true
  }

  isAudible(lane: Lane): bool {
    return lane.isFaded || !this.isTailOnly
  }
}
