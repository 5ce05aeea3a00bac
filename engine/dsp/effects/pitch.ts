import { PitchVoicing } from '../generated/parameters'
import { Effect, EffectOptions } from './effect'
import { Doubler } from './pitch/doubler'
import { Octave } from './pitch/octave'
import { Shift } from './pitch/shift'

export function createEffect(options: EffectOptions): Effect {
  if (options.voicing === PitchVoicing.Octave) return new Octave()
  if (options.voicing === PitchVoicing.Doubler) return new Doubler()
  return new Shift()
}
