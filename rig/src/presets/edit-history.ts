import isEqual from 'fast-deep-equal'
import { MAX_UNDO_STEPS } from '../limits'
import { copyPedalMoves } from '../midi/pedal-moves'
import type { Preset } from '../model/preset'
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

export function createHistory(preset: Preset, revision = 0): EditHistory {
  return { preset, revision, undoStack: [], redoStack: [], nextRevision: revision + 1 }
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

/** Makes the last step lead to `preset` instead. Pedal moves since that step stay out of it. */
export function amendLastStep(history: EditHistory, preset: Preset): EditHistory {
  const lastStep = history.undoStack[history.undoStack.length - 1]
  const before = restoreSnapshot(history.preset, lastStep.after, lastStep.before)
  const after = { preset, revision: history.nextRevision }
  return {
    ...after,
    undoStack: [...history.undoStack.slice(0, -1), { ...lastStep, before, after }],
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

/** Keeps the pedal moves made since `source`: undo must not open a volume pedal. */
function restoreSnapshot(current: Preset, source: Snapshot, target: Snapshot): Snapshot {
  const preset = copyPedalMoves(source.preset, current, copyMetadata(target.preset, current))
  return { preset, revision: target.revision }
}
