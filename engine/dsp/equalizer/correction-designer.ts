import { sampleRate } from '../context'
import { TWO_PI } from '../primitives/math'
import { MatchedSection } from './matched-section'

export const CORRECTION_TAP_COUNT = 32

const COSINE_PERIOD = CORRECTION_TAP_COUNT * 4

/**
 * Designs the minimum-phase FIR filter that cancels the summed error of matched sections (after
 * Gunness and Chauhan). The cosine series of the log error is that filter's cepstrum.
 */
export class CorrectionDesigner {
  private cosines: StaticArray<f32> = new StaticArray<f32>(COSINE_PERIOD)
  private cepstrum: StaticArray<f32> = new StaticArray<f32>(CORRECTION_TAP_COUNT)

  constructor() {
    for (let index = 0; index < COSINE_PERIOD; index++) {
      this.cosines[index] = Mathf.cos((TWO_PI * f32(index)) / f32(COSINE_PERIOD))
    }
  }

  designTaps(sections: StaticArray<MatchedSection>, taps: StaticArray<f32>): void {
    this.computeCepstrum(sections)
    taps[0] = Mathf.exp(this.cepstrum[0] / 2)
    for (let tap = 1; tap < CORRECTION_TAP_COUNT; tap++) {
      let sum: f32 = 0
      for (let lag = 1; lag <= tap; lag++) sum += f32(lag) * this.cepstrum[lag] * taps[tap - lag]
      taps[tap] = sum / f32(tap)
    }
  }

  private computeCepstrum(sections: StaticArray<MatchedSection>): void {
    this.cepstrum.fill(0)
    for (let phaseStep = 1; phaseStep < COSINE_PERIOD / 2; phaseStep += 2) {
      const hertz = (sampleRate * f32(phaseStep)) / f32(COSINE_PERIOD)
      let correction: f32 = 1
      for (let index = 0; index < sections.length; index++) {
        if (sections[index].isActive()) correction *= sections[index].computeCorrection(hertz)
      }
      const weight = (Mathf.log(correction) * 2) / f32(CORRECTION_TAP_COUNT)
      for (let lag = 0; lag < CORRECTION_TAP_COUNT; lag++) {
        this.cepstrum[lag] += weight * this.cosines[(lag * phaseStep) % COSINE_PERIOD]
      }
    }
  }
}
