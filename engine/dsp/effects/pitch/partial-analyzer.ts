import { FrameLayout } from './frame-layout'
import { MAX_PEAK_COUNT, PeakFinder } from './peak-finder'
import { SinusoidEstimator } from './sinusoid-estimator'
import { Sinusoid, SinusoidTable } from './sinusoid-table'
import { Spectrum } from './spectrum'

/** Only the lowest partials are measured twice: in higher ones the same error is far fewer cents. */
const MAX_REFINED_COUNT = 32

/**
 * Splits a frame into steady sinusoids and a residual. The spectra of close notes overlap; taking
 * each out whole keeps its overlap from being shifted by its neighbour's amount.
 */
export class PartialAnalyzer {
  readonly table: SinusoidTable
  readonly residual: Spectrum
  readonly partials: StaticArray<Sinusoid> = new StaticArray<Sinusoid>(MAX_PEAK_COUNT)
  /** The cycles that a frequency of one bin completes in one hop. */
  readonly hopCycles: f32
  partialCount: i32 = 0
  private peaks: PeakFinder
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
    this.estimator = new SinusoidEstimator(table, binCount, hopCycles)
    this.isolatedEstimator = new SinusoidEstimator(table, binCount, hopCycles)
    for (let index = 0; index < MAX_PEAK_COUNT; index++) this.partials[index] = new Sinusoid()
  }

  reset(): void {
    this.estimator.current.clearBins()
    this.isolatedEstimator.current.clearBins()
    this.residual.clearBins()
  }

  analyzeFrame(packed: StaticArray<f32>): void {
    this.estimator.beginFrame().unpackBins(packed)
    this.residual.copyBins(this.estimator.current)
    this.peaks.findPeaks(this.estimator.current)
    this.extractPartials()
    this.refinePartials(min(this.partialCount, MAX_REFINED_COUNT))
  }

  private extractPartials(): void {
    this.partialCount = 0
    for (let peak = 0; peak < this.peaks.count; peak++) {
      const partial = this.partials[this.partialCount]
      partial.bin = this.peaks.bins[peak]
      if (!this.estimator.updateSinusoid(partial)) continue
      this.addToResidual(partial, -1)
      this.partialCount++
    }
    this.residual.foldNegativeBins()
  }

  /** Measures each partial again with its neighbours taken out, which removes their beating. */
  private refinePartials(count: i32): void {
    const isolated = this.isolatedEstimator.beginFrame()
    isolated.copyBins(this.residual)
    for (let index = 0; index < this.partialCount; index++) {
      this.table.addPeak(isolated, this.partials[index])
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
