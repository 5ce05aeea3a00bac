/** The first frame of each sound that follows at least `gapFrames` below `threshold`. */
export function findOnsets(samples, threshold = 1e-4, gapFrames = 500) {
  const onsets = []
  let lastLoudFrame = -Infinity
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) <= threshold) return
    if (frame - lastLoudFrame > gapFrames) onsets.push(frame)
    lastLoudFrame = frame
  })
  return onsets
}

export function createImpulses(frameCount, frames, amplitude = 0.2) {
  const samples = new Float32Array(frameCount)
  for (const frame of frames) samples[Math.round(frame)] = amplitude
  return samples
}
