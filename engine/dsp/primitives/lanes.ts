export const LANE_COUNT = 4
export const WORD_BYTES = 4
export const VECTOR_BYTES = LANE_COUNT * WORD_BYTES

/** Fused in the relaxed-SIMD build. */
export function multiplyAdd(first: v128, second: v128, addend: v128): v128 {
  if (ASC_FEATURE_RELAXED_SIMD) return f32x4.relaxed_madd(first, second, addend)
  return f32x4.add(f32x4.mul(first, second), addend)
}

export function loadSplat(values: usize, index: i32): v128 {
  return v128.load32_splat(values + index * WORD_BYTES)
}

export function sumLanes(values: v128): f32 {
  const pairs = f32x4.add(values, v128.shuffle<f32>(values, values, 2, 3, 0, 1))
  return f32x4.extract_lane(pairs, 0) + f32x4.extract_lane(pairs, 1)
}
