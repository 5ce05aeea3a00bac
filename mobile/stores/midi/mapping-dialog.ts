import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { findAction } from '@tonekiln/rig/midi/actions'
import { createMapping, getDefaultControl, VOLUME_PEDAL_CC } from '@tonekiln/rig/midi/mapping-edits'
import { findBlockControl } from '@tonekiln/rig/midi/targets'
import type { MidiMapping } from '@tonekiln/rig/model/midi-mapping'
import { create } from 'zustand'
import { getOpenPreset } from '../chain-actions'
import type { MappingScope } from './mappings'

export interface MappingDraft {
  /** `learn` waits for a control to move, and `edit` shows the form. */
  step: 'learn' | 'edit'
  mapping: MidiMapping
  scope: MappingScope
}

export const useMappingDraft = create<MappingDraft | null>(() => null)

export function setMappingDraft(draft: MappingDraft | null): void {
  useMappingDraft.setState(draft && constrainDraft(draft), true)
}

export function startMidiLearn(target: string, scope: MappingScope): void {
  const mapping = findOrCreateMapping(target, getDefaultControl(getOpenPreset(), target))
  setMappingDraft({ step: 'learn', mapping, scope })
}

export function startExpressionAssignment(target: string): void {
  setMappingDraft({ step: 'edit', mapping: findOrCreateMapping(target, 'pedal'), scope: 'preset' })
}

/** An action takes only a switch, and a block's control exists only in its preset. */
function constrainDraft(draft: MappingDraft): MappingDraft {
  if (!findAction(draft.mapping.target)) return { ...draft, scope: 'preset' }
  return { ...draft, mapping: { ...draft.mapping, control: 'switch' } }
}

/** A block's control that is already mapped keeps its range when it gets another number. */
function findOrCreateMapping(target: string, control: MidiMapping['control']): MidiMapping {
  const preset = getOpenPreset()
  const block = findBlockControl(preset, target)?.block
  const existing = preset.mappings.find(
    (other) => other.target === target && other.control === control
  )
  if (block && existing) return existing
  const cc = (block && getBlockDefinition(block.type).pedal?.cc) ?? VOLUME_PEDAL_CC
  return createMapping({ target, control, cc })
}
