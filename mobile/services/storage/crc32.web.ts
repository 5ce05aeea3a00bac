/** With a JIT, fflate's own is fast enough. */
export const computeCrc32 = undefined
