import { SCENE_COUNT } from '../../protocol/graph'
import { MAX_MAPPINGS, STOMP_COUNT } from '../../protocol/midi'
import { Refusal } from '../../protocol/runtime'
import { PayloadReader } from '../runtime/payload-reader'
import { Mapping } from './mapping'

/** The global mappings, or those of one rig with what the actions need to know of it. */
export class MappingTable {
  readonly items: StaticArray<Mapping> = new StaticArray<Mapping>(MAX_MAPPINGS)
  readonly stompNodeIds: StaticArray<i32> = new StaticArray<i32>(STOMP_COUNT)
  count: i32 = 0
  sceneCount: i32 = 1

  constructor() {
    for (let index = 0; index < MAX_MAPPINGS; index++) this.items[index] = new Mapping()
  }

  readFields(payload: PayloadReader): void {
    this.sceneCount = payload.readI32InRange(1, SCENE_COUNT)
    for (let index = 0; index < STOMP_COUNT; index++) this.stompNodeIds[index] = payload.readI32()
    for (this.count = 0; payload.isValid && payload.remainingBytes > 0; this.count++) {
      if (this.count === MAX_MAPPINGS) return payload.refuse(Refusal.InvalidPayload)
      this.items[this.count].readFields(payload)
    }
  }
}
