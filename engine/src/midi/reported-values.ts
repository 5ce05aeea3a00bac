import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { constrainValue } from '@tonekiln/rig/catalog/parameter-values'
import { isControlPerScene, type ControlChange } from '@tonekiln/rig/midi/control-change'
import { BYPASS_TARGET } from '@tonekiln/rig/model/midi-mapping'
import type { Preset } from '@tonekiln/rig/model/preset'
import isEqual from 'fast-deep-equal'
import { SceneColumn } from '../../protocol/graph'
import type { LoadedRig } from '../compiler/rig-update'
import type { PayloadReader } from '../packets'

export interface ValueReport {
  rigId: number
  nodeId: number
  sceneIndex: number
  column: number
  value: number
}

/** Equals no value, so the next update sends the preset's value for a cell that holds it. */
const UNKNOWN_VALUE = NaN

export function readValueReport(reader: PayloadReader): ValueReport {
  return {
    rigId: reader.readI32(),
    nodeId: reader.readI32(),
    sceneIndex: reader.readI32(),
    column: reader.readI32(),
    value: reader.readF32(),
  }
}

/**
 * The values that MIDI has set in one rig. They enter the client's record of the rig together with
 * the version of the preset that holds them, so that a stale value is never sent back.
 */
export class ReportedValues {
  private readonly reports = new Map<string, ValueReport & { isPerScene: boolean }>()

  get hasUnknownValues(): boolean {
    return [...this.reports.values()].some(({ value }) => Object.is(value, UNKNOWN_VALUE))
  }

  /** Returns the report in the preset's terms, or undefined if its node is gone. */
  addReport(
    report: ValueReport,
    preset: Preset,
    rig: LoadedRig | undefined
  ): ControlChange | undefined {
    const { nodeId, sceneIndex, column } = report
    const plan = findNodeById(rig, nodeId)?.plan
    if (!plan) return undefined
    const parameter =
      column === SceneColumn.Bypassed
        ? undefined
        : getBlockDefinition(plan.type).parameters[column - SceneColumn.FirstParameter]
    const parameterId = parameter?.id ?? BYPASS_TARGET
    const value = parameter ? constrainValue(parameter, report.value) : report.value
    const isPerScene = isControlPerScene(preset, plan.blockId, parameterId)
    const key = [nodeId, column, isPerScene ? sceneIndex : 'all'].join(':')
    this.reports.set(key, { ...report, value, isPerScene })
    return {
      presetId: preset.id,
      blockId: plan.blockId,
      parameterId,
      sceneIndex: sceneIndex + 1,
      value,
    }
  }

  /**
   * Call when the engine has acknowledged an update. It applied the update after the pending
   * reports, so their columns are unknown wherever the update changed values or mappings.
   */
  invalidateOverwritten(
    previousRig: LoadedRig | undefined,
    updatedRig: LoadedRig,
    hasChangedMappings: boolean
  ): void {
    for (const [key, report] of this.reports) {
      const isColumnEqual = isEqual(getColumn(previousRig, report), getColumn(updatedRig, report))
      if (hasChangedMappings || !isColumnEqual)
        this.reports.set(key, { ...report, value: UNKNOWN_VALUE, isPerScene: false })
    }
  }

  flushInto(rig: LoadedRig | undefined): void {
    for (const { nodeId, sceneIndex, column, value, isPerScene } of this.reports.values()) {
      findNodeById(rig, nodeId)?.table.forEach((row, rowIndex) => {
        if (!isPerScene || rowIndex === sceneIndex) row[column] = value
      })
    }
    this.reports.clear()
  }
}

function getColumn(rig: LoadedRig | undefined, { nodeId, column }: ValueReport) {
  return findNodeById(rig, nodeId)?.table.map((row) => row[column])
}

function findNodeById(rig: LoadedRig | undefined, nodeId: number) {
  return rig?.paths.flat().find(({ id }) => id === nodeId)
}
