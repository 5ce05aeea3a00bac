import {
  computeDecayFactor,
  flushDenormal,
  getMaximum,
  interpolateLinear,
} from '../../primitives/math'
import { CompressorCircuit } from './circuits'

const SLOW_RELEASE_MILLISECONDS: f32 = 900

/**
 * Applies attack and release to a gain reduction in decibels: the decoupled peak detector of
 * Giannoulis, Massberg and Reiss (2012), with a second, slower release stage.
 */
export class ReductionSmoother {
  private attackFactor: f32
  private releaseFactor: f32
  private averageFactor: f32 = computeDecayFactor(SLOW_RELEASE_MILLISECONDS)
  private peakDb: f32 = 0
  private averageDb: f32 = 0
  private outputDb: f32 = 0

  constructor(private circuit: CompressorCircuit) {
    this.attackFactor = computeDecayFactor(circuit.attackMilliseconds)
    this.releaseFactor = computeDecayFactor(circuit.releaseMilliseconds)
  }

  setAttack(milliseconds: f32): void {
    this.attackFactor = computeDecayFactor(milliseconds)
  }

  setRelease(milliseconds: f32): void {
    this.releaseFactor = computeDecayFactor(milliseconds)
  }

  reset(): void {
    this.peakDb = 0
    this.averageDb = 0
    this.outputDb = 0
  }

  smoothChunk(reductionsDb: StaticArray<f32>, frameCount: i32): void {
    const circuit = this.circuit
    let peakDb = this.peakDb
    let averageDb = this.averageDb
    let outputDb = this.outputDb
    for (let frame = 0; frame < frameCount; frame++) {
      const targetDb = reductionsDb[frame]
      peakDb = getMaximum(targetDb, interpolateLinear(targetDb, peakDb, this.releaseFactor))
      averageDb = interpolateLinear(peakDb, averageDb, this.averageFactor)
      const heldDb = peakDb + getMaximum(averageDb - peakDb, 0) * circuit.slowReleaseShare
      outputDb = interpolateLinear(heldDb, outputDb, this.attackFactor)
      reductionsDb[frame] = getMaximum(outputDb, heldDb - circuit.maxOvershootDb)
    }
    this.peakDb = flushDenormal(peakDb)
    this.averageDb = flushDenormal(averageDb)
    this.outputDb = flushDenormal(outputDb)
  }
}
