import type { RunningPlugin } from '@tonekiln/engine/hosting/running-plugin'
import type { Block } from '@tonekiln/rig/model/preset'
import AppWindow from 'lucide-react-native/icons/app-window'
import List from 'lucide-react-native/icons/list'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { runAction } from '@/lib/run-action'
import { getServices } from '@/services/services'
import { choosePlugin, showPluginWindow } from '@/stores/plugins/plugin-actions'
import { usePluginStatus } from '@/stores/plugins/plugin-status'
import { useIsPro } from '@/stores/pro'
import { EmbeddedPluginView } from './embedded-plugin-view'
import { PluginManager } from './plugin-manager'
import { PluginParameterList } from './plugin-parameter-list'

interface InstanceButtonsProps {
  name: string
  running: RunningPlugin
  className: string
}

/** The Block Panel's buttons that choose a plug-in and open it. `isInline` puts them in one row. */
export function PluginControls({ block, isInline }: { block: Block; isInline: boolean }) {
  const [isChoosing, setIsChoosing] = useState(false)
  const status = usePluginStatus(block)
  const isPro = useIsPro()
  const { plugin } = block
  if (!isPro || !getServices().plugins) return null

  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      <Button
        icon={List}
        label={plugin?.name ?? 'Choose a plug-in'}
        aria-label={plugin && `Plug-in: ${plugin.name}`}
        aria-haspopup="dialog"
        variant={plugin ? 'secondary' : 'primary'}
        className={isInline ? 'max-w-[360px]' : 'w-full'}
        onPress={() => setIsChoosing(true)}
      />
      {plugin && status?.kind === 'running' && (
        <InstanceButtons
          name={plugin.name}
          running={status.running}
          className={isInline ? 'px-3' : 'grow px-1.5'}
        />
      )}
      {isChoosing && (
        <PluginManager
          selectedId={plugin?.id}
          onChoose={(description) => choosePlugin(block.id, description)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  )
}

function InstanceButtons({ name, running, className }: InstanceButtonsProps) {
  const [openDialog, setOpenDialog] = useState<'view' | 'parameters'>()
  const closeDialog = () => setOpenDialog(undefined)
  const { showWindow, mountView } = running.instance

  return (
    <>
      {(showWindow ?? mountView) && (
        <Button
          icon={AppWindow}
          label="Open plug-in"
          className={className}
          onPress={() =>
            showWindow ? runAction(() => showPluginWindow(running)) : setOpenDialog('view')
          }
        />
      )}
      <Button
        icon={SlidersHorizontal}
        label="Parameters"
        variant="secondary"
        className={className}
        onPress={() => setOpenDialog('parameters')}
      />
      <Dialog isOpen={openDialog === 'view'} title={name} size="lg" onClose={closeDialog}>
        <EmbeddedPluginView running={running} />
      </Dialog>
      <Dialog
        isOpen={openDialog === 'parameters'}
        title={`${name} parameters`}
        description="Pin a parameter to put it on the block, where scenes and MIDI can move it."
        isScrollable={false}
        onClose={closeDialog}>
        <PluginParameterList running={running} />
      </Dialog>
    </>
  )
}
