import {
  getBlockDefinition,
  getDefaultParameters,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import type { ParameterDefinition } from '@tonekiln/rig/catalog/definition'
import { listVisibleParameters } from '@tonekiln/rig/catalog/parameter-values'
import { readEqBands } from '@tonekiln/rig/eq/bands'
import { Fragment, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  ParameterControl,
  type ParameterControlProps,
} from '@/components/block-panel/parameter-control'
import { mergeClasses } from '@/lib/merge-classes'
import { useIsShort, useIsWide, useMeasuredSize } from '@/lib/use-layout'
import { useStableCallback } from '@/lib/use-stable-callback'
import { BandHandle } from './band-handle'
import { EqCurve, EqGrid } from './eq-plot'
import { SpectrumAnalyzer } from './spectrum-analyzer'

type BandControlProps = Pick<ParameterControlProps, 'parameter' | 'value' | 'color' | 'isInline'>

interface EqEditorProps {
  /** An absent parameter has its default value. */
  params: ParameterValues
  /** Receives only the parameters that changed. */
  onChange: (changedParams: ParameterValues) => void
  onChangeEnd?: () => void
  /** A block's id, or `output` for the Global EQ. */
  spectrumTarget: string
  /** Replaces the plain control of each parameter of the selected band. */
  renderParameter?: (props: BandControlProps) => ReactNode
}

const INITIAL_BAND_NUMBER = 4

export function EqEditor({
  params,
  onChange,
  onChangeEnd,
  spectrumTarget,
  renderParameter,
}: EqEditorProps) {
  const [size, handleLayout] = useMeasuredSize()
  const [selectedNumber, setSelectedNumber] = useState(INITIAL_BAND_NUMBER)
  const isShort = useIsShort()
  const isSideBySide = useIsWide() && !isShort
  const changeBand = useStableCallback(onChange)
  const finishChange = useStableCallback(() => onChangeEnd?.())

  const values = { ...getDefaultParameters('eq'), ...params }
  const bands = readEqBands(values)
  const bandParameters = listVisibleParameters(getBlockDefinition('eq'), values).filter(
    ({ group }) => group === `Band ${selectedNumber}`
  )

  const renderPlainControl = (props: BandControlProps) => (
    <ParameterControl
      {...props}
      onChange={(value) => onChange({ [props.parameter.id]: value })}
      onChangeEnd={onChangeEnd}
    />
  )
  const renderControl = (parameter: ParameterDefinition) => (
    <Fragment key={parameter.id}>
      {(renderParameter ?? renderPlainControl)({
        parameter,
        value: values[parameter.id],
        color: 'filter',
        isInline: parameter.kind !== 'range',
      })}
    </Fragment>
  )

  return (
    <View className={mergeClasses('grow gap-2', isSideBySide && 'flex-row gap-3 pb-2')}>
      <View
        role="radiogroup"
        aria-label="EQ bands"
        onLayout={handleLayout}
        className="min-h-[156px] grow rounded-xl bg-background">
        {size.width > 0 && (
          <>
            <EqGrid size={size} />
            <SpectrumAnalyzer target={spectrumTarget} size={size} />
            <EqCurve bands={bands} selectedBand={bands[selectedNumber - 1]} size={size} />
            {bands.map((band, index) => (
              <BandHandle
                key={index}
                {...band}
                bandNumber={index + 1}
                size={size}
                isSelected={index + 1 === selectedNumber}
                onSelect={setSelectedNumber}
                onChange={changeBand}
                onChangeEnd={finishChange}
              />
            ))}
          </>
        )}
      </View>
      <View
        className={mergeClasses(
          'items-center justify-center gap-1',
          isSideBySide && 'w-[300px] gap-3'
        )}>
        <View className="flex-row">
          {bandParameters.filter(({ kind }) => kind === 'range').map(renderControl)}
        </View>
        <View className="flex-row flex-wrap justify-center gap-x-3">
          {bandParameters.filter(({ kind }) => kind !== 'range').map(renderControl)}
        </View>
      </View>
    </View>
  )
}
