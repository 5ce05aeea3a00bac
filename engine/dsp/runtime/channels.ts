import {
  FIRST_AUXILIARY_CHANNEL,
  MAX_BLOCK_FRAMES,
  MAX_CHANNELS,
  MAX_CHUNK_FRAMES,
} from '../../protocol/limits'
import { clearSamples, isUsableSignal } from '../primitives/samples'

/** The current chunk of each channel. Inputs from `inputChannelCount` on are silent. */
export const inputChannels = createChannels(MAX_CHUNK_FRAMES)
export const outputChannels = createChannels(MAX_CHUNK_FRAMES)
/** The whole block of each channel, which the shell writes and reads. */
export const inputBlocks = createChannels(MAX_BLOCK_FRAMES)
export const outputBlocks = createChannels(MAX_BLOCK_FRAMES)

/** The device's channels. Auxiliary channels are counted apart. */
export let inputChannelCount: i32 = 0
export let outputChannelCount: i32 = 0
let auxiliaryChannelCount: i32 = 0

export function setChannelCounts(inputCount: i32, outputCount: i32, auxiliaryCount: i32): void {
  inputChannelCount = inputCount
  outputChannelCount = outputCount
  auxiliaryChannelCount = auxiliaryCount
}

/** Also clears the output channels. An input chunk with a non-finite sample becomes silence. */
export function loadInputChunks(frameOffset: i32, frameCount: i32): void {
  for (let channel = 0; channel < FIRST_AUXILIARY_CHANNEL + auxiliaryChannelCount; channel++) {
    const samples = inputChannels[channel]
    const isPresent = hasChannel(channel, inputChannelCount)
    if (isPresent) copyFrames(samples, 0, inputBlocks[channel], frameOffset, frameCount)
    if (!isPresent || !isUsableSignal(samples, frameCount)) clearSamples(samples, frameCount)
    // The output stage works on pairs, so it also reads the channel after an odd last one.
    if (hasChannel(channel & ~1, outputChannelCount))
      clearSamples(outputChannels[channel], frameCount)
  }
}

export function storeOutputChunks(frameOffset: i32, frameCount: i32): void {
  for (let channel = 0; channel < FIRST_AUXILIARY_CHANNEL + auxiliaryChannelCount; channel++) {
    if (!hasChannel(channel, outputChannelCount)) continue
    copyFrames(outputBlocks[channel], frameOffset, outputChannels[channel], 0, frameCount)
  }
}

/** `deviceChannelCount` is `inputChannelCount` or `outputChannelCount`. */
export function hasChannel(channel: i32, deviceChannelCount: i32): bool {
  if (channel < FIRST_AUXILIARY_CHANNEL) return channel < deviceChannelCount
  return channel < FIRST_AUXILIARY_CHANNEL + auxiliaryChannelCount
}

export function copyFrames(
  target: StaticArray<f32>,
  targetOffset: i32,
  source: StaticArray<f32>,
  sourceOffset: i32,
  frameCount: i32
): void {
  const targetAddress = changetype<usize>(target) + usize(targetOffset) * 4
  const sourceAddress = changetype<usize>(source) + usize(sourceOffset) * 4
  memory.copy(targetAddress, sourceAddress, usize(frameCount) * 4)
}

function createChannels(frameCount: i32): StaticArray<StaticArray<f32>> {
  const channels = new StaticArray<StaticArray<f32>>(MAX_CHANNELS)
  for (let channel = 0; channel < MAX_CHANNELS; channel++) {
    channels[channel] = new StaticArray<f32>(frameCount)
  }
  return channels
}
