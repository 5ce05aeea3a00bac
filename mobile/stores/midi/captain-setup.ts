import { writeZip } from '@tonekiln/rig/archive/zip-writer'
import { formatCaptainFiles, type CaptainOptions } from '@tonekiln/rig/midi/captain-files'
import { layOutCaptain, type CaptainPage } from '@tonekiln/rig/midi/captain-layout'
import { strToU8 } from 'fflate'
import { useMemo } from 'react'
import { getServices } from '@/services/services'
import { listRecords, useRecords } from '../records'
import { getSetting } from '../settings'
import { listPlayablePresets } from './mappings'
import { MIDI_CHANNEL } from './midi-settings'

export function useCaptainPages(): CaptainPage[] {
  const mappings = useRecords('midiMapping')
  return useMemo(() => layOutCaptain([...mappings.values()], listPlayablePresets()), [mappings])
}

export function exportCaptainSetup(firmware: CaptainOptions['firmware']): Promise<void> {
  const options = { firmware, channel: getSetting(MIDI_CHANNEL) ?? 1 }
  const pages = layOutCaptain(listRecords('midiMapping'), listPlayablePresets())
  const entries = formatCaptainFiles(pages, options).map(({ path, text }) => ({
    name: path,
    chunks: [strToU8(text)],
    isCompressed: true,
  }))
  const fileName = `Tonekiln for MIDI Captain firmware ${firmware}.zip`
  return getServices().fileExchange.exportFile(fileName, 'application/zip', writeZip(entries))
}
