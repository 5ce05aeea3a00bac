import type { PreparedResource } from '@tonekiln/engine/client/resource-cache'
import { compilePreset, listResourceRequests } from '@tonekiln/engine/compiler/compile-preset'
import type { Preset } from '@tonekiln/rig/model/preset'
import { readEngineSettings } from './engine-bindings/settings-binding'
import { loadPreparedResource } from './prepared-resources'

/** What a job needs to render `presets` like the live engine. A missing file's entry is undefined. */
export async function loadRenderEnvironment(presets: Preset[], sampleRate: number) {
  const resources: Record<string, PreparedResource | undefined> = {}
  for (const [key, request] of presets.flatMap((preset) => [...listPlayedFiles(preset)])) {
    resources[key] ??= await loadPreparedResource(request, sampleRate)
  }
  return { settings: readEngineSettings(), resources }
}

export function listPlayedFiles(preset: Preset) {
  return listResourceRequests(compilePreset(preset, readEngineSettings()))
}
