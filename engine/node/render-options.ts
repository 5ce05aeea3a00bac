import { parseArgs } from 'node:util'
import type { Block } from '@tonekiln/rig/model/preset'
import { UserError } from '@tonekiln/rig/user-error'
import { MAX_BLOCK_FRAMES } from '../protocol/limits'
import { FULL_SIZE } from '../src/capture/capture-tasks'
import type { ResourceRequest } from '../src/compiler/compile-preset'
import { parseEffect } from './parse-effect'
import { parseNumber } from './parse-number'

export const RENDER_USAGE =
  'Usage: npm run render -- --in A.wav --out B.wav [--preset FILE] [--fx TYPE[:k=v,…]]… ' +
  '[--model M.nam [--size 0..1]] [--ir IR.wav] [--block N] [--raw]'

/** A `--model` or an `--ir`. */
export interface FileOption extends Pick<ResourceRequest, 'fileKind' | 'size'> {
  path: string
}

interface OptionToken {
  name: string
  value: string
}

export type RenderCommandOptions = ReturnType<typeof parseRenderOptions>

export function parseRenderOptions(argumentList: string[]) {
  const { values, tokens } = parseArgs({
    args: argumentList,
    tokens: true,
    options: {
      in: { type: 'string' },
      out: { type: 'string' },
      preset: { type: 'string' },
      fx: { type: 'string', multiple: true },
      model: { type: 'string', multiple: true },
      ir: { type: 'string', multiple: true },
      size: { type: 'string' },
      block: { type: 'string', default: '128' },
      raw: { type: 'boolean', default: false },
    },
  })
  if (!values.in || !values.out)
    throw new UserError(`--in and --out are required.\n${RENDER_USAGE}`)
  if (values.size !== undefined && !values.model) throw new UserError('--size needs --model')
  const options = tokens.flatMap((token) =>
    token.kind === 'option' ? { name: token.name, value: token.value ?? '' } : []
  )
  return {
    inputPath: values.in,
    outputPath: values.out,
    presetPath: values.preset,
    chain: parseChain(options),
    blockSize: parseBlockSize(values.block),
    isRaw: values.raw,
  }
}

/** In the order of the command line, which is the signal order. */
function parseChain(options: OptionToken[]): (Block | FileOption)[] {
  const sizes = options.flatMap(({ name, value }, index) =>
    name === 'size' ? { index, value: parseSize(value) } : []
  )
  const findSize = (modelIndex: number) =>
    (sizes.find(({ index }) => index > modelIndex) ?? sizes.at(-1))?.value ?? FULL_SIZE
  return options.flatMap<Block | FileOption>(({ name, value }, index) => {
    if (name === 'model') return { path: value, fileKind: 'capture', size: findSize(index) }
    if (name === 'ir') return { path: value, fileKind: 'impulse-response', size: FULL_SIZE }
    return name === 'fx' ? parseEffect(value) : []
  })
}

function parseSize(text: string): number {
  const size = parseNumber(text)
  if (size >= 0 && size <= FULL_SIZE) return size
  throw new UserError(`--size is "${text}", but must be from 0 to ${FULL_SIZE}`)
}

function parseBlockSize(text: string): number {
  const blockSize = parseNumber(text)
  if (Number.isInteger(blockSize) && blockSize >= 1 && blockSize <= MAX_BLOCK_FRAMES)
    return blockSize
  throw new UserError(
    `--block is "${text}", but must be a whole number from 1 to ${MAX_BLOCK_FRAMES}`
  )
}
