import { FrameLayout } from './frame-layout'
import { PartialTracker } from './partial-tracker'
import { MAX_PEAK_COUNT, PeakFinder } from './peak-finder'
import { createSinusoids, Sinusoid } from './sinusoid'
import { SinusoidEstimator } from './sinusoid-estimator'
import { SinusoidTable } from './sinusoid-table'
import { Spectrum } from './spectrum'

/** Only the lowest partials are measured twice: in higher ones the same error is far fewer cents. */
const MAX_REFINED_COUNT = 32
/** A peak within this distance of a tracked partial is that partial. */
const MATCH_DISTANCE_BINS: f32 = 1

/**
 * Splits a frame into steady sinusoids and a residual. The spectra of close notes overlap; taking
 * each out whole keeps its overlap from being shifted by its neighbour's amount.
 */
export class PartialAnalyzer {
  readonly table: SinusoidTable
  readonly residual: Spectrum
  readonly partials: StaticArray<Sinusoid> = createSinusoids(MAX_PEAK_COUNT + MAX_REFINED_COUNT)
  /** The cycles that a frequency of one bin completes in one hop. */
  readonly hopCycles: f32
  partialCount: i32 = 0
  private peaks: PeakFinder
  private tracker: PartialTracker
  private candidate: Sinusoid = new Sinusoid()
  private estimator: SinusoidEstimator
  private isolatedEstimator: SinusoidEstimator

  constructor(layout: FrameLayout) {
    const binCount = layout.fftSize / 2
    const table = new SinusoidTable(layout)
    const hopCycles = f32(layout.hopFrames) / f32(layout.fftSize)
    this.table = table
    this.hopCycles = hopCycles
    this.residual = new Spectrum(binCount)
    this.peaks = new PeakFinder(binCount)
    this.tracker = new PartialTracker(layout, MAX_REFINED_COUNT, hopCycles)
    this.estimator = new SinusoidEstimator(table, binCount, hopCycles)
    this.isolatedEstimator = new SinusoidEstimator(table, binCount, hopCycles)
  }

  reset(): void {
    this.estimator.current.clearBins()
    this.isolatedEstimator.current.clearBins()
    this.residual.clearBins()
    this.tracker.count = 0
  }

  analyzeFrame(packed: StaticArray<f32>): void {
    this.estimator.beginFrame().unpackBins(packed)
    this.residual.copyBins(this.estimator.current)
    this.peaks.findPeaks(this.estimator.current)
    this.extractPartials()
    const refinedCount = min(this.partialCount, MAX_REFINED_COUNT)
    this.refinePartials(refinedCount)
    this.tracker.predictNextFrame(this.partials, refinedCount)
  }

  /** The first bin that is nearer to the next partial than to the one at `index`. */
  getRegionEnd(index: i32): i32 {
    if (index + 1 === this.partialCount) return this.residual.binCount
    return i32((this.partials[index].frequency + this.partials[index + 1].frequency) / 2) + 1
  }

  /** Merges the tracked partials and the other peaks, in order of frequency. */
  private extractPartials(): void {
    const predictions = this.tracker.predictions
    const candidate = this.candidate
    let nextPrediction = 0
    this.partialCount = 0
    for (let peak = 0; peak < this.peaks.count; peak++) {
      candidate.bin = this.peaks.bins[peak]
      this.estimator.updateSinusoid(candidate)
      if (!candidate.isSteady) continue
      nextPrediction = this.addPredictions(
        nextPrediction,
        candidate.frequency + MATCH_DISTANCE_BINS
      )
      const isMatched =
        nextPrediction > 0 &&
        predictions[nextPrediction - 1].frequency > candidate.frequency - MATCH_DISTANCE_BINS
      if (!isMatched) this.addPartial(candidate)
    }
    this.addPredictions(nextPrediction, f32(this.residual.binCount - 1))
    this.residual.foldNegativeBins()
  }

  /** Adds those from `index` on that lie below `endFrequency`. Returns the next one's index. */
  private addPredictions(index: i32, endFrequency: f32): i32 {
    const tracker = this.tracker
    while (index < tracker.count && tracker.predictions[index].frequency < endFrequency) {
      this.addPartial(tracker.predictions[index++])
    }
    return index
  }

  private addPartial(source: Sinusoid): void {
    this.partials[this.partialCount++].copyFrom(source)
    this.addToResidual(source, -1)
  }

  /** Measures each partial again with its neighbours taken out, which removes their beating. */
  private refinePartials(count: i32): void {
    const isolated = this.isolatedEstimator.beginFrame()
    isolated.copyBins(this.residual)
    for (let index = 0, startBin = 0; index < this.partialCount; index++) {
      const endBin = this.getRegionEnd(index)
      this.table.addPeak(isolated, this.partials[index], startBin, endBin)
      startBin = endBin
    }
    for (let index = 0; index < count; index++) {
      const partial = this.partials[index]
      this.addToResidual(partial, 1)
      this.isolatedEstimator.updateSinusoid(partial)
      this.addToResidual(partial, -1)
    }
    this.residual.foldNegativeBins()
  }

  private addToResidual(partial: Sinusoid, gain: f32): void {
    this.table.addSinusoid(
      this.residual,
      partial.frequency,
      partial.real * gain,
      partial.imaginary * gain
    )
  }
}
