import { spawnSync } from 'node:child_process'
import { createHash, randomUUID } from 'node:crypto'
import {
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  truncateSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { collectChunks, createByteSource } from '@tonekiln/rig/archive/byte-source'
import { writePresetFile } from '@tonekiln/rig/presets/preset-file'
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest'
import { renderFile } from '../../node/render-file'
import { decodeWav } from '../../src/audio-file/decode-wav'
import { encodeWav } from '../../src/audio-file/encode-wav'
import { generateCapture } from '../support/captures'
import { findPeakIndex, measureErrorToSignalDecibels, measurePeak } from '../support/measurements'
import {
  createChainPreset,
  createFileBlock,
  createRoutedPreset,
  createTestBlock,
} from '../support/presets'
import { createImpulse } from '../support/signals'

const SAMPLE_RATE = 44_100
const directory = mkdtempSync(join(tmpdir(), 'tonekiln-render-'))
const outputPath = join(directory, 'output.wav')
const impulse = createImpulse({ seconds: 0.05, amplitude: 0.5, sampleRate: SAMPLE_RATE })
const inputPath = writeFixture(encodeWav({ sampleRate: SAMPLE_RATE, channels: [impulse] }))
const response = encodeWav({
  sampleRate: SAMPLE_RATE,
  channels: [new Float32Array(400).fill(0.25, 300, 301)],
})

afterAll(() => rmSync(directory, { recursive: true }))

describe('render command', () => {
  it('writes the rate and length of the input', async () => {
    expect(await runRender()).toEqual({ sampleRate: SAMPLE_RATE, channels: [impulse] })
  })

  it('writes stereo when the sides differ', async () => {
    expect((await runRender('--fx', 'delay:voicing=pingPong,time=10')).channels).toHaveLength(2)
  })

  it('sets parameters by number and by option id', async () => {
    const { channels } = await runRender('--fx', 'delay:voicing=digital,time=20,mix=100')
    expect(findPeakIndex(channels[0])).toBe(882)
  })

  it.each([
    [[], 0.891],
    [['--raw'], 1.991],
  ])('limits the output unless it is raw: %o', async (flags, expectedPeak) => {
    const { channels } = await runRender('--fx', 'volume:level=12', ...flags)
    expect(measurePeak(channels[0])).toBeCloseTo(expectedPeak)
  })

  it('keeps the level and onset of a raw impulse response', async () => {
    const { channels } = await runRender('--ir', writeFixture(response), '--raw')
    expect(channels[0][300]).toBeCloseTo(0.125, 5)
  })

  it('plays the requested size of a capture', async () => {
    const model = writeFixture(generateCapture('a2'))
    const [lite, full] = [
      await runRender('--model', model, '--size', '0', '--raw'),
      await runRender('--model', model, '--raw'),
    ]
    expect(measureErrorToSignalDecibels(lite.channels[0], full.channels[0])).toBeGreaterThan(-20)
  })

  it('gives each capture the size that follows it', async () => {
    const model = ['--model', writeFixture(generateCapture('a2'))]
    const mixedSizes = await runRender(...model, '--size', '0', ...model, '--size', '1', '--raw')
    expect(mixedSizes).not.toEqual(await runRender(...model, ...model, '--size', '0', '--raw'))
    expect(mixedSizes).not.toEqual(await runRender(...model, ...model, '--raw'))
  })

  it.each([
    ['input channel 2, which is silent or absent', { input: { source: 'channel', channel: 1 } }],
    [
      '"Fuzz" is left out',
      {
        blocks: [
          createTestBlock(
            'hosted-plugin',
            {},
            { plugin: { id: 'lv2:fuzz', name: 'Fuzz', controls: [] } }
          ),
        ],
      },
    ],
  ])('warns of a preset that cannot sound as in the app: %s', async (warning, path) => {
    const warnSpy = vi.spyOn(console, 'warn').mockImplementation(() => undefined)
    onTestFinished(() => warnSpy.mockRestore())
    await runRender('--preset', writeFixture(JSON.stringify(createRoutedPreset(path))))
    expect(warnSpy.mock.calls).toEqual([[expect.stringContaining(warning)]])
  })

  it('does not overwrite its input, under any name', async () => {
    const linkPath = join(directory, 'link.wav')
    symlinkSync(inputPath, linkPath)
    await expect(runRender('--out', linkPath)).rejects.toThrow('would overwrite an input')
  })

  it.each([
    ['--model', 'Limit: 32 MB'],
    ['--ir', 'Limit: 100 MB'],
  ])('names the limit for a %s too large to read', async (option, limit) => {
    const sparsePath = writeFixture('')
    truncateSync(sparsePath, 2 ** 31)
    await expect(runRender(option, sparsePath)).rejects.toThrow(limit)
  })

  it('reads the JSON of a preset, with a byte order mark', async () => {
    const preset = createChainPreset([createTestBlock('volume', { level: -20 })])
    const { channels } = await runRender(
      '--preset',
      writeFixture(`\uFEFF${JSON.stringify(preset)}`)
    )
    expect(channels[0][0]).toBeCloseTo(0.05, 5)
  })

  it('plays the files inside an exported preset', async () => {
    const contentHash = createHash('sha256').update(response).digest('hex')
    const file = { modelFileId: randomUUID(), contentHash, name: 'Cab' }
    const preset = createChainPreset([createTestBlock('cab', { voicing: 0 }, { file })])
    const archive = await collectChunks(
      writePresetFile(preset, [{ ...file, content: createByteSource(response) }])
    )
    expect(await runRender('--preset', writeFixture(archive))).toEqual(
      await runRender('--ir', writeFixture(response))
    )
  })

  it.each([
    ['Unknown effect "kazoo"', ['--fx', 'kazoo']],
    ['drive has no parameter "fur"', ['--fx', 'drive:fur=1']],
    ['must be from 0 to 100', ['--fx', 'drive:gain=']],
    ['must be one of boost', ['--fx', 'drive:voicing=metal']],
    ['--block is "0"', ['--block', '0']],
    ['--size is "2"', ['--model', 'amp.nam', '--size', '2']],
    ['no such file', ['--ir', join(directory, 'absent.wav')]],
    ['Limit: 4 amp models', Array(5).fill('--model=absent.nam')],
    ['must be 0 or 1', ['--fx', 'eq:band1Gain=3, band1Enabled=on']],
    ['compressor:ratio has no effect without voicing=studio', ['--fx', 'compressor:ratio=20']],
    ['Use --model or --ir', ['--fx', 'amp:voicing=capture']],
    ['This is a directory', ['--ir', directory]],
    [
      'output.wav: no such file',
      ['--out', join(directory, 'absent/output.wav'), '--ir', directory],
    ],
    ['This is not a Tonekiln preset', ['--preset', writeFixture('{"architecture":"LSTM"}')]],
    ["This preset can't be used", ['--preset', writeFixture('{"paths":[]}')]],
    [
      '"File 0" can\'t be played',
      ['--preset', writeFixture(JSON.stringify(createChainPreset([createFileBlock('amp')])))],
    ],
  ])('refuses with: %s', async (reason, argumentList) => {
    await expect(runRender(...argumentList)).rejects.toThrow(reason)
  })

  it('exits with 1 and one line on standard error', () => {
    const script = join(import.meta.dirname, '../../node/render-command.ts')
    const model = writeFixture('<html></html>')
    const argumentList = [
      '--import',
      'tsx',
      script,
      '--in',
      inputPath,
      '--out',
      outputPath,
      '--model',
      model,
    ]
    const { status, stderr } = spawnSync(process.execPath, argumentList, {
      encoding: 'utf8',
      timeout: 60_000,
    })
    expect({ status, lines: stderr.trim().split('\n') }).toEqual({
      status: 1,
      lines: [expect.stringContaining(model)],
    })
  })
})

function writeFixture(contents: string | Uint8Array) {
  const path = join(directory, randomUUID())
  writeFileSync(path, contents)
  return path
}

async function runRender(...argumentList: string[]) {
  await renderFile(['--in', inputPath, '--out', outputPath, ...argumentList])
  return decodeWav(readFileSync(outputPath))
}
