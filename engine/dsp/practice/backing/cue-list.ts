import { SCENE_COUNT } from '../../../protocol/graph'
import { MAX_TRACK_CUES } from '../../../protocol/practice'
import { activeRig, reportSelection } from '../../graph/graph'
import { PayloadReader } from '../../runtime/payload-reader'

const NO_CUE = -1
const UNKNOWN_CUE = -2
const NO_SCENE = -1
const FIELDS_PER_CUE = 2

/**
 * Keeps the scene at that of the last cue before the playhead. It acts only when that cue changes,
 * so a scene chosen by foot holds until the next cue.
 */
export class CueList {
  private fields: StaticArray<i32> = new StaticArray<i32>(MAX_TRACK_CUES * FIELDS_PER_CUE)
  private incomingFields: StaticArray<i32> = new StaticArray<i32>(MAX_TRACK_CUES * FIELDS_PER_CUE)
  private fieldCount: i32 = 0
  private activeCueFrame: i32 = UNKNOWN_CUE
  /** The scene that the first cue replaced, which a jump to before all cues brings back. */
  private sceneBeforeCues: i32 = NO_SCENE

  setCues(payload: PayloadReader): void {
    const fields = this.incomingFields
    let fieldCount = 0
    while (payload.isValid && payload.remainingBytes > 0 && fieldCount < fields.length) {
      fields[fieldCount++] = payload.readIndex(i32.MAX_VALUE)
      fields[fieldCount++] = payload.readIndex(SCENE_COUNT)
    }
    if (!payload.isValid) return
    this.incomingFields = this.fields
    this.fields = fields
    this.fieldCount = fieldCount
  }

  clear(): void {
    this.fieldCount = 0
    this.sceneBeforeCues = NO_SCENE
  }

  /** Makes the next `followPlayhead` apply its cue, also if that has not changed. */
  invalidateActiveCue(): void {
    this.activeCueFrame = UNKNOWN_CUE
  }

  followPlayhead(trackFrame: i32): void {
    const fields = this.fields
    let cueFrame = NO_CUE
    let sceneIndex = this.sceneBeforeCues
    for (
      let index = 0;
      index < this.fieldCount && fields[index] <= trackFrame;
      index += FIELDS_PER_CUE
    ) {
      cueFrame = fields[index]
      sceneIndex = fields[index + 1]
    }
    const rig = activeRig
    if (!rig || cueFrame === this.activeCueFrame) return
    this.activeCueFrame = cueFrame
    if (cueFrame === NO_CUE) this.sceneBeforeCues = NO_SCENE
    else if (this.sceneBeforeCues === NO_SCENE) this.sceneBeforeCues = rig.sceneIndex
    if (sceneIndex === NO_SCENE || sceneIndex === rig.sceneIndex) return
    rig.sceneIndex = sceneIndex
    reportSelection()
  }
}
