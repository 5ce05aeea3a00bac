import type { PluginDescription, PluginFailure } from '@tonekiln/engine/hosting/plugin-instance'
import { createTextSearch } from '@tonekiln/rig/text-search'
import Plug from 'lucide-react-native/icons/plug'
import Plus from 'lucide-react-native/icons/plus'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useEffect, useState } from 'react'
import { FlatList, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { EmptyState } from '@/components/ui/empty-state'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { SearchField } from '@/components/ui/search-field'
import { runAction } from '@/lib/run-action'
import { getServices } from '@/services/services'
import { loadPluginList, rescanPlugins, usePluginListStore } from '@/stores/plugins/plugin-list'
import { addPlugins, describePlugin, removePlugin } from './plugin-prompts'

interface PluginManagerProps {
  selectedId?: string
  /** Makes the list a picker, which closes after a choice. */
  onChoose?: (plugin: PluginDescription) => void
  onClose: () => void
}

const searchPlugins = createTextSearch<PluginDescription>(
  (plugin) => `${plugin.name} ${describePlugin(plugin)}`
)
const searchFailures = createTextSearch<PluginFailure>(({ name }) => name)

export function PluginManager({ selectedId, onChoose, onClose }: PluginManagerProps) {
  const { plugins, failures, isLoading, errorMessage } = usePluginListStore()
  const [query, setQuery] = useState('')
  const canInstall = getServices().plugins?.installer !== undefined
  useEffect(() => void loadPluginList(), [])

  const choosePlugin = (plugin: PluginDescription) => {
    onClose()
    onChoose?.(plugin)
  }

  const addAndChoose = async () => {
    const added = await addPlugins()
    if (onChoose && added.length === 1 && selectedId === undefined) choosePlugin(added[0])
  }

  const renderPlugin = (plugin: PluginDescription) => (
    <ListRow
      title={plugin.name}
      subtitle={describePlugin(plugin)}
      isSelected={plugin.id === selectedId}
      onPress={onChoose && (() => runAction(() => choosePlugin(plugin)))}
      trailing={
        canInstall && (
          <IconButton
            icon={Trash}
            label={`Remove ${plugin.name}`}
            color="muted-foreground"
            onPress={() => runAction(() => removePlugin(plugin))}
          />
        )
      }
    />
  )

  return (
    <Dialog
      isOpen
      title={onChoose ? 'Choose a plug-in' : 'Plug-ins'}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          icon={canInstall ? Plus : RefreshCw}
          label={canInstall ? 'Add a plug-in' : 'Scan again'}
          variant={plugins.length > 0 ? 'secondary' : 'primary'}
          isLoading={isLoading}
          className="flex-1"
          onPress={() => runAction(canInstall ? addAndChoose : rescanPlugins)}
        />
      }>
      {errorMessage && <Banner tone="destructive" title={errorMessage} />}
      {plugins.length > 0 && (
        <SearchField label="Search plug-ins" value={query} onChangeText={setQuery} />
      )}
      <FlatList
        data={searchPlugins(plugins, query)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderPlugin(item)}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow pb-3"
        ListHeaderComponent={<FailureList failures={searchFailures(failures, query)} />}
        ListEmptyComponent={
          <EmptyState icon={Plug} {...describeEmptyList(plugins.length, isLoading, canInstall)} />
        }
      />
    </Dialog>
  )
}

function FailureList({ failures }: { failures: PluginFailure[] }) {
  return (
    <View>
      {failures.map(({ name, reason }, index) => (
        <ListRow
          key={index}
          icon={TriangleAlert}
          title={name}
          subtitle={reason}
          trailing={<Badge label="Failed" tone="warning" />}
        />
      ))}
    </View>
  )
}

function describeEmptyList(pluginCount: number, isLoading: boolean, canInstall: boolean) {
  if (pluginCount > 0) return { title: 'No plug-in matches', description: 'Try another word.' }
  if (isLoading) return { title: 'Looking for plug-ins…' }
  const description = canInstall
    ? 'In a browser, Tonekiln plays Web Audio Modules. Add one as a ZIP file of its folder.'
    : 'Install a plug-in effect on this device, and then scan again.'
  return { title: 'No plug-ins yet', description }
}
