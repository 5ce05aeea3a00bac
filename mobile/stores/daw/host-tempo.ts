import { create } from 'zustand'

/** In beats per minute. Undefined outside a DAW, and in one that states no tempo. */
export const useHostTempo = create<number | undefined>(() => undefined)
