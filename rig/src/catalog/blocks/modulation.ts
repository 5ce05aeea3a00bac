export const MODULATION_BLOCKS = []
