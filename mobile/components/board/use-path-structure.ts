import type { Path } from '@tonekiln/rig/model/preset'
import { useMemo } from 'react'
import { useEditorStore } from '@/stores/editor'

/** The open preset's paths without parameter values. The result is stable while a knob turns. */
export function usePathStructure(): Path[] {
  const structureJson = useEditorStore(({ preset }) =>
    JSON.stringify(preset.paths.map(omitParameters))
  )
  return useMemo(() => JSON.parse(structureJson), [structureJson])
}

function omitParameters(path: Path): Path {
  const blocks = path.blocks.map(({ id, type, lane, bypassed }) => ({
    id,
    type,
    lane,
    bypassed,
    params: {},
  }))
  return { ...path, blocks }
}
