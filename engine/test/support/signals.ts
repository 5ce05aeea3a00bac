export const DEFAULT_SAMPLE_RATE = 48_000

const PLUCK_HARMONIC_COUNT = 16
/** Where the string is plucked, as a fraction of its length. */
const PLUCK_POSITION = 0.22

export interface SignalOptions {
  seconds?: number
  /** The peak value. */
  amplitude?: number
  sampleRate?: number
}

export function createSine(hertz: number, options: SignalOptions = {}) {
  return createSignal((time) => Math.sin(2 * Math.PI * hertz * time), options)
}

/** A sine that fades in and out along a Hann window. */
export function createToneBurst(hertz: number, options: SignalOptions = {}) {
  return createSine(hertz, options).map(
    (sample, frame, { length }) => sample * Math.sin((Math.PI * frame) / length) ** 2
  )
}

/** Uniform white noise. The same `seed` gives the same samples. */
export function createNoise({ seed = 1, ...options }: SignalOptions & { seed?: number } = {}) {
  let state = seed
  return createSignal(() => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0
    return state / 2 ** 31
  }, options)
}

export function createImpulse(options: SignalOptions = {}) {
  return createSignal((time) => Number(time === 0), { amplitude: 1, ...options })
}

export function createSilence(options: SignalOptions = {}) {
  return createSignal(() => 0, options)
}

/** An ideal plucked string: exact harmonics of `hertz`, of which the higher decay sooner. */
export function createPluckedNote(hertz: number, options: SignalOptions = {}) {
  const { amplitude, sampleRate } = applyDefaults(options)
  const samples = createSilence(options)
  const harmonicCount = Math.min(PLUCK_HARMONIC_COUNT, Math.floor(sampleRate / 2 / hertz))
  for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
    const radiansPerFrame = (2 * Math.PI * hertz * harmonic) / sampleRate
    const decayFactor = Math.exp(-(0.8 + 0.4 * harmonic) / sampleRate)
    let level = Math.sin(Math.PI * harmonic * PLUCK_POSITION) / harmonic
    for (let frame = 0; frame < samples.length; frame++, level *= decayFactor) {
      samples[frame] += level * Math.sin(radiansPerFrame * frame)
    }
  }
  const peak = samples.reduce((largest, sample) => Math.max(largest, Math.abs(sample)), 0)
  return scaleSignal(samples, amplitude / peak)
}

/** Samples `getValue`, a function of time in seconds, and scales it by the amplitude. */
export function createSignal(getValue: (time: number) => number, options: SignalOptions = {}) {
  const { seconds, amplitude, sampleRate } = applyDefaults(options)
  const samples = new Float32Array(Math.round(seconds * sampleRate))
  for (let frame = 0; frame < samples.length; frame++) {
    samples[frame] = amplitude * getValue(frame / sampleRate)
  }
  return samples
}

export function scaleSignal(samples: Float32Array, gain: number) {
  return samples.map((sample) => sample * gain)
}

/** The sum of `signals`, as long as the longest. */
export function mixSignals(...signals: Float32Array[]) {
  const sum = new Float32Array(Math.max(...signals.map(({ length }) => length)))
  for (const samples of signals) samples.forEach((sample, frame) => (sum[frame] += sample))
  return sum
}

export function concatenateSignals(...signals: Float32Array[]) {
  const joined = new Float32Array(signals.reduce((total, { length }) => total + length, 0))
  let offset = 0
  for (const samples of signals) {
    joined.set(samples, offset)
    offset += samples.length
  }
  return joined
}

/** A view of `samples` between two times. */
export function sliceSeconds(
  samples: Float32Array,
  startSeconds: number,
  endSeconds = Infinity,
  sampleRate = DEFAULT_SAMPLE_RATE
) {
  return samples.subarray(
    Math.round(startSeconds * sampleRate),
    Math.round(endSeconds * sampleRate)
  )
}

function applyDefaults(options: SignalOptions) {
  const { seconds = 1, amplitude = 0.25, sampleRate = DEFAULT_SAMPLE_RATE } = options
  return { seconds, amplitude, sampleRate }
}
