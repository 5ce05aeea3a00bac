import type { PluginParameter } from '@tonekiln/rig/model/hosted-plugin'

export interface PluginDescription {
  /** `format:identifier`, the same on every device. The formats are wam, lv2, clap and auv3. */
  id: string
  name: string
  vendor: string
}

/** A plug-in that is installed but unusable. `reason` is written for the player. */
export interface PluginFailure {
  name: string
  reason: string
}

export interface PluginList {
  plugins: PluginDescription[]
  failures: PluginFailure[]
}

export interface PluginSnapshot {
  state: string
  /** By parameter id. */
  values: Record<string, number>
  /** From the engine's send to its return, so the host's own loop counts too. */
  latencyFrames: number
}

/** A running effect. It belongs to the stream that was open when it loaded. */
export interface PluginInstance {
  /** As the plug-in declares them. The caller leaves out those that are invalid. */
  readonly parameters: PluginParameter[]
  readSnapshot(): Promise<PluginSnapshot>
  restoreState(state: string): Promise<void>
  setParameter(parameterId: string, value: number): Promise<void>
  /** Names the parameter that `HostingEvent.ControlChanged` sets, by control index. */
  assignControls(parameterIds: (string | null)[]): Promise<void>
  /** For an interface in a window of its own. Resolves when that closes, or the plug-in unloads. */
  showWindow?: () => Promise<void>
  closeWindow?: () => Promise<void>
  /** For an interface that is part of the page. Resolves with the function that removes it. */
  mountView?: (container: HTMLElement) => Promise<() => void>
  /** Empties the slot. It is also called after the stream has closed. */
  unload(): Promise<void>
}
