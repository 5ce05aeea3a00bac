// The module's whole interface. One thread makes all calls, and `initialize` comes first.

import {
  FIRST_AUXILIARY_CHANNEL,
  MAX_ARENA_BYTES,
  MAX_BLOCK_FRAMES,
  MAX_CHANNELS,
  MAX_CHUNK_FRAMES,
  MAX_PACKET_BYTES,
  MAX_SAMPLE_RATE,
  MIN_SAMPLE_RATE,
} from '../protocol/limits'
import { initializeContext } from './context'
import { Engine } from './engine'
import { addProcessTime } from './output/meters'
import { createArena } from './runtime/arena'
import { inputBlocks, outputBlocks, setChannelCounts } from './runtime/channels'
import { eventPacket, finishEventPacket } from './runtime/events'

// Lets a native shell commit pages before the audio thread needs them.
export { getArenaTop } from './runtime/arena'

const commandPacket = new StaticArray<u8>(MAX_PACKET_BYTES)

let engine: Engine | null = null

/** Returns false if an argument is out of range or the memory is not available. */
export function initialize(sampleRate: i32, arenaBytes: i32, isRealTime: bool): bool {
  if (engine || !isInRange(sampleRate, MIN_SAMPLE_RATE, MAX_SAMPLE_RATE)) return false
  if (!isInRange(arenaBytes, 1, MAX_ARENA_BYTES)) return false
  initializeContext(f32(sampleRate), isRealTime)
  const newEngine = new Engine()
  if (createArena(arenaBytes, isRealTime)) engine = newEngine
  return engine !== null
}

/** The address of `MAX_BLOCK_FRAMES` f32 samples, or 0 if there is no such channel. */
export function getInputPointer(channel: i32): usize {
  return isInRange(channel, 0, MAX_CHANNELS - 1) ? changetype<usize>(inputBlocks[channel]) : 0
}

export function getOutputPointer(channel: i32): usize {
  return isInRange(channel, 0, MAX_CHANNELS - 1) ? changetype<usize>(outputBlocks[channel]) : 0
}

/** The address of `MAX_PACKET_BYTES` bytes, where the shell puts a packet for `applyCommands`. */
export function getCommandPointer(): usize {
  return changetype<usize>(commandPacket)
}

export function getEventPointer(): usize {
  return changetype<usize>(eventPacket)
}

export function applyCommands(byteLength: i32): void {
  if (engine && isInRange(byteLength, 0, MAX_PACKET_BYTES))
    engine!.applyPacket(getCommandPointer(), byteLength)
}

/** Returns false, and does nothing, if an argument is out of range. */
export function process(
  frameCount: i32,
  inputCount: i32,
  outputCount: i32,
  auxiliaryCount: i32
): bool {
  const isValid =
    isInRange(frameCount, 0, MAX_BLOCK_FRAMES) &&
    isInRange(inputCount, 0, FIRST_AUXILIARY_CHANNEL) &&
    isInRange(outputCount, 0, FIRST_AUXILIARY_CHANNEL) &&
    isInRange(auxiliaryCount, 0, MAX_CHANNELS - FIRST_AUXILIARY_CHANNEL)
  if (!engine || !isValid) return false
  setChannelCounts(inputCount, outputCount, auxiliaryCount)
  for (let frameOffset = 0; frameOffset < frameCount; frameOffset += MAX_CHUNK_FRAMES) {
    engine!.processChunk(frameOffset, min(MAX_CHUNK_FRAMES, frameCount - frameOffset))
  }
  return true
}

/** The core has no clock, so the shell times `process` for the DSP load meter. */
export function recordProcessTime(milliseconds: f32): void {
  addProcessTime(milliseconds)
}

/**
 * Returns the byte length of the packet at `getEventPointer`. After `applyCommands` and `process`,
 * the shell calls it and copies the packet until it returns 0.
 */
export function takeEvents(): i32 {
  if (engine) engine!.taskRunner.sendNextPiece()
  return finishEventPacket()
}

function isInRange(value: i32, minimum: i32, maximum: i32): bool {
  return value >= minimum && value <= maximum
}
