import { AmpVoicing } from '../generated/parameters'
import { measureCapture } from '../neural/program'
import { BuiltInAmp } from './amp/built-in-amp'
import { CaptureAmp } from './amp/capture-amp'
import { VOICES } from './amp/voices'
import { Effect, EffectOptions } from './effect'
import { PassThrough } from './pass-through'

export function createEffect(options: EffectOptions): Effect {
  if (options.voicing !== AmpVoicing.Capture) {
    return new BuiltInAmp(VOICES[options.voicing - AmpVoicing.Clean])
  }
  if (options.resource === 0) return new PassThrough()
  return new CaptureAmp(options)
}

export function measureResource(resource: usize, byteLength: i32): i32 {
  return measureCapture(resource, byteLength)
}
