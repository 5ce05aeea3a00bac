import { BLOCK_DEFINITIONS } from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID, type BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'

/** Every voicing in the catalogue that makes its sound inside the engine, without a file. */
export const VOICINGS = BLOCK_DEFINITIONS.filter(
  (definition) => !isRoutingBlock(definition) && !definition.usesSendReturn
).flatMap((definition) => listVoicings(definition).map((voicing) => ({ definition, ...voicing })))

function listVoicings({
  type,
  parameters,
  fileKind,
}: BlockDefinition): { name: string; params: Record<string, number> }[] {
  const choice = parameters.find(({ id }) => id === VOICING_PARAMETER_ID)
  if (choice?.kind !== 'choice') return [{ name: type, params: {} }]
  return choice.options
    .map(({ id }, index) => ({ name: `${type} ${id}`, params: { [VOICING_PARAMETER_ID]: index } }))
    .slice(fileKind ? 1 : 0)
}
