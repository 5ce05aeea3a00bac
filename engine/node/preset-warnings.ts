import type { Preset } from '@tonekiln/rig/model/preset'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import { DEFAULT_ENGINE_SETTINGS } from '../src/client/engine-settings'
import { compilePreset } from '../src/compiler/compile-preset'

/** Why a render of `inputs` will not sound as `preset` does in the app. */
export function listPresetWarnings(preset: Preset, inputs: Float32Array[]): string[] {
  const pluginWarnings = listBlocks(preset).flatMap(({ plugin }) =>
    plugin ? `The plug-in "${plugin.name}" is left out: only the app hosts plug-ins.` : []
  )
  return [...listInputWarnings(preset, inputs), ...pluginWarnings]
}

function listInputWarnings(preset: Preset, inputs: Float32Array[]): string[] {
  const hasSignal = (channel: number) => inputs.at(channel)?.some((sample) => sample !== 0)
  const { paths } = compilePreset(preset, DEFAULT_ENGINE_SETTINGS)
  return paths.flatMap(({ inputChannel, isStereoInput }, pathIndex) => {
    if (inputChannel < 0) return []
    const { label } = preset.paths[pathIndex]
    return (isStereoInput ? [inputChannel, inputChannel + 1] : [inputChannel])
      .filter((channel) => !hasSignal(channel))
      .map(
        (channel) => `Path ${label} plays input channel ${channel + 1}, which is silent or absent.`
      )
  })
}
