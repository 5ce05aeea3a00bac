export const FILTER_BLOCKS = []
