// The build routes the language's `new` to `allocateObject`. Objects are bump-allocated in the open
// region, and a region is released as a whole. Before `createArena`, allocations are permanent.

const MAX_REGIONS = 2048
const ALIGNMENT_MASK: usize = 15
const PAGE_BITS: usize = 16
/** The standard library reads an object's class id and byte length from just before it. */
const CLASS_ID_OFFSET: usize = 8
const BYTE_LENGTH_OFFSET: usize = 4
/** Also absorbs a vector access that runs past the end of the previous array. */
const HEADER_BYTES: usize = 24

/** The regions in use, in address order. */
const regionStarts = memory.data(MAX_REGIONS * 4, 4)
const regionEnds = memory.data(MAX_REGIONS * 4, 4)

let regionCount: i32 = 0
let arenaStart: usize = 0
let arenaEnd: usize = 0
let bytesInUse: usize = 0
let openIndex: i32 = 0
let cursor: usize = 0
/** 0 while no region is open. */
let cursorLimit: usize = 0

/** `shouldTouchPages` moves the operating system's page faults out of the audio callback. */
export function createArena(byteLength: i32, shouldTouchPages: bool): bool {
  const start = alignAddress(cursor + HEADER_BYTES)
  const end = start + alignAddress(usize(byteLength))
  if (!growMemory(end + HEADER_BYTES)) return false
  if (shouldTouchPages) memory.fill(start, 0, end - start)
  arenaStart = start
  arenaEnd = end
  return true
}

/** Opens a region in the first gap that holds `requiredBytes`. Returns false if none does. */
export function openRegion(requiredBytes: i64): bool {
  if (regionCount === MAX_REGIONS) return false
  for (let index = 0; index <= regionCount; index++) {
    if (getGapBytes(index) < requiredBytes) continue
    openIndex = index
    cursor = getGapStart(index)
    cursorLimit = getGapEnd(index)
    return true
  }
  return false
}

/** Keeps only what was allocated since `openRegion`, and returns the handle that releases it. */
export function closeRegion(): usize {
  const start = getGapStart(openIndex)
  const end = alignAddress(max(cursor, start + 1))
  moveEntries(openIndex + 1, openIndex)
  store<usize>(regionStarts + usize(openIndex) * 4, start)
  store<usize>(regionEnds + usize(openIndex) * 4, end)
  regionCount++
  bytesInUse += end - start
  cursorLimit = 0
  return start
}

export function releaseRegion(region: usize): void {
  for (let index = 0; index < regionCount; index++) {
    if (getGapEnd(index) !== region) continue
    bytesInUse -= getGapStart(index + 1) - region
    moveEntries(index, index + 1)
    regionCount--
    return
  }
  unreachable()
}

export function getLargestGapBytes(): i64 {
  let largest: i64 = 0
  for (let index = 0; index <= regionCount; index++) largest = max(largest, getGapBytes(index))
  return largest
}

/** Whether the open region has room for `byteLength` more bytes. */
export function canAllocate(byteLength: i64): bool {
  return byteLength >= 0 && byteLength <= i64(cursorLimit) - i64(cursor)
}

/** The address above the last region. */
export function getArenaTop(): usize {
  return getGapStart(regionCount)
}

export function getArenaBytesInUse(): i32 {
  return i32(bytesInUse)
}

/** Traps outside a region, which is how an allocation in the audio callback fails its tests. */
export function allocateObject(byteLength: usize, classId: u32): usize {
  const address = alignAddress(max(cursor, __heap_base) + HEADER_BYTES)
  const end = address + byteLength
  const fits = arenaEnd === 0 ? growMemory(end) : end <= cursorLimit
  if (!fits || end < address) unreachable()
  store<u32>(address - CLASS_ID_OFFSET, classId)
  store<u32>(address - BYTE_LENGTH_OFFSET, u32(byteLength))
  cursor = end
  return address
}

export function reallocateObject(object: usize, byteLength: usize): usize {
  const address = allocateObject(byteLength, load<u32>(object - CLASS_ID_OFFSET))
  memory.copy(address, object, min(byteLength, load<usize>(object - BYTE_LENGTH_OFFSET)))
  return address
}

/** Gap `index` lies before region `index`. */
function getGapStart(index: i32): usize {
  return index === 0 ? arenaStart : load<usize>(regionEnds + usize(index - 1) * 4)
}

function getGapEnd(index: i32): usize {
  return index === regionCount ? arenaEnd : load<usize>(regionStarts + usize(index) * 4)
}

function getGapBytes(index: i32): i64 {
  return i64(getGapEnd(index) - getGapStart(index))
}

function moveEntries(destinationIndex: i32, sourceIndex: i32): void {
  const destination = usize(destinationIndex) * 4
  const source = usize(sourceIndex) * 4
  const byteLength = usize(regionCount - sourceIndex) * 4
  memory.copy(regionStarts + destination, regionStarts + source, byteLength)
  memory.copy(regionEnds + destination, regionEnds + source, byteLength)
}

function alignAddress(address: usize): usize {
  return (address + ALIGNMENT_MASK) & ~ALIGNMENT_MASK
}

function growMemory(end: usize): bool {
  const missingPages = i32(end >> PAGE_BITS) + 1 - memory.size()
  return missingPages <= 0 || memory.grow(missingPages) >= 0
}
