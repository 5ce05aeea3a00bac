import { createHash } from 'node:crypto'
import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { isZipFile } from '@tonekiln/rig/archive/zip-reader'
import { MAX_IMPULSE_RESPONSE_SECONDS } from '@tonekiln/rig/limits'
import { createBlock, createPreset } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { parsePreset, type Block } from '@tonekiln/rig/model/preset'
import { openPresetFile, parsePresetJson, type PresetFile } from '@tonekiln/rig/presets/preset-file'
import { UserError } from '@tonekiln/rig/user-error'
import type { AudioData } from '../src/audio-file/decode-wav'
import type { LoadResource, PreparedResource } from '../src/client/resource-cache'
import { inspectImpulseResponse } from '../src/impulse-response/inspect-impulse-response'
import { prepareResource, type PreparationRequest } from '../src/prepare-resource'
import { parseFile } from './command-line'
import { createOfflineTransport } from './offline-transport'
import { parseEffect } from './parse-effect'
import type { RenderCommandOptions } from './render-options'

/** The preset that the command line describes, and the loader of its files. */
export async function assembleRig(options: RenderCommandOptions, input: AudioData) {
  const { presetPath, blockOptions, size, isRaw } = options
  const { sampleRate } = input
  const { preset, files } = presetPath
    ? await parseFile(presetPath, readPreset)
    : createEmptyPreset(input)
  const resources = new Map<string, PreparedResource>()
  for (const { name, value } of blockOptions) {
    const fileKind = name === 'model' ? 'capture' : 'impulse-response'
    const request = { fileKind, size, sampleRate, isRaw } as const
    preset.paths[0].blocks.push(
      name === 'fx' ? parseEffect(value) : await loadFileBlock(value, request, resources)
    )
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
  const isManifest = data instanceof Object && 'format' in data
  return isManifest ? openPresetFile(source) : { preset: parsePreset(data), files: [] }
}

function loadFileBlock(
  path: string,
  request: PreparationRequest,
  resources: Map<string, PreparedResource>
): Promise<Block> {
  const type = request.fileKind === 'capture' ? 'amp' : 'cab'
  return parseFile(path, async (bytes) => {
    const contentHash = createHash('sha256').update(bytes).digest('hex')
    const file = { modelFileId: createId(), contentHash, name: request.fileKind }
    resources.set(
      file.modelFileId,
      await prepareResource(request, { bytes }, createOfflineTransport)
    )
    if (type === 'cab') warnIfTrimmed(path, bytes)
    return { ...createBlock(type, { voicing: 0 }), file }
  })
}

function warnIfTrimmed(path: string, bytes: Uint8Array): void {
  const { durationSeconds = 0 } = inspectImpulseResponse(bytes)
  if (durationSeconds > MAX_IMPULSE_RESPONSE_SECONDS)
    console.warn(`${path}: trimmed to ${MAX_IMPULSE_RESPONSE_SECONDS} s`)
}
