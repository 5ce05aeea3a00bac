import { randomBytes } from 'node:crypto'
import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { isZipFile } from '@tonekiln/rig/archive/zip-reader'
import { getTrimNotice } from '@tonekiln/rig/library/trim-notice'
import {
  MAX_BACKUP_BYTES,
  MAX_CAPTURE_BYTES,
  MAX_IMPULSE_RESPONSE_BYTES,
} from '@tonekiln/rig/limits'
import { createBlock, createPreset } from '@tonekiln/rig/model/defaults'
import { parsePreset, type Block } from '@tonekiln/rig/model/preset'
import { findPresetViolation } from '@tonekiln/rig/model/preset-invariants'
import { openPresetFile, parsePresetJson, type PresetFile } from '@tonekiln/rig/presets/preset-file'
import { UserError } from '@tonekiln/rig/user-error'
import type { AudioData } from '../src/audio-file/decode-wav'
import type { LoadResource, PreparedResource } from '../src/client/resource-cache'
import { inspectImpulseResponse } from '../src/impulse-response/inspect-impulse-response'
import { prepareResource, type PreparationRequest } from '../src/prepare-resource'
import { parseFile } from './command-line'
import { createOfflineTransport } from './offline-transport'
import type { FileOption, RenderCommandOptions } from './render-options'

const FILE_KINDS = {
  capture: { blockType: 'amp', maxBytes: MAX_CAPTURE_BYTES },
  'impulse-response': { blockType: 'cab', maxBytes: MAX_IMPULSE_RESPONSE_BYTES },
} as const
const CONTENT_HASH_BYTES = 32

/** The preset that the command line describes, and the loader of its files. */
export async function assembleRig(options: RenderCommandOptions, input: AudioData) {
  const { presetPath, chain, isRaw } = options
  const { sampleRate } = input
  const { preset, files } = presetPath
    ? await parseFile(presetPath, readPreset, MAX_BACKUP_BYTES)
    : createEmptyPreset(input)
  const blocks = chain.map((item) => ('path' in item ? createFileBlock(item) : item))
  preset.paths[0].blocks.push(...blocks)
  const violation = findPresetViolation(preset)
  if (violation) throw new UserError(violation)

  const resources = new Map<string, PreparedResource>()
  for (const [index, item] of chain.entries()) {
    if (!('path' in item)) continue
    resources.set(blocks[index].id, await prepareFile(item.path, { ...item, sampleRate, isRaw }))
  }
  const loadResource: LoadResource = async (request) => {
    const { modelFileId, contentHash } = request.file
    if (resources.has(modelFileId)) return resources.get(modelFileId)
    const bytes = await files.find((file) => file.contentHash === contentHash)?.readBytes()
    if (!bytes) throw new UserError('The preset file does not contain it.')
    return prepareResource({ ...request, sampleRate, isRaw }, { bytes }, createOfflineTransport)
  }
  return { preset, loadResource }
}

function createEmptyPreset({ channels }: AudioData): PresetFile {
  const preset = createPreset()
  if (channels.length > 1) preset.paths[0].input = { source: 'stereo', pair: 0 }
  return { preset, files: [] }
}

/** Reads an exported preset file, its manifest, or a preset record as plain JSON. */
async function readPreset(bytes: Uint8Array): Promise<PresetFile> {
  const source = createByteSource(bytes)
  if (await isZipFile(source)) return openPresetFile(source)
  const data = parsePresetJson(bytes)
  const isRecord = data instanceof Object && 'paths' in data
  return isRecord ? { preset: parsePreset(data), files: [] } : openPresetFile(source)
}

/** The file has the block's id. Its hash only has to keep the blocks' resources apart. */
function createFileBlock({ fileKind }: FileOption): Block {
  const block = createBlock(FILE_KINDS[fileKind].blockType, { voicing: 0 })
  const contentHash = randomBytes(CONTENT_HASH_BYTES).toString('hex')
  return { ...block, file: { modelFileId: block.id, contentHash, name: fileKind } }
}

function prepareFile(path: string, request: PreparationRequest): Promise<PreparedResource> {
  function prepareBytes(bytes: Uint8Array) {
    if (request.fileKind === 'impulse-response') warnIfTrimmed(path, bytes)
    return prepareResource(request, { bytes }, createOfflineTransport)
  }
  return parseFile(path, prepareBytes, FILE_KINDS[request.fileKind].maxBytes)
}

function warnIfTrimmed(path: string, bytes: Uint8Array): void {
  const notice = getTrimNotice(inspectImpulseResponse(bytes))
  if (notice) console.warn(`${path}: ${notice}`)
}
