import { getBlock } from '@tonekiln/rig/model/preset-queries'
import { memo } from 'react'
import { MenuButton } from '@/components/ui/menu-button'
import { Switch } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { getOpenPreset, toggleBypass } from '@/stores/chain-actions'
import { listBlockMenuItems } from './block-menu'
import { SceneMark } from './scene-mark'

interface BlockActionsProps {
  blockId: string
  label: string
  /** Undefined for a Split or a Mixer, which cannot be bypassed. */
  isBypassed: boolean | undefined
  isBypassPerScene: boolean
}

/** The controls in the Block Panel's header. */
export const BlockActions = memo(function BlockActions({
  blockId,
  label,
  isBypassed,
  isBypassPerScene,
}: BlockActionsProps) {
  const readBlock = () => getBlock(getOpenPreset(), blockId)
  return (
    <>
      {isBypassPerScene && <SceneMark className="mr-1" />}
      {isBypassed !== undefined && (
        <>
          <Text aria-hidden variant="label" className="mr-0.5 min-w-6 text-right">
            {isBypassed ? 'Off' : 'On'}
          </Text>
          <Switch
            label={`${label} on`}
            value={!isBypassed}
            onChange={() => toggleBypass(readBlock())}
          />
        </>
      )}
      <MenuButton
        label="Block options"
        title={label}
        items={() => listBlockMenuItems(readBlock())}
      />
    </>
  )
})
