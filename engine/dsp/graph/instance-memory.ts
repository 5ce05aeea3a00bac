// A constructor cannot fail halfway, so the graph reserves an upper bound before it calls one.

import { sampleRate } from '../context'
import { BLOCK_SPECS } from '../generated/blocks'
import { measureResource } from '../generated/effects'
import { Resource } from '../runtime/resources'

/** What an effect without a resource may allocate, in seconds of mono audio. */
const MAX_EFFECT_SECONDS: i64 = 48
/** What any effect may allocate besides. */
const BASE_BYTES: i64 = 1024 * 1024

/** By block type and voicing; 0 until one was built. Exact sizes let small gaps be reused. */
const measuredBytes = createTable()

/** Returns -1 if the resource is not valid for the block type. */
export function estimateInstanceBytes(
  blockType: i32,
  voicing: i32,
  resource: Resource | null
): i64 {
  if (resource) {
    const stateBytes = measureResource(blockType, resource.pointer, resource.byteLength)
    return stateBytes < 0 ? -1 : BASE_BYTES + stateBytes
  }
  const knownBytes = i64(measuredBytes[blockType][voicing])
  return knownBytes > 0 ? knownBytes : BASE_BYTES + MAX_EFFECT_SECONDS * i64(sampleRate) * 4
}

export function recordInstanceBytes(blockType: i32, voicing: i32, byteLength: i32): void {
  measuredBytes[blockType][voicing] = byteLength
}

function createTable(): StaticArray<StaticArray<i32>> {
  const table = new StaticArray<StaticArray<i32>>(BLOCK_SPECS.length)
  for (let blockType = 0; blockType < table.length; blockType++) {
    table[blockType] = new StaticArray<i32>(BLOCK_SPECS[blockType].voicingCount)
  }
  return table
}
