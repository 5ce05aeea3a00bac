import { approximateSineLanes, scaleLanes } from '../../primitives/lane-math'
import { PartialAnalyzer } from './partial-analyzer'
import { Sinusoid } from './sinusoid'
import { PADDING_BINS, Spectrum } from './spectrum'

/**
 * Moves each partial, with the residual around it, to a multiple of its frequency. The bins of such
 * a region keep their relative phases, which keeps attacks sharp (Laroche and Dolson, 1999).
 */
export class ShiftedVoice {
  ratio: f32 = 1
  gain: f32 = 1
  private previousRatio: f32 = 1
  /** By how many cycles each bin's output leads its input. */
  private phaseLeads: StaticArray<f32>

  constructor(binCount: i32) {
    this.phaseLeads = new StaticArray<f32>(binCount)
  }

  reset(): void {
    this.previousRatio = this.ratio
    this.phaseLeads.fill(0)
  }

  addFrame(analyzer: PartialAnalyzer, output: Spectrum): void {
    const partials = analyzer.partials
    let startBin = 0
    for (let index = 0; index < analyzer.partialCount && this.gain > 0; index++) {
      const endBin = analyzer.getRegionEnd(index)
      this.addRegion(analyzer, partials[index], startBin, endBin, output)
      startBin = endBin
    }
    this.previousRatio = this.ratio
  }

  private addRegion(
    analyzer: PartialAnalyzer,
    partial: Sinusoid,
    startBin: i32,
    endBin: i32,
    output: Spectrum
  ): void {
    // With the mean ratio, this frame and the last agree in phase halfway through their crossfade.
    const meanRatio = (this.ratio + this.previousRatio) / 2
    const lead =
      this.phaseLeads[partial.getNearestBin()] +
      (meanRatio - 1) * partial.frequency * analyzer.hopCycles
    this.phaseLeads.fill(lead - nearest<f32>(lead), startBin, endBin)

    const frequency = partial.frequency * this.ratio
    if (frequency >= f32(output.binCount)) return
    const rotation = scaleLanes(approximateSineLanes(f32x4(lead + 0.25, lead, 0, 0)), this.gain)
    const cosine = f32x4.extract_lane(rotation, 0)
    const sine = f32x4.extract_lane(rotation, 1)
    const real = partial.real * cosine - partial.imaginary * sine
    const imaginary = partial.real * sine + partial.imaginary * cosine
    analyzer.table.addSinusoid(output, frequency, real, imaginary)

    const shiftBins = i32(nearest<f32>(frequency - partial.frequency))
    const firstBin = max(startBin, -PADDING_BINS - shiftBins)
    output.addBins(
      analyzer.residual,
      firstBin,
      min(endBin, output.binCount - shiftBins),
      shiftBins,
      cosine,
      sine
    )
  }
}
