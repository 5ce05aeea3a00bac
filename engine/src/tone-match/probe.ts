import { ANALYSIS_SAMPLE_RATE } from '../../protocol/analysis'
import { InputSource } from '../../protocol/input'
import { renderRiff } from '../input/render-riff'
import type { JobContext } from '../jobs/job-context'

/** Rendering probes is nearly all of a first run, and 8 s ranked the tuning set hardly better. */
export const PROBE_FRAMES = 1.5 * ANALYSIS_SAMPLE_RATE
/** The mean RMS level of the dry playing that the character model was fitted to. */
export const TYPICAL_PLAYING_DB = -26.5

const PROBE_START_FRAME = ANALYSIS_SAMPLE_RATE

/** Open and palm-muted power chords. The character model must be fitted again if they change. */
export async function renderStandardProbe({ createOfflineTransport }: JobContext) {
  const riff = await renderRiff(
    InputSource.GuitarRiff,
    ANALYSIS_SAMPLE_RATE,
    createOfflineTransport
  )
  return riff.slice(PROBE_START_FRAME, PROBE_START_FRAME + PROBE_FRAMES)
}
