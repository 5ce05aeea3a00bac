import type { RunningPlugin } from './running-plugin'

export type PluginStatus =
  | { kind: 'running'; running: RunningPlugin }
  | { kind: 'missing' }
  | { kind: 'failed'; error: unknown }

/** By request key. A block without an entry is waiting for its turn to load. */
export type StatusesByKey = Record<string, PluginStatus | undefined>

export class PluginStatuses {
  private statuses: StatusesByKey = {}

  constructor(private readonly onChange?: (statuses: StatusesByKey) => void) {}

  getStatus(key: string): PluginStatus | undefined {
    return this.statuses[key]
  }

  findRunningPlugin(key: string): RunningPlugin | undefined {
    const status = this.getStatus(key)
    return status?.kind === 'running' ? status.running : undefined
  }

  listRunningPlugins(): RunningPlugin[] {
    return Object.keys(this.statuses).flatMap((key) => this.findRunningPlugin(key) ?? [])
  }

  setStatus(key: string, status: PluginStatus): void {
    this.replaceStatuses({ ...this.statuses, [key]: status })
  }

  /** The rack's next update unloads the matching plug-ins, and loads those that are still needed. */
  clearStatuses(isMatch: (key: string) => boolean): void {
    const entries = Object.entries(this.statuses)
    const keptEntries = entries.filter(([key]) => !isMatch(key))
    if (keptEntries.length < entries.length) this.replaceStatuses(Object.fromEntries(keptEntries))
  }

  private replaceStatuses(statuses: StatusesByKey): void {
    this.statuses = statuses
    this.onChange?.(statuses)
  }
}
