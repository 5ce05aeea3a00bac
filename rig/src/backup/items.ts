import { RECORD_KINDS, type RecordKind } from '../model/records'

/** A row of the restore checklist. Banks are restored with their presets. */
export type BackupItem = Exclude<RecordKind, 'bank'>

export const BACKUP_ITEM_NAMES: Record<BackupItem, { label: string; noun: string }> = {
  preset: { label: 'Presets', noun: 'preset' },
  modelFile: { label: 'Library files', noun: 'library file' },
  midiMapping: { label: 'MIDI mappings', noun: 'MIDI mapping' },
  loop: { label: 'Loops', noun: 'loop' },
  backingTrack: { label: 'Backing tracks', noun: 'backing track' },
  setlist: { label: 'Setlists', noun: 'setlist' },
  setting: { label: 'Settings', noun: 'setting' },
}

export const BACKUP_ITEMS = Object.keys(BACKUP_ITEM_NAMES) as BackupItem[]

export function listItemKinds(items: BackupItem[]): RecordKind[] {
  return RECORD_KINDS.filter((kind) => items.includes(kind === 'bank' ? 'preset' : kind))
}
