import {
  ANALYSIS_SAMPLE_RATE,
  OCTAVE_COUNT,
  SPAN_COUNT,
  SPAN_OCTAVES,
  WINDOW_FRAMES,
  WindowField,
} from '../../protocol/analysis'
import { getImaginaryIndex, getRealIndex, getSpectrumLength } from '../primitives/fft'
import { AnalyticMoments } from './analytic-moments'
import { designWhiteningFilter } from './whitening-filter'
import {
  MIN_POWER,
  WindowedTransform,
  convertPowerToDecibels,
  getBinPower,
  multiplyBin,
} from './windowed-transform'

const LOWEST_OCTAVE_HERTZ = 125
/** The periods of 1.5 kHz and 75 Hz. */
const MIN_LAG_FRAMES = 32
const MAX_LAG_FRAMES = 640

/** Measures windows of a signal after removing its long-term spectrum, which an EQ could change. */
export class WindowAnalyzer {
  /** The results for the last window, by `WindowField`. */
  readonly fields: StaticArray<f32> = new StaticArray<f32>(WindowField.Count)
  private transform: WindowedTransform
  private whiteningFilter: StaticArray<f32>
  private moments: AnalyticMoments
  private previousLevelsDb: StaticArray<f32> = new StaticArray<f32>(WINDOW_FRAMES >> 1)
  private partialSpectrum: StaticArray<f32> = new StaticArray<f32>(getSpectrumLength(WINDOW_FRAMES))
  private waveform: StaticArray<f32> = new StaticArray<f32>(WINDOW_FRAMES)

  constructor(private samples: StaticArray<f32>) {
    const transform = new WindowedTransform(WINDOW_FRAMES)
    this.transform = transform
    this.whiteningFilter = designWhiteningFilter(samples, transform)
    this.moments = new AnalyticMoments(transform.fft)
  }

  analyzeWindow(startFrame: i32): void {
    const lowBin = getOctaveBin(0)
    const highBin = getOctaveBin(OCTAVE_COUNT)
    const filter = this.whiteningFilter
    this.transform.transformWindow(this.samples, startFrame)
    for (let bin = lowBin; bin < highBin; bin++) {
      multiplyBin(
        this.transform.spectrum,
        bin,
        filter[getRealIndex(bin)],
        filter[getImaginaryIndex(bin)]
      )
    }
    for (let octave = 0; octave < OCTAVE_COUNT; octave++) this.measureOctave(octave)
    for (let span = 0; span < SPAN_COUNT; span++) this.measureSpan(span)
    this.synthesizeWaveform(lowBin, highBin)
    this.fields[WindowField.BroadbandKurtosisDb] = measureKurtosisDb(this.waveform)
    this.fields[WindowField.Skewness] = measureSkewness(this.waveform)
    this.measureAutocorrelation(lowBin, highBin)
  }

  private measureOctave(octave: i32): void {
    const lowBin = getOctaveBin(octave)
    const highBin = getOctaveBin(octave + 1)
    const binCount = f32(highBin - lowBin)
    let powerSum: f32 = 0
    let levelSumDb: f32 = 0
    let changeSumDb: f32 = 0
    for (let bin = lowBin; bin < highBin; bin++) {
      const power = getBinPower(this.transform.spectrum, bin)
      const levelDb = convertPowerToDecibels(power)
      powerSum += power
      levelSumDb += levelDb
      changeSumDb += abs(levelDb - this.previousLevelsDb[bin])
      this.previousLevelsDb[bin] = levelDb
    }
    const octaveLevelDb = convertPowerToDecibels(powerSum / binCount)
    this.synthesizeWaveform(lowBin, highBin)
    this.fields[WindowField.LevelDb + octave] = octaveLevelDb
    this.fields[WindowField.FlatnessDb + octave] = levelSumDb / binCount - octaveLevelDb
    this.fields[WindowField.FluxDb + octave] = changeSumDb / binCount
    this.fields[WindowField.KurtosisDb + octave] = measureKurtosisDb(this.waveform)
  }

  private measureSpan(span: i32): void {
    const moments = this.moments
    moments.measureBins(
      this.transform.spectrum,
      getOctaveBin(span),
      getOctaveBin(span + SPAN_OCTAVES)
    )
    this.fields[WindowField.AsymmetryReal + span] = moments.skewnessReal
    this.fields[WindowField.AsymmetryImaginary + span] = moments.skewnessImaginary
    this.fields[WindowField.EnvelopeKurtosisDb + span] = convertPowerToDecibels(moments.kurtosis)
  }

  private synthesizeWaveform(lowBin: i32, highBin: i32): void {
    const spectrum = this.transform.spectrum
    this.partialSpectrum.fill(0)
    for (let bin = lowBin; bin < highBin; bin++) {
      this.partialSpectrum[getRealIndex(bin)] = spectrum[getRealIndex(bin)]
      this.partialSpectrum[getImaginaryIndex(bin)] = spectrum[getImaginaryIndex(bin)]
    }
    this.transform.fft.inverse(this.partialSpectrum, this.waveform)
  }

  /** Symmetric clipping makes odd harmonics, which correlate negatively at half the period. */
  private measureAutocorrelation(lowBin: i32, highBin: i32): void {
    const correlations = this.waveform
    this.partialSpectrum.fill(0)
    for (let bin = lowBin; bin < highBin; bin++) {
      this.partialSpectrum[getRealIndex(bin)] = getBinPower(this.transform.spectrum, bin) / f32(bin)
    }
    this.transform.fft.inverse(this.partialSpectrum, correlations)
    let highest: f32 = 0
    let lowest: f32 = 0
    for (let lag = MIN_LAG_FRAMES; lag <= MAX_LAG_FRAMES; lag++) {
      highest = max(highest, correlations[lag])
      lowest = min(lowest, correlations[lag])
    }
    this.fields[WindowField.MaxAutocorrelation] = highest / (correlations[0] + MIN_POWER)
    this.fields[WindowField.MinAutocorrelation] = lowest / (correlations[0] + MIN_POWER)
  }
}

function getOctaveBin(octave: i32): i32 {
  return ((LOWEST_OCTAVE_HERTZ << octave) * WINDOW_FRAMES) / ANALYSIS_SAMPLE_RATE
}

function measureKurtosisDb(samples: StaticArray<f32>): f32 {
  let squareSum: f64 = MIN_POWER
  let fourthPowerSum: f64 = 0
  for (let frame = 0; frame < WINDOW_FRAMES; frame++) {
    const square = f64(samples[frame]) * samples[frame]
    squareSum += square
    fourthPowerSum += square * square
  }
  return convertPowerToDecibels(f32((fourthPowerSum * WINDOW_FRAMES) / (squareSum * squareSum)))
}

function measureSkewness(samples: StaticArray<f32>): f32 {
  let squareSum: f64 = MIN_POWER
  let cubeSum: f64 = 0
  for (let frame = 0; frame < WINDOW_FRAMES; frame++) {
    const sample = f64(samples[frame])
    squareSum += sample * sample
    cubeSum += sample * sample * sample
  }
  return f32((cubeSum / squareSum) * Math.sqrt(f64(WINDOW_FRAMES) / squareSum))
}
