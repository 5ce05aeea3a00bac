export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value))
}

export function convertDecibelsToGain(decibels: number): number {
  return 10 ** (decibels / 20)
}

export function convertGainToDecibels(gain: number): number {
  return 20 * Math.log10(gain)
}
