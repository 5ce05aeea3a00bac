import { applyInstanceChange, type InstanceChange } from '@tonekiln/engine/daw/editor-protocol'
import { listMacroChanges, NO_MACRO_TARGETS } from '@tonekiln/engine/daw/macros'
import type { ProgramTable } from '@tonekiln/engine/midi/program-table'
import { HostParameter } from '@tonekiln/engine/protocol/automation'
import { addDefaultMappings } from '@tonekiln/rig/midi/default-mappings'
import { createDefaultPreset } from '@tonekiln/rig/model/defaults'
import { INPUT_CALIBRATION, OPEN_PRESET_ID } from '@tonekiln/rig/model/install-settings'
import type { Preset } from '@tonekiln/rig/model/preset'
import { WET_DUCK } from '@tonekiln/rig/model/settings'
import { InstanceFiles } from './instance-files'
import { readPresetOrder, readRecord, readSetting } from './library'
import { callNative } from './native'
import { findRequestedPresetId, keepProgram, mergeAddresses, type ProgramRequest } from './programs'
import { serializeState, type PluginState } from './state'

/** What a DAW project holds of one instance. */
export class Project {
  readonly state: Omit<PluginState, 'files'>
  readonly files: InstanceFiles

  /** `onChange` hears of the changes that an editor must follow. */
  constructor(
    { files, ...state }: PluginState,
    private readonly onChange: (change: InstanceChange) => void
  ) {
    this.state = state
    this.files = new InstanceFiles(files)
    this.files.holdFilesOf(this.listPresets())
  }

  listPresets(): Preset[] {
    const { preset, programs } = this.state
    return [preset, ...programs.map((kept) => kept.preset).filter(({ id }) => id !== preset.id)]
  }

  setPreset(preset: Preset): void {
    this.storePreset(preset)
    this.files.holdFilesOf(this.listPresets())
  }

  applyChange(change: InstanceChange): void {
    this.storePreset(applyInstanceChange(this.state.preset, change))
    this.onChange(change)
  }

  announcePreset(): void {
    const { preset, macroTargets } = this.state
    this.onChange({ kind: 'preset', preset, macroTargets, files: this.files.listRecords() })
  }

  /** Automation reaches the engine directly, so the preset catches up whenever it is read. */
  applyMacros(): void {
    const positions = callNative('host.getValues', {}).values.slice(HostParameter.FirstMacro)
    for (const change of listMacroChanges(this.state.preset, this.state.macroTargets, positions)) {
      this.applyChange({ kind: 'control', ...change })
    }
  }

  openProgram(request: ProgramRequest): void {
    const addresses = mergeAddresses(readPresetOrder(), this.state.programs)
    const previous = this.state.preset
    const next = this.findPreset(findRequestedPresetId(addresses, previous.id, request))
    if (!next || next.id === previous.id) return
    for (const preset of [previous, next]) {
      this.state.programs = keepProgram(this.state.programs, preset, addresses.get(preset.id))
    }
    this.openKeptPreset(next.id)
  }

  openKeptPreset(presetId: string): void {
    const preset = this.listPresets().find(({ id }) => id === presetId)
    if (!preset || preset === this.state.preset) return
    this.setPreset(preset)
    this.announcePreset()
  }

  createProgramTable(): ProgramTable {
    const { programs } = this.state
    const addresses = mergeAddresses(programs.length > 0 ? readPresetOrder() : [], programs)
    return { addresses, presetIds: programs.map(({ preset }) => preset.id) }
  }

  serialize(): string {
    this.applyMacros()
    const hostScene = readHostNumber(HostParameter.Scene)
    return serializeState({ ...this.state, hostScene, files: this.files.encodeFiles() })
  }

  private storePreset(preset: Preset): void {
    this.state.preset = preset
    this.state.programs = this.state.programs.map((kept) =>
      kept.preset.id === preset.id ? { ...kept, preset } : kept
    )
  }

  private findPreset(presetId: string | undefined): Preset | undefined {
    if (presetId === undefined) return undefined
    return this.listPresets().find(({ id }) => id === presetId) ?? readPreset(presetId)
  }
}

/** A new instance plays the preset that was last open in the app. */
export function createInitialState(): PluginState {
  return createState(readPreset(readSetting(OPEN_PRESET_ID)) ?? createDefaultPreset())
}

export function createState(preset: Preset): PluginState {
  const automation = { macroTargets: NO_MACRO_TARGETS, hostScene: 0, hostProgram: 0 }
  return { preset, settings: readToneSettings(), ...automation, programs: [], files: [] }
}

export function readToneSettings(): PluginState['settings'] {
  const { isEnabled, levelDbu } = readSetting(INPUT_CALIBRATION)
  return { wetDuck: readSetting(WET_DUCK), inputLevelDbu: isEnabled ? levelDbu : undefined }
}

export function readHostNumber(parameter: HostParameter.Scene | HostParameter.Program): number {
  return Math.round(callNative('host.getValues', {}).values[parameter])
}

function readPreset(presetId: string): Preset | undefined {
  const preset = readRecord('preset', presetId)
  return preset && addDefaultMappings(preset)
}
