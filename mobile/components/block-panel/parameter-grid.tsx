import type { ParameterValues } from '@tonekiln/rig/catalog/catalog'
import {
  VOICING_PARAMETER_ID,
  type BlockDefinition,
  type ParameterDefinition,
} from '@tonekiln/rig/catalog/definition'
import { listVisibleParameters } from '@tonekiln/rig/catalog/parameter-values'
import type { Block } from '@tonekiln/rig/model/preset'
import { resolveBlockDefinition } from '@tonekiln/rig/plugins/block-definition'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { useLibraryFile } from '@/stores/library-queries'
import { BlockParameter } from './block-parameter'

interface ParameterGridProps {
  block: Block
  params: ParameterValues
  isLarge: boolean
}

/** Every visible parameter of a block except its voicing, grouped as the catalogue says. */
export function ParameterGrid({ block, params, isLarge }: ParameterGridProps) {
  const definition = resolveBlockDefinition(block)
  const hasOneSize = !useLibraryFile(block.file?.contentHash)?.isSlimmable
  const parameters = listVisibleParameters(definition, params)
    .filter(({ id }) => id !== VOICING_PARAMETER_ID)
    .filter(({ id }) => !(block.type === 'amp' && id === 'size' && hasOneSize))
  const groups = [...new Set(parameters.map(({ group }) => group))]

  return (
    <View className="flex-row flex-wrap items-end justify-center gap-x-4 gap-y-2">
      {groups.map((group) => (
        <View key={group ?? ''} className="max-w-full gap-2">
          {group && (
            <View className="flex-row items-center gap-2 px-2">
              <View className="h-px flex-1 bg-border" />
              <Text variant="label">{group}</Text>
              <View className="h-px flex-1 bg-border" />
            </View>
          )}
          <View
            className={mergeClasses(
              'flex-row flex-wrap justify-center gap-y-2',
              isLarge && 'xl:gap-x-4'
            )}>
            {parameters
              .filter((parameter) => parameter.group === group)
              .map((parameter) => (
                <BlockParameter
                  key={parameter.id}
                  blockId={block.id}
                  parameter={parameter}
                  value={params[parameter.id]}
                  color={definition.category}
                  isLarge={isLarge}
                  isSlider={isSliderParameter(definition, parameter)}
                />
              ))}
          </View>
        </View>
      ))}
    </View>
  )
}

/** The parameter that an expression pedal sweeps gets a slider, which shows its travel. */
function isSliderParameter({ pedal }: BlockDefinition, parameter: ParameterDefinition): boolean {
  if (parameter.kind !== 'range' || parameter.taper !== 'linear') return false
  return parameter.id === pedal?.parameterId
}
