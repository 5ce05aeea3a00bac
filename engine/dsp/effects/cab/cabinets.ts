import { FilterDesign, FilterShape } from '../../primitives/filter'

/**
 * A close-miked cabinet. The high-pass filter is the box's resonance, the bells are its standing
 * waves and the cone's breakup modes, and the low-pass pair is the cone's 24 dB per octave roll-off.
 */
export class CabinetDesign {
  filters: StaticArray<FilterDesign> = []
  /** Keeps an instrument about as loud as without the cabinet. */
  makeupDb: f32 = 0
}

/** The open back cancels the lows, and the light cone reaches high. */
const OPEN_1X12: CabinetDesign = {
  filters: [
    { shape: FilterShape.HighPass, hertz: 85, q: 0.8 },
    { hertz: 180, q: 1, gainDb: 1.5 },
    { hertz: 520, q: 1, gainDb: -3 },
    { hertz: 1250, q: 3, gainDb: -3 },
    { hertz: 2300, q: 1.6, gainDb: 4 },
    { hertz: 3200, q: 5, gainDb: -3 },
    { hertz: 4200, q: 3, gainDb: 3 },
    { shape: FilterShape.LowPass, hertz: 5400, q: 1.2 },
    { shape: FilterShape.LowPass, hertz: 7200, q: 0.6 },
  ],
  makeupDb: -1.0,
}

/** Forward upper mids and a soft top. */
const ALNICO_2X12: CabinetDesign = {
  filters: [
    { shape: FilterShape.HighPass, hertz: 80, q: 1 },
    { hertz: 380, q: 1, gainDb: -2.5 },
    { hertz: 950, q: 2, gainDb: 1.5 },
    { hertz: 1600, q: 3.5, gainDb: -4 },
    { hertz: 2700, q: 1.5, gainDb: 5.5 },
    { hertz: 3900, q: 6, gainDb: -3 },
    { hertz: 7500, q: 3, gainDb: -5 },
    { shape: FilterShape.LowPass, hertz: 5000, q: 1.3 },
    { shape: FilterShape.LowPass, hertz: 7000, q: 0.6 },
  ],
  makeupDb: -1.9,
}

/** A closed box with warm low mids and an early roll-off. */
const VINTAGE_4X12: CabinetDesign = {
  filters: [
    { shape: FilterShape.HighPass, hertz: 90, q: 1.3 },
    { hertz: 220, q: 1.4, gainDb: 1.5 },
    { hertz: 450, q: 1.2, gainDb: -3 },
    { hertz: 1450, q: 3, gainDb: -5 },
    { hertz: 2300, q: 2.2, gainDb: 5 },
    { hertz: 3600, q: 4, gainDb: 3.5 },
    { hertz: 6500, q: 3, gainDb: -6 },
    { shape: FilterShape.LowPass, hertz: 4500, q: 1.1 },
    { shape: FilterShape.LowPass, hertz: 6200, q: 0.6 },
  ],
  makeupDb: -1.2,
}

/** An oversized closed box: deep thump, scooped mids and a hard presence peak. */
const MODERN_4X12: CabinetDesign = {
  filters: [
    { shape: FilterShape.HighPass, hertz: 75, q: 1.2 },
    { hertz: 120, q: 1.6, gainDb: 3.5 },
    { hertz: 500, q: 0.8, gainDb: -4.5 },
    { hertz: 1550, q: 3.5, gainDb: -5 },
    { hertz: 2450, q: 2.2, gainDb: 5 },
    { hertz: 4000, q: 3.5, gainDb: 4 },
    { hertz: 7000, q: 2.5, gainDb: -7 },
    { shape: FilterShape.LowPass, hertz: 5000, q: 1.2 },
    { shape: FilterShape.LowPass, hertz: 6400, q: 0.6 },
  ],
  makeupDb: -0.9,
}

/** One large ported speaker: deep and dark. */
const BASS_1X15: CabinetDesign = {
  filters: [
    { shape: FilterShape.HighPass, hertz: 38, q: 0.9 },
    { hertz: 85, q: 1, gainDb: 2.5 },
    { hertz: 420, q: 0.9, gainDb: -3 },
    { hertz: 1500, q: 2, gainDb: 3 },
    { shape: FilterShape.LowPass, hertz: 2600, q: 1.1 },
    { shape: FilterShape.LowPass, hertz: 4200, q: 0.6 },
  ],
  makeupDb: -0.4,
}

/** Small speakers in sealed chambers: tight lows and present mids. */
const BASS_8X10: CabinetDesign = {
  filters: [
    { shape: FilterShape.HighPass, hertz: 48, q: 0.7 },
    { hertz: 115, q: 1.1, gainDb: 3 },
    { hertz: 330, q: 1.2, gainDb: -2.5 },
    { hertz: 800, q: 1.4, gainDb: 1.5 },
    { hertz: 2300, q: 1.8, gainDb: 4.5 },
    { shape: FilterShape.LowPass, hertz: 4000, q: 1.1 },
    { shape: FilterShape.LowPass, hertz: 5800, q: 0.6 },
  ],
  makeupDb: -2.1,
}

/** In the order of `CabVoicing`, from `Open1x12` on. */
export const CABINETS: StaticArray<CabinetDesign> = [
  OPEN_1X12,
  ALNICO_2X12,
  VINTAGE_4X12,
  MODERN_4X12,
  BASS_1X15,
  BASS_8X10,
]
