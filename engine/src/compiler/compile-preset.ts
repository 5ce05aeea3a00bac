import {
  getBlockDefinition,
  type BlockType,
  type ParameterValues,
} from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID, type BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { normalizeValue } from '@tonekiln/rig/catalog/parameter-values'
import { getPathLayout, isRoutingBlock } from '@tonekiln/rig/model/path-layout'
import type { Block, FileReference, Path, PathInput, Preset } from '@tonekiln/rig/model/preset'
import { resolveBlockState, usesFile } from '@tonekiln/rig/model/preset-queries'
import { NO_ROUTE, PATH_A_ROUTE } from '../../protocol/graph'
import type { EngineSettings } from '../client/engine-settings'
import { findPluginPort } from '../hosting/plugin-slots'

const SIZE_PARAMETER_ID = 'size'

export interface ResourceRequest {
  file: FileReference
  fileKind: NonNullable<BlockDefinition['fileKind']>
  /** From 0 (the smallest model of a capture) to 1 (the full one). */
  size: number
}

/** What an effect instance is built from. Scenes with equal variants share an instance. */
export interface Variant {
  voicing: number
  resource?: ResourceRequest
}

export interface SceneRow {
  /** Absent for a Split, a Mixer, a locked Pro block and a plug-in that is not running. */
  variant?: Variant
  bypassed: boolean
  values: number[]
}

export interface NodePlan {
  blockId: string
  type: BlockType
  /** Set for a Mixer and for the blocks of lane 2. */
  splitBlockId?: string
  scenes: SceneRow[]
}

export interface PathPlan {
  inputChannel: number
  isStereoInput: boolean
  outputPair: number
  levelDb: number
  pan: number
  nodes: NodePlan[]
}

/** A preset in the engine's terms, with every scene resolved. */
export interface RigPlan {
  beatsPerMinute: number
  paths: PathPlan[]
}

export function compilePreset(preset: Preset, settings: EngineSettings): RigPlan {
  return {
    beatsPerMinute: preset.tempoBpm,
    paths: preset.paths.map((path) => compilePath(preset, path, settings)),
  }
}

export function getResourceKey({ file, fileKind, size }: ResourceRequest): string {
  return `${fileKind}:${file.contentHash}:${size}`
}

/** The plan's distinct resources, by key. */
export function listResourceRequests(plan: RigPlan): Map<string, ResourceRequest> {
  const rows = plan.paths.flatMap(({ nodes }) => nodes.flatMap(({ scenes }) => scenes))
  const requests = rows.flatMap(({ variant }) => variant?.resource ?? [])
  return new Map(requests.map((request) => [getResourceKey(request), request]))
}

function compilePath(preset: Preset, path: Path, settings: EngineSettings): PathPlan {
  const feedsPathB = path.label === 'A' && preset.paths[1].input.source === 'path-a'
  const splitBlockId = getPathLayout(path).fork?.split.id
  return {
    inputChannel: getInputChannel(path.input, settings),
    isStereoInput: path.input.source === 'stereo',
    outputPair: feedsPathB || path.input.source === 'off' ? NO_ROUTE : path.outputPair,
    levelDb: path.levelDb + (feedsPathB ? 0 : preset.trimDb),
    pan: path.pan,
    nodes: path.blocks.map((block) => ({
      blockId: block.id,
      type: block.type,
      splitBlockId: block.lane === 2 || block.type === 'mixer' ? splitBlockId : undefined,
      scenes: compileScenes(preset, block, settings),
    })),
  }
}

function getInputChannel(input: PathInput, { instrumentChannel }: EngineSettings): number {
  switch (input.source) {
    case 'instrument':
      return instrumentChannel
    case 'channel':
      return input.channel
    case 'stereo':
      return input.pair * 2
    case 'path-a':
      return PATH_A_ROUTE
    case 'off':
      return NO_ROUTE
  }
}

function compileScenes(preset: Preset, block: Block, settings: EngineSettings): SceneRow[] {
  const { parameters, proFeature } = getBlockDefinition(block.type)
  const hasEffect = !isRoutingBlock(block) && (settings.isPro || !proFeature)
  const findVariant = (params: ParameterValues) =>
    block.type === 'hosted-plugin'
      ? findPluginVariant(preset, block, settings)
      : getVariant(block, params)
  return preset.scenes.map((scene) => {
    const { bypassed, params } = resolveBlockState(block, scene)
    const variant = hasEffect ? findVariant(params) : undefined
    return { variant, bypassed, values: parameters.map(({ id }) => params[id]) }
  })
}

function findPluginVariant(preset: Preset, block: Block, { pluginSlots = [] }: EngineSettings) {
  const portIndex = findPluginPort(pluginSlots, preset.id, block.id)
  return portIndex === undefined ? undefined : { voicing: portIndex }
}

function getVariant(block: Block, params: ParameterValues): Variant {
  const { parameters, fileKind } = getBlockDefinition(block.type)
  const voicing = params[VOICING_PARAMETER_ID] ?? 0
  if (!fileKind || !block.file || !usesFile(block, params)) return { voicing }
  const sizeParameter = parameters.find(({ id }) => id === SIZE_PARAMETER_ID)
  const size = sizeParameter ? normalizeValue(sizeParameter, params[SIZE_PARAMETER_ID]) : 1
  return { voicing, resource: { file: block.file, fileKind, size } }
}
