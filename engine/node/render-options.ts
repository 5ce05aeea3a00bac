import { parseArgs } from 'node:util'
import { UserError } from '@tonekiln/rig/user-error'
import { MAX_BLOCK_FRAMES } from '../protocol/limits'
import { parseNumber } from './parse-number'

const USAGE =
  'Usage: npm run render -- --in A.wav --out B.wav [--preset FILE] [--fx TYPE[:k=v,…]]… ' +
  '[--model M.nam [--size 0..1]] [--ir IR.wav] [--block N] [--raw]'

const BLOCK_OPTIONS = ['fx', 'model', 'ir']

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
  if (!values.in || !values.out) throw new UserError(`--in and --out are required.\n${USAGE}`)
  if (values.size !== undefined && !values.model) throw new UserError('--size needs --model')
  const size = parseNumber(values.size ?? '1')
  if (!(size >= 0 && size <= 1))
    throw new UserError(`--size is "${values.size}", but must be from 0 to 1`)
  const blockSize = parseNumber(values.block)
  if (!Number.isInteger(blockSize) || blockSize < 1 || blockSize > MAX_BLOCK_FRAMES) {
    throw new UserError(
      `--block is "${values.block}", but must be a whole number from 1 to ${MAX_BLOCK_FRAMES}`
    )
  }
  return {
    inputPath: values.in,
    outputPath: values.out,
    presetPath: values.preset,
    /** In the order of the command line, which is the signal order. */
    blockOptions: tokens.flatMap((token) =>
      token.kind === 'option' && BLOCK_OPTIONS.includes(token.name)
        ? { name: token.name, value: token.value ?? '' }
        : []
    ),
    size,
    blockSize,
    isRaw: values.raw,
  }
}
