import { MAX_SAMPLE_RATE, MIN_SAMPLE_RATE } from '../../protocol/limits'
import { sampleRate } from '../context'
import {
  ENERGY_STEP_COUNT,
  ImpulseResponseHeader,
  MAX_IMPULSE_RESPONSE_FRAMES,
  getKernelOffset,
} from '../convolution/impulse-response'
import { ResponseChannels, getPaddingFrames } from '../convolution/response-channels'
import { writeKernel } from '../convolution/write-kernel'
import { canAllocate } from '../runtime/arena'
import { PayloadReader } from '../runtime/payload-reader'
import { TaskOutput } from '../runtime/task-output'

/** Five working copies and the spectra, which are twice as large, for each of two channels. */
const WORKING_BYTES_PER_FRAME = 56
const FIXED_WORKING_BYTES = 2 * 1024 * 1024

/** Input: the file's rate, isRaw, the channel count, the frame count, then planar f32 samples. */
export function runTask(input: PayloadReader): TaskOutput | null {
  const deviceRate = i32(sampleRate)
  const fileRate = input.readI32InRange(MIN_SAMPLE_RATE, MAX_SAMPLE_RATE)
  const isRaw = input.readBool()
  const channelCount = input.readI32InRange(1, 2)
  const frameCount = input.readI32InRange(1, MAX_IMPULSE_RESPONSE_FRAMES)
  const samples = input.readBytes((channelCount * frameCount) << 2)
  if (!input.isValid || !hasRoom(frameCount, fileRate, deviceRate)) return null

  const response = new ResponseChannels(copyChannels(samples, channelCount, frameCount))
  if (!isRaw) response.trimOnset()
  if (fileRate !== deviceRate) response.convertRate(fileRate, deviceRate)
  if (!isRaw) response.normalizeEnergy()
  return writeResource(response)
}

function hasRoom(frameCount: i32, fileRate: i32, deviceRate: i32): bool {
  const paddedFrames = i64(frameCount + 2 * getPaddingFrames(fileRate, deviceRate))
  const longestFrames = (paddedFrames * max(fileRate, deviceRate)) / fileRate
  return canAllocate(longestFrames * WORKING_BYTES_PER_FRAME + FIXED_WORKING_BYTES)
}

function copyChannels(
  samples: usize,
  channelCount: i32,
  frameCount: i32
): StaticArray<StaticArray<f32>> {
  const channels = new StaticArray<StaticArray<f32>>(channelCount)
  const byteLength = usize(frameCount) << 2
  for (let channel = 0; channel < channelCount; channel++) {
    channels[channel] = new StaticArray<f32>(frameCount)
    memory.copy(
      changetype<usize>(channels[channel]),
      samples + usize(channel) * byteLength,
      byteLength
    )
  }
  return channels
}

function writeResource(response: ResponseChannels): TaskOutput {
  const channels = response.channels
  const frameCount = channels[0].length
  const bytes = new StaticArray<u8>(getKernelOffset(channels.length, frameCount))
  const header = changetype<ImpulseResponseHeader>(bytes)
  header.channelCount = channels.length
  header.frameCount = frameCount
  header.preRingFrames = response.preRingFrames
  writeEnergyShares(header, response.measureEnergyCurve())
  for (let channel = 0; channel < channels.length; channel++) {
    writeKernel(
      channels[channel],
      changetype<usize>(bytes) + usize(getKernelOffset(channel, frameCount))
    )
  }
  return new TaskOutput(changetype<usize>(bytes), bytes.length)
}

function writeEnergyShares(header: ImpulseResponseHeader, energies: StaticArray<f64>): void {
  const total = energies[ENERGY_STEP_COUNT - 1]
  for (let step = 0; step < ENERGY_STEP_COUNT; step++) {
    header.setEnergyShare(step, energies[step] < total ? f32(energies[step] / total) : 1)
  }
}
