import { approximateSineLanes, clampLanes, scaleLanes } from '../../primitives/lane-math'

/** A sine that rises faster than it falls when `skew`, a phase warp in cycles, is positive. */
export function computeSkewedSine(phases: v128, skew: f32): v128 {
  return approximateSineLanes(f32x4.add(phases, scaleLanes(approximateSineLanes(phases), skew)))
}

/** Amplifies `wave` and clips it to ±1 with rounded corners, which do not click. */
export function flattenCrests(wave: v128, steepness: f32): v128 {
  return approximateSineLanes(scaleLanes(clampLanes(scaleLanes(wave, steepness), -1, 1), 0.25))
}
