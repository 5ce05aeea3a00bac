/** The mark on a 48 x 48 grid: a kiln's arch, with a waveform glowing inside it. */
export const MARK_SIZE = 48
export const MARK_ARCH_PATH = 'M6 22a18 18 0 0 1 36 0v19a3 3 0 0 1-3 3H9a3 3 0 0 1-3-3z'
export const MARK_WAVE_PATH =
  'M12 30h2.5c2.5 0 1.7 6 4 6c3.2 0 2-21 5.5-21s2.3 21 5.5 21c2.3 0 1.5-6 4-6H36'
export const MARK_WAVE_WIDTH = 3
