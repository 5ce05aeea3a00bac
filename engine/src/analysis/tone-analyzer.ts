import type { Preset } from '@tonekiln/rig/model/preset'
import { computeMean } from '@tonekiln/rig/statistics'
import { isolateInstrument } from '@tonekiln/rig/tone/instrument-chain'
import { UserError } from '@tonekiln/rig/user-error'
import { ANALYSIS_SAMPLE_RATE, LevelField, WindowField } from '../../protocol/analysis'
import { EngineClient, type EngineFault } from '../client/engine-client'
import type { EngineSettings } from '../client/engine-settings'
import type { PreparedResource } from '../client/resource-cache'
import { getResourceKey } from '../compiler/compile-preset'
import type { JobContext } from '../jobs/job-context'
import { encodeFields, type CommandField } from '../packets'
import { renderAligned } from '../render-preset'
import { runTask } from '../tasks'
import type { OfflineTransport } from '../transport'
import { combineSubBands } from './bands'
import { convertPowerToDecibels, type Levels } from './levels'

/** What a render needs besides the preset. */
export interface RenderEnvironment {
  settings?: Partial<EngineSettings>
  /** By `getResourceKey`. */
  resources?: Record<string, PreparedResource | undefined>
}

/** 20 ms */
const FADE_FRAMES = 960

/** Renders and measures on one offline instance. Every signal is at `ANALYSIS_SAMPLE_RATE`. */
export class ToneAnalyzer {
  private readonly faults: EngineFault[] = []

  constructor(
    private readonly transport: OfflineTransport,
    private readonly client: EngineClient
  ) {
    client.on('fault', (fault) => this.faults.push(fault))
  }

  /** The stereo output of the preset's active scene, before the Global EQ and the limiter. */
  async renderPreset(preset: Preset, input: Float32Array, frameCount = input.length) {
    await this.client.setPreset(isolateInstrument(preset))
    const channels = await renderAligned(this.client, this.transport, {
      inputs: [input],
      frameCount,
    })
    const [fault] = this.faults.splice(0)
    if (fault) throw new UserError(fault.message, { cause: fault.cause })
    return channels
  }

  async measurePresetLevels(
    preset: Preset,
    input: Float32Array,
    frameCount?: number
  ): Promise<Levels> {
    return this.measureLevels(await this.renderPreset(preset, input, frameCount))
  }

  async measurePresetSpectrum(preset: Preset, input: Float32Array): Promise<number[]> {
    return this.measureSpectrum(await this.renderPreset(preset, input))
  }

  async measureLevels([left, right = left]: Float32Array[]): Promise<Levels> {
    const columns = splitColumns(
      await this.runFloatTask('measure-levels', left, right),
      LevelField.Count
    )
    return {
      peaks: columns[LevelField.Peak],
      powers: columns[LevelField.Power],
      kWeightedPowers: columns[LevelField.KWeightedPower],
      sidePowers: columns[LevelField.SidePower],
    }
  }

  /** The level of each third-octave band, in dBFS. */
  async measureSpectrum(channels: Float32Array[]): Promise<number[]> {
    return combineSubBands(await this.measureFineSpectrum(channels))
  }

  /** The level of each sub-band, in dBFS. */
  async measureFineSpectrum(channels: Float32Array[]): Promise<number[]> {
    const channelPowers: Float32Array[] = []
    for (const samples of channels)
      channelPowers.push(await this.runFloatTask('measure-bands', fadeEnds(samples)))
    return Array.from(channelPowers[0], (_, band) =>
      convertPowerToDecibels(computeMean(channelPowers.map((powers) => powers[band])))
    )
  }

  /** For each `WindowField`, its value in every window. */
  async analyzeWindows(samples: Float32Array): Promise<number[][]> {
    return splitColumns(await this.runFloatTask('analyze-windows', samples), WindowField.Count)
  }

  computeSpectrogram(samples: Float32Array): Promise<Uint8Array> {
    return this.runSignalTask('compute-spectrogram', samples)
  }

  /** Where in `signal` the waveform of `excerpt` fits best, and how well, from 0 to 1. */
  async alignSignals(signal: Float32Array, excerpt: Float32Array) {
    const [startFrame, correlation] = await this.runFloatTask('align-signals', signal, excerpt)
    return { startFrame, correlation }
  }

  async resampleSignal(samples: Float32Array, sampleRate: number): Promise<Float32Array> {
    if (sampleRate === ANALYSIS_SAMPLE_RATE) return samples
    return this.runFloatTask('resample-signal', sampleRate, samples)
  }

  private async runFloatTask(name: string, ...inputs: (number | Float32Array)[]) {
    return new Float32Array((await this.runSignalTask(name, ...inputs)).buffer)
  }

  private runSignalTask(name: string, ...inputs: (number | Float32Array)[]) {
    return runTask(this.transport, name, encodeFields(inputs.flatMap(encodeInput)))
  }
}

/** Runs `analyze` on a new offline instance, and then disposes of it. */
export async function runAnalysis<Result>(
  { settings, resources = {} }: RenderEnvironment,
  context: JobContext,
  analyze: (analyzer: ToneAnalyzer) => Promise<Result>
): Promise<Result> {
  const transport = await context.createOfflineTransport(ANALYSIS_SAMPLE_RATE)
  try {
    const client = new EngineClient(
      transport,
      async (request) => resources[getResourceKey(request)]
    )
    client.setLimiterEnabled(false)
    // Without Pro, the Global EQ is off and blocks that need outside gear pass audio through.
    await client.setSettings({ ...settings, isPro: false, instrumentChannel: 0 })
    return await analyze(new ToneAnalyzer(transport, client))
  } finally {
    transport.dispose()
  }
}

/** A cut end is a click, whose highs would hide those of a dark cabinet. */
function fadeEnds(samples: Float32Array): Float32Array {
  const faded = samples.slice()
  for (let frame = 0; frame < FADE_FRAMES; frame++) {
    faded[frame] *= frame / FADE_FRAMES
    faded[faded.length - 1 - frame] *= frame / FADE_FRAMES
  }
  return faded
}

function encodeInput(input: number | Float32Array): CommandField[] {
  if (typeof input === 'number') return [input]
  return [input.length, new Uint8Array(input.buffer, input.byteOffset, input.byteLength)]
}

function splitColumns(rows: Float32Array, columnCount: number): number[][] {
  const columns = Array.from({ length: columnCount }, (): number[] => [])
  rows.forEach((value, index) => columns[index % columnCount].push(value))
  return columns
}
