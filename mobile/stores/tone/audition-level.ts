import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import { subscribeToInput } from '@tonekiln/engine/input/input-tap'
import { getServices } from '@/services/services'
import { getInstrumentChannel } from '../audio'
import { getStreamSampleRate } from '../audio-files'
import { useEditorStore } from '../editor'
import { bindToEngine } from '../engine'
import { loadRenderEnvironment } from '../render-environment'
import { useAuditionStore } from './audition'

const MATCH_SECONDS = 3
const UPDATE_SECONDS = 1.5
/** Quieter input is a fading note or hum, which says nothing about the level of playing. */
const MIN_PLAYING_DB = -40
/** Soft playing can ask a clean B for a gain that the next hard chord would make painful. */
const MAX_BOOST_DB = 12

/**
 * Keeps B at the RMS level of A. Only one of them plays, so both are rendered in the background
 * from the last `MATCH_SECONDS` of the dry input.
 */
export function followPlayingLevel(): () => void {
  return bindToEngine(({ connection }) => {
    const sampleRate = getStreamSampleRate()
    const recentInput = new Float32Array(MATCH_SECONDS * sampleRate)
    let framesUntilUpdate = recentInput.length
    let isUpdating = false
    return subscribeToInput(connection, getInstrumentChannel(), (samples) => {
      recentInput.copyWithin(0, samples.length).set(samples, recentInput.length - samples.length)
      framesUntilUpdate -= samples.length
      if (framesUntilUpdate > 0 || isUpdating) return
      framesUntilUpdate = UPDATE_SECONDS * sampleRate
      isUpdating = true
      updateCorrection(recentInput.slice(), sampleRate)
        .catch((error: unknown) => console.warn('Matching the levels of A and B failed', error))
        .finally(() => (isUpdating = false))
    })
  })
}

async function updateCorrection(input: Float32Array, sampleRate: number): Promise<void> {
  const { preset } = useEditorStore.getState()
  const { proposal, levelChangeDb } = useAuditionStore.getState()
  if (!proposal) return
  const environment = await loadRenderEnvironment([preset, proposal], ANALYSIS_SAMPLE_RATE)
  const differenceDb = await getServices().jobs.runJob('compareLevels', {
    ...environment,
    presets: [preset, proposal],
    input,
    sampleRate,
    minInputDb: MIN_PLAYING_DB,
  })
  if (differenceDb === undefined || proposal !== useAuditionStore.getState().proposal) return
  useAuditionStore.setState({ correctionDb: Math.min(levelChangeDb - differenceDb, MAX_BOOST_DB) })
}
