import { AmpParameter } from '../../generated/parameters'
import { CapturePlayer } from '../../neural/capture-player'
import { FilterShape } from '../../primitives/filter'
import { OnePole } from '../../primitives/one-pole'
import { EffectOptions } from '../effect'
import { MonoAmp, ToneBand } from './mono-amp'

const BASS_HERTZ: f32 = 150
const MIDDLE_HERTZ: f32 = 550
const TREBLE_HERTZ: f32 = 1800
const DC_FILTER_HERTZ: f32 = 5

/** A capture holds its amp's tone settings, so these controls follow it and are flat at 0 dB. */
export class CaptureAmp extends MonoAmp {
  private player: CapturePlayer
  private dcFilter: OnePole = new OnePole(DC_FILTER_HERTZ)

  constructor(options: EffectOptions) {
    super()
    this.player = new CapturePlayer(options.resource)
    this.calibrationDb = options.calibrationDb
  }

  setParameter(index: i32, value: f32): void {
    switch (index) {
      case AmpParameter.Bass:
        return this.setToneBand(ToneBand.Bass, FilterShape.LowShelf, BASS_HERTZ, value)
      case AmpParameter.Middle:
        return this.setToneBand(ToneBand.Middle, FilterShape.Bell, MIDDLE_HERTZ, value)
      case AmpParameter.Treble:
        return this.setToneBand(ToneBand.Treble, FilterShape.HighShelf, TREBLE_HERTZ, value)
      default:
        super.setParameter(index, value)
    }
  }

  reset(): void {
    super.reset()
    this.player.reset()
    this.dcFilter.reset()
  }

  getLatencyFrames(): i32 {
    return this.player.getLatencyFrames()
  }

  protected amplifySamples(samples: StaticArray<f32>, frameCount: i32): void {
    this.player.process(samples, frameCount)
    if (this.player.getIsRaw()) return
    // Without the idle offset the filter starts settled, so a new block does not thump.
    this.dcFilter.processHighPassChunk(samples, frameCount, this.player.getIdleOutput())
  }
}
