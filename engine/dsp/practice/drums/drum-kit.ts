import { DrumVoice } from '../../../protocol/practice'
import { Effect } from '../../effects/effect'
import { createEffect as createReverb } from '../../effects/reverb'
import { ReverbParameter, ReverbVoicing } from '../../generated/parameters'
import { StereoBuffer } from '../../graph/stereo-buffer'
import { Ramp } from '../../primitives/ramp'
import { createCrash, createHiHat, createRide } from './cymbals'
import { Drum } from './drum'
import { createCowbell, createSideStick } from './percussion'
import { createKick, createSnare, createTom } from './shells'

const ROOM_GAIN: f32 = 0.2
/** -100 dBFS */
const SILENT_PEAK: f32 = 1e-5

/** The instruments, in the order of `DrumVoice`, in a small room. */
export class DrumKit {
  isSounding: bool = false
  private drums: StaticArray<Drum> = [
    createKick(),
    createSnare(),
    createSideStick(),
    createHiHat(26, 1),
    createHiHat(240, 0.7),
    createRide(),
    createCrash(),
    createTom(152, 120, -0.3),
    createTom(114, 150, 0.1),
    createTom(78, 190, 0.4),
    createCowbell(),
  ]
  private room: Effect = createRoom()
  private roomSignal: StereoBuffer = new StereoBuffer()
  private roomGain: Ramp = new Ramp(ROOM_GAIN)

  strike(voice: DrumVoice, velocity: f32): void {
    if (voice === DrumVoice.ClosedHat) this.drums[DrumVoice.OpenHat].choke()
    this.drums[voice].strike(velocity, 1)
    this.isSounding = true
  }

  mixDrums(signal: StereoBuffer, startFrame: i32, endFrame: i32): void {
    for (let voice = 0; this.isSounding && voice < this.drums.length; voice++) {
      this.drums[voice].mixInto(signal, startFrame, endFrame)
    }
  }

  /** Called once for each chunk while the kit sounds. */
  addRoom(signal: StereoBuffer, frameCount: i32): void {
    const roomSignal = this.roomSignal
    roomSignal.copyFrom(signal, frameCount)
    this.room.process(roomSignal.left, roomSignal.right, frameCount)
    roomSignal.applyRamp(this.roomGain, frameCount)
    signal.addBuffer(roomSignal, frameCount)
    this.isSounding = this.isAnyDrumSounding() || !roomSignal.isWithin(SILENT_PEAK, frameCount)
  }

  private isAnyDrumSounding(): bool {
    for (let voice = 0; voice < this.drums.length; voice++) {
      if (this.drums[voice].isSounding()) return true
    }
    return false
  }
}

function createRoom(): Effect {
  const room = createReverb({ voicing: ReverbVoicing.Room })
  room.setParameter(ReverbParameter.Decay, 0.5)
  room.setParameter(ReverbParameter.PreDelay, 6)
  room.setParameter(ReverbParameter.Damping, 45)
  room.setParameter(ReverbParameter.LowCut, 160)
  room.setParameter(ReverbParameter.HighCut, 8000)
  room.setParameter(ReverbParameter.Modulation, 0)
  room.reset()
  return room
}
