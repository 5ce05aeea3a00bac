import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { BLOCK_DEFINITIONS, BLOCK_TYPES, type BlockType } from '@tonekiln/rig/catalog/catalog'
import type { BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { isValidValue } from '@tonekiln/rig/catalog/parameter-values'
import { isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import { MAX_BLOCK_PARAMETERS } from '../protocol/limits'
import { ENGINE_DIRECTORY } from './files'

/** Throws if the catalogue declares anything that the DSP core cannot be built from. */
export function checkCatalog(): void {
  const problems = BLOCK_DEFINITIONS.flatMap((definition) =>
    [...listProblems(definition)].map((problem) => `Block type "${definition.type}" ${problem}`)
  )
  if (hasDuplicates(BLOCK_TYPES)) problems.push('Two block definitions have the same type')
  if (problems.length > 0) throw new Error(problems.join('\n'))
}

function* listProblems(definition: BlockDefinition<BlockType>): Generator<string> {
  const { type, parameters, hasTail } = definition
  const parameterIds = parameters.map(({ id }) => id)
  const effectPath = `dsp/effects/${type}.ts`
  if (!isRoutingBlock(definition) && !existsSync(join(ENGINE_DIRECTORY, effectPath))) {
    yield `has no file ${effectPath}`
  }
  if (parameters.length > MAX_BLOCK_PARAMETERS) {
    yield `has ${parameters.length} parameters; the limit is ${MAX_BLOCK_PARAMETERS}`
  }
  if (hasDuplicates(parameterIds)) yield 'has two parameters with the same id'
  if (hasTail && !parameterIds.includes('mix')) yield 'sets hasTail but has no "mix" parameter'
  for (const parameter of parameters) {
    if (!isValidValue(parameter, parameter.defaultValue)) {
      yield `has defaultValue ${parameter.defaultValue} outside the range of "${parameter.id}"`
    }
  }
}

function hasDuplicates(names: string[]): boolean {
  return new Set(names).size < names.length
}
