import {
  BLOCK_DEFINITIONS,
  type BlockType,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID, type BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { createTextSearch } from '@tonekiln/rig/text-search'
import { listVoicings } from '@/components/block-panel/block-sources'

export interface PickerEntry {
  definition: BlockDefinition<BlockType>
  title: string
  description: string
  params?: ParameterValues
}

const BLOCK_ENTRIES: PickerEntry[] = BLOCK_DEFINITIONS.map((definition) => ({
  definition,
  title: definition.label,
  description: definition.description,
}))

const VOICING_ENTRIES: PickerEntry[] = BLOCK_DEFINITIONS.flatMap((definition) =>
  listVoicings(definition.type).map(({ index, name, description = definition.description }) => ({
    definition,
    title: `${definition.label} · ${name}`,
    description,
    params: { [VOICING_PARAMETER_ID]: index },
  }))
)

const searchTitles = createTextSearch(({ title }: PickerEntry) => title)
const searchAllText = createTextSearch(
  ({ definition, title, description }: PickerEntry) =>
    `${title} ${description} ${definition.category}`
)

/** A `query` also finds voicings, so that "fuzz" offers the Drive block set to Fuzz. */
export function listPickerEntries(query: string): PickerEntry[] {
  if (query.trim() === '') return BLOCK_ENTRIES
  const entries = [...BLOCK_ENTRIES, ...VOICING_ENTRIES]
  return [...new Set([...searchTitles(entries, query), ...searchAllText(entries, query)])]
}
