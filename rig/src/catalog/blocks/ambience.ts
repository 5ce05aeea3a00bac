export const AMBIENCE_BLOCKS = []
