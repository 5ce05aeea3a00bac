import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { setParameters } from '@tonekiln/rig/edits/block-edits'
import type { Block, Preset } from '@tonekiln/rig/model/preset'
import {
  getActiveScene,
  listBlocks,
  resolveBlockState,
  usesFile,
} from '@tonekiln/rig/model/preset-queries'
import { combineCleanups } from '@/lib/combine-cleanups'
import { useAudioStore } from './audio'
import { BUFFER_FRAMES, BUFFER_SIZES } from './audio-settings'
import { applyEdit, useEditorStore } from './editor'
import { findLibraryFile } from './library-queries'
import { getSetting } from './settings'

const CHECK_INTERVAL_MS = 500
/** One dropout is not a pattern: it takes this many bad checks among the last ten. */
const MIN_BAD_CHECKS = 4
const WINDOW_CHECKS = 10
const MAX_SAFE_LOAD = 0.9
const LITE_SIZE = 0

/** Keeps `isOverloaded` in the audio store up to date. */
export function bindOverloadMonitor(client: EngineClient): () => void {
  let recentChecks: boolean[] = []
  let checkedUnderrunCount = 0
  let load = 0

  function checkOverload() {
    const { underrunCount, isOverloaded } = useAudioStore.getState()
    const isBad = underrunCount > checkedUnderrunCount || load > MAX_SAFE_LOAD
    checkedUnderrunCount = underrunCount
    recentChecks = [...recentChecks, isBad].slice(-WINDOW_CHECKS)
    const badCheckCount = recentChecks.filter(Boolean).length
    if (!isOverloaded && badCheckCount >= MIN_BAD_CHECKS) setOverloaded(true)
    if (isOverloaded && badCheckCount === 0) setOverloaded(false)
  }

  const timer = setInterval(checkOverload, CHECK_INTERVAL_MS)
  return combineCleanups(
    client.on('meters', ({ dspLoad }) => (load = dspLoad)),
    () => clearInterval(timer),
    () => setOverloaded(false)
  )
}

/** The next size above both the setting and what the device made of it. */
export function findLargerBufferSize() {
  const deviceFrames = useAudioStore.getState().format?.bufferFrames ?? 0
  return BUFFER_SIZES.find((size) => size > Math.max(deviceFrames, getSetting(BUFFER_FRAMES)))
}

export function hasFullSizeCaptures(): boolean {
  return listFullSizeCaptures(useEditorStore.getState().preset).length > 0
}

export function switchCapturesToLite(): void {
  applyEdit('Use A2 Lite', (preset) =>
    listFullSizeCaptures(preset).reduce(
      (edited, block) => setParameters(edited, block.id, { size: LITE_SIZE }),
      preset
    )
  )
}

function listFullSizeCaptures(preset: Preset): Block[] {
  return listBlocks(preset).filter((block) => {
    const { params } = resolveBlockState(block, getActiveScene(preset))
    const file = block.file && findLibraryFile(block.file.contentHash)
    return usesFile(block, params) && file?.isSlimmable && params.size !== LITE_SIZE
  })
}

function setOverloaded(isOverloaded: boolean): void {
  useAudioStore.setState({ isOverloaded })
}
