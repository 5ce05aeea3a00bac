import { getParameterName } from '@tonekiln/rig/catalog/parameter-values'
import { isParameterPerScene } from '@tonekiln/rig/model/preset-queries'
import { memo } from 'react'
import { adjustParameters } from '@/stores/chain-actions'
import { finishContinuousEdit, useEditorStore } from '@/stores/editor'
import { ParameterControl, type ParameterControlProps } from './parameter-control'
import { listParameterMenuItems } from './parameter-menu'

interface BlockParameterProps extends Pick<
  ParameterControlProps,
  'parameter' | 'value' | 'color' | 'isLarge' | 'isSlider'
> {
  blockId: string
}

/** A parameter control bound to a block of the open preset. */
export const BlockParameter = memo(function BlockParameter({
  blockId,
  ...controlProps
}: BlockParameterProps) {
  const { parameter } = controlProps
  const isPerScene = useEditorStore(({ preset }) =>
    isParameterPerScene(preset, blockId, parameter.id)
  )
  return (
    <ParameterControl
      {...controlProps}
      isPerScene={isPerScene}
      onChange={(value) =>
        adjustParameters(getParameterName(parameter), blockId, { [parameter.id]: value })
      }
      onChangeEnd={finishContinuousEdit}
      listMenuItems={() => listParameterMenuItems(blockId, parameter)}
    />
  )
})
