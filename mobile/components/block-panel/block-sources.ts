import {
  findParameter,
  getBlockDefinition,
  type BlockType,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID } from '@tonekiln/rig/catalog/definition'
import { setBlockFile } from '@tonekiln/rig/edits/block-edits'
import { getFileKind } from '@tonekiln/rig/library/library-search'
import { createFileReference, type ModelFile } from '@tonekiln/rig/model/library'
import type { Block } from '@tonekiln/rig/model/preset'
import { findBlock, usesFile } from '@tonekiln/rig/model/preset-queries'
import { createTextSearch } from '@tonekiln/rig/text-search'
import { UserError } from '@tonekiln/rig/user-error'
import { useMemo } from 'react'
import { adjustParameters, getOpenPreset } from '@/stores/chain-actions'
import { applyContinuousEdit, finishContinuousEdit } from '@/stores/editor'
import { pickAndImportFiles } from '@/stores/library-import'
import { useLibraryFiles } from '@/stores/library-queries'

export interface Voicing {
  index: number
  name: string
  description?: string
}

/** What a block plays: one of its built-in voicings, or a library file. */
export type BlockSource = Voicing | ModelFile

/** Primitives only, so that the pickers do not re-render while a knob turns. */
export interface SourcePickerProps {
  blockId: string
  blockType: BlockType
  selectedKey: string | undefined
}

export const FILE_NOUNS = { capture: 'captures', 'impulse-response': 'IRs' }

const searchVoicings = createTextSearch(
  ({ name, description = '' }: Voicing) => `${name} ${description}`
)

export function listVoicings(type: BlockType): Voicing[] {
  const parameter = findParameter(type, VOICING_PARAMETER_ID)
  if (parameter?.kind !== 'choice') return []
  const voicings = parameter.options.map(({ label, description }, index) => ({
    index,
    name: label,
    description,
  }))
  return getBlockDefinition(type).fileKind ? voicings.slice(1) : voicings
}

export function useBlockSources(type: BlockType, query = ''): BlockSource[] {
  const { fileKind } = getBlockDefinition(type)
  const files = useLibraryFiles({ query, fileKind })
  return useMemo(
    () => [...(fileKind ? files : []), ...searchVoicings(listVoicings(type), query)],
    [type, query, fileKind, files]
  )
}

export function isFileSource(source: BlockSource): source is ModelFile {
  return 'contentHash' in source
}

export function getSourceKey(source: BlockSource): string {
  return isFileSource(source) ? source.contentHash : String(source.index)
}

export function getSelectedSourceKey(block: Block, params: ParameterValues): string | undefined {
  return usesFile(block, params) ? block.file?.contentHash : String(params[VOICING_PARAMETER_ID])
}

/** Plays `source` at once. Successive auditions share one undo step. */
export function auditionSource(
  { blockId, blockType }: SourcePickerProps,
  source: BlockSource
): void {
  const label = `Change ${getBlockDefinition(blockType).label}`
  if (isFileSource(source)) {
    applyContinuousEdit(label, (preset) =>
      setBlockFile(preset, blockId, createFileReference(source))
    )
  } else {
    adjustParameters(label, blockId, { [VOICING_PARAMETER_ID]: source.index })
  }
}

/** Imports the picked files, and plays the block's own or else the first that fits. */
export async function importSource(picker: SourcePickerProps): Promise<void> {
  const { fileKind, label } = getBlockDefinition(picker.blockType)
  const files = await pickAndImportFiles()
  const block = findBlock(getOpenPreset(), picker.blockId)
  if (files.length === 0 || !block) return
  const file =
    files.find(({ contentHash }) => contentHash === block.file?.contentHash) ??
    files.find((candidate) => getFileKind(candidate) === fileKind)
  if (!file)
    throw new UserError(`"${files[0].name}" is in your library, but an ${label} can't play it.`)
  auditionSource(picker, file)
  finishContinuousEdit()
}
