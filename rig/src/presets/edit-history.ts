import isEqual from 'fast-deep-equal'
import { setParameters } from '../edits/block-edits'
import { MAX_UNDO_STEPS } from '../limits'
import { parseBlockTarget } from '../model/midi-mapping'
import type { Preset } from '../model/preset'
import { findBlock, isParameterPerScene } from '../model/preset-queries'
import { copyMetadata } from './preset-metadata'

interface Snapshot {
  preset: Preset
  /** Identifies the edit that led here. Scene selection and pedals keep it. */
  revision: number
}

export interface HistoryStep {
  label: string
  before: Snapshot
  after: Snapshot
}

export interface EditHistory extends Snapshot {
  undoStack: HistoryStep[]
  redoStack: HistoryStep[]
  nextRevision: number
}

export function createHistory(preset: Preset): EditHistory {
  return { preset, revision: 0, undoStack: [], redoStack: [], nextRevision: 1 }
}

/** Adds a step that leads to `preset`. An edit that changes nothing adds none. */
export function pushStep(history: EditHistory, label: string, preset: Preset): EditHistory {
  if (isEqual(preset, history.preset)) return history
  const before = { preset: history.preset, revision: history.revision }
  const after = { preset, revision: history.nextRevision }
  return {
    ...after,
    undoStack: [...history.undoStack, { label, before, after }].slice(-MAX_UNDO_STEPS),
    redoStack: [],
    nextRevision: history.nextRevision + 1,
  }
}

/** Makes the last step lead to `preset` instead. */
export function amendLastStep(history: EditHistory, preset: Preset): EditHistory {
  const lastStep = history.undoStack[history.undoStack.length - 1]
  const after = { preset, revision: history.nextRevision }
  return {
    ...after,
    undoStack: [...history.undoStack.slice(0, -1), { ...lastStep, after }],
    redoStack: [],
    nextRevision: history.nextRevision + 1,
  }
}

export function undoStep(history: EditHistory): EditHistory {
  const step = history.undoStack.at(-1)
  if (!step) return history
  return {
    ...restoreSnapshot(history.preset, step.after, step.before),
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, step],
    nextRevision: history.nextRevision,
  }
}

export function redoStep(history: EditHistory): EditHistory {
  const step = history.redoStack.at(-1)
  if (!step) return history
  return {
    ...restoreSnapshot(history.preset, step.before, step.after),
    undoStack: [...history.undoStack, step],
    redoStack: history.redoStack.slice(0, -1),
    nextRevision: history.nextRevision,
  }
}

/** Keeps the pedal positions that the step did not change: undo must not open a volume pedal. */
function restoreSnapshot(current: Preset, source: Snapshot, target: Snapshot): Snapshot {
  let preset = copyMetadata(target.preset, current)
  for (const { blockId, parameterId } of listPedalTargets(current)) {
    const [currentValue, sourceValue, targetValue] = [current, source.preset, target.preset].map(
      (version) => findBlock(version, blockId)?.params[parameterId]
    )
    if (currentValue === undefined || targetValue === undefined) continue
    if (sourceValue !== targetValue || currentValue === targetValue) continue
    if (isParameterPerScene(preset, blockId, parameterId)) continue
    preset = setParameters(preset, blockId, { [parameterId]: currentValue })
  }
  return { preset, revision: target.revision }
}

function listPedalTargets({ mappings }: Preset) {
  return mappings
    .filter(({ control }) => control === 'pedal')
    .flatMap(({ target }) => parseBlockTarget(target) ?? [])
}
