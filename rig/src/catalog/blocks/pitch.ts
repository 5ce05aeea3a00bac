export const PITCH_BLOCKS = []
