/** +12 dB, the top of every practice level. */
export const MAX_GAIN: f32 = 4
