import type { RunningPlugin } from '@tonekiln/engine/hosting/running-plugin'
import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'
import { findBlock, getActiveScene, resolveBlockState } from '@tonekiln/rig/model/preset-queries'
import { findControlId } from '@tonekiln/rig/plugins/plugin-edits'
import { createTextSearch } from '@tonekiln/rig/text-search'
import { useEffect, useState } from 'react'
import { FlatList } from 'react-native'
import { SearchField } from '@/components/ui/search-field'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { adjustParameters } from '@/stores/chain-actions'
import { finishContinuousEdit, useEditorStore } from '@/stores/editor'
import { pinParameter, unpinParameter } from '@/stores/plugins/plugin-actions'
import { watchPlugin } from '@/stores/plugins/plugin-watch'
import { PluginParameterRow } from './plugin-parameter-row'

const MAX_PARAMETERS_WITHOUT_SEARCH = 12

const searchParameters = createTextSearch<PluginParameter>(({ name }) => name)

export function PluginParameterList({ running }: { running: RunningPlugin }) {
  const [query, setQuery] = useState('')
  const [values, setValues] = useState<Record<string, number>>({})
  const block = useEditorStore(({ preset }) => findBlock(preset, running.blockId))
  const scene = useEditorStore(({ preset }) => getActiveScene(preset))
  useEffect(() => watchPlugin(running, (snapshot) => setValues(snapshot.values)), [running])
  if (!block?.plugin) return null

  const { plugin } = block
  const { params } = resolveBlockState(block, scene)

  const setUnpinnedValue = (parameterId: string, value: number) => {
    setValues({ ...values, [parameterId]: value })
    void runAction(() => running.instance.setParameter(parameterId, value))
  }

  const renderParameter = (parameter: PluginParameter) => {
    const controlId = findControlId(plugin, parameter.id)
    return controlId ? (
      <PluginParameterRow
        isPinned
        parameter={parameter}
        value={params[controlId]}
        onChange={(value) => adjustParameters(parameter.name, block.id, { [controlId]: value })}
        onChangeEnd={finishContinuousEdit}
        onTogglePin={() => unpinParameter(running, parameter)}
      />
    ) : (
      <PluginParameterRow
        isPinned={false}
        parameter={parameter}
        value={values[parameter.id] ?? parameter.defaultValue}
        onChange={(value) => setUnpinnedValue(parameter.id, value)}
        onTogglePin={() => pinParameter(running, parameter)}
      />
    )
  }

  return (
    <>
      {running.parameters.length > MAX_PARAMETERS_WITHOUT_SEARCH && (
        <SearchField label="Search parameters" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={searchParameters(running.parameters, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderParameter(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1 pb-4"
        ListEmptyComponent={
          <Text variant="muted" className="py-3">
            {query ? 'No parameter matches. Try another word.' : 'This plug-in has no parameters.'}
          </Text>
        }
      />
    </>
  )
}
