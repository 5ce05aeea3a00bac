import {
  FIRST_AUXILIARY_CHANNEL,
  MAX_BLOCK_FRAMES,
  MAX_CHANNELS,
  MAX_CHUNK_FRAMES,
} from '../../protocol/limits'
import { clearSamples, copySpan, isUsableSignal } from '../primitives/samples'

/** The current chunk of each channel. An absent input is silent until a subsystem writes it. */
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
  for (let channel = inputCount; channel < inputChannelCount; channel++) {
    clearSamples(inputChannels[channel], MAX_CHUNK_FRAMES)
  }
  inputChannelCount = inputCount
  outputChannelCount = outputCount
  auxiliaryChannelCount = auxiliaryCount
}

/** Also clears the output channels. An input chunk with a non-finite sample becomes silence. */
export function loadInputChunks(frameOffset: i32, frameCount: i32): void {
  for (let index = 0; index < inputChannelCount + auxiliaryChannelCount; index++) {
    const channel = getChannel(index, inputChannelCount)
    const samples = inputChannels[channel]
    copyFrames(samples, 0, inputBlocks[channel], frameOffset, frameCount)
    if (!isUsableSignal(samples, frameCount)) clearSamples(samples, frameCount)
  }
  // The output stage works on pairs, so it also reads the channel after an odd last one.
  const pairedCount = (outputChannelCount + 1) & ~1
  for (let index = 0; index < pairedCount + auxiliaryChannelCount; index++) {
    clearSamples(outputChannels[getChannel(index, pairedCount)], frameCount)
  }
}

export function storeOutputChunks(frameOffset: i32, frameCount: i32): void {
  for (let index = 0; index < outputChannelCount + auxiliaryChannelCount; index++) {
    const channel = getChannel(index, outputChannelCount)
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
  copySpan(targetAddress, sourceAddress, frameCount)
}

/** `index` counts the device's channels and then the auxiliary ones. */
function getChannel(index: i32, deviceChannelCount: i32): i32 {
  return index < deviceChannelCount ? index : FIRST_AUXILIARY_CHANNEL + index - deviceChannelCount
}

function createChannels(frameCount: i32): StaticArray<StaticArray<f32>> {
  const channels = new StaticArray<StaticArray<f32>>(MAX_CHANNELS)
  for (let channel = 0; channel < MAX_CHANNELS; channel++) {
    channels[channel] = new StaticArray<f32>(frameCount)
  }
  return channels
}
