import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { INPUT_FILE_CODES, setInputSource } from '@tonekiln/engine/input/input-source'
import { InputSource } from '@tonekiln/engine/protocol/input'
import { servePages } from '@tonekiln/engine/streaming/paged-audio'
import { combineCleanups } from '@/lib/combine-cleanups'
import { reportError } from '@/lib/run-action'
import { getInstrumentChannel } from '../audio'
import { INPUT_FILE, INPUT_SOURCE, type InputSourceName } from '../audio-settings'
import { loadInputFile } from '../input-file'
import { getSetting, subscribeToSetting } from '../settings'

const ENGINE_SOURCES: Record<InputSourceName, InputSource> = {
  device: InputSource.Device,
  'guitar-riff': InputSource.GuitarRiff,
  'bass-riff': InputSource.BassRiff,
  file: InputSource.File,
}

export function bindInputSource(client: EngineClient): () => void {
  let stopFile: (() => void) | undefined

  function applySource() {
    const source = getSetting(INPUT_SOURCE)
    setInputSource(client.connection, ENGINE_SOURCES[source], getInstrumentChannel())
    stopFile?.()
    stopFile = source === 'file' ? serveInputFile(client) : undefined
  }

  applySource()
  return combineCleanups(
    subscribeToSetting(INPUT_SOURCE, applySource),
    subscribeToSetting(INPUT_FILE, applySource),
    () => stopFile?.()
  )
}

/** The returned function stops it, also while the file is still being decoded. */
function serveInputFile({ connection }: EngineClient): () => void {
  const lifetime = new AbortController()

  async function loadAndServe() {
    const audio = await loadInputFile()
    if (lifetime.signal.aborted) return audio.dispose()
    const stopServing = servePages(connection, INPUT_FILE_CODES, audio, reportError)
    lifetime.signal.addEventListener(
      'abort',
      combineCleanups(stopServing, () => audio.dispose())
    )
  }

  loadAndServe().catch(reportError)
  return () => lifetime.abort()
}
