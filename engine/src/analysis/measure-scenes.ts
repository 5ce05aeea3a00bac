import type { Preset } from '@tonekiln/rig/model/preset'
import { convertGainToDecibels } from '@tonekiln/rig/numbers'
import type { SceneLevel } from '@tonekiln/rig/tone/levelling'
import type { JobContext } from '../jobs/job-context'
import { computeLoudnessLufs } from './levels'
import { runAnalysis, type RenderEnvironment } from './tone-analyzer'

export interface SceneLevelRequest extends RenderEnvironment {
  preset: Preset
  riff: Float32Array
}

export function measureScenes(
  request: SceneLevelRequest,
  context: JobContext
): Promise<SceneLevel[]> {
  const { preset, riff } = request
  return runAnalysis(request, context, async (analyzer) => {
    const scenes: SceneLevel[] = []
    for (const [index, { name }] of preset.scenes.entries()) {
      const levels = await analyzer.measurePresetLevels({ ...preset, activeScene: index + 1 }, riff)
      const peakDb = convertGainToDecibels(Math.max(...levels.peaks))
      scenes.push({ name, loudnessLufs: computeLoudnessLufs(levels), peakDb })
      context.reportProgress(scenes.length / preset.scenes.length)
    }
    return scenes
  })
}
