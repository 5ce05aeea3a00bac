import { parseExternalData } from '@tonekiln/rig/model/fields'
import type { SettingDefinition, SettingRecord } from '@tonekiln/rig/model/settings'
import isEqual from 'fast-deep-equal'
import { useSyncExternalStore } from 'react'
import { createStore } from 'zustand'
import { runTransaction } from '@/db/client'
import { readInstallSettings, writeInstallSetting } from '@/db/install-settings'
import { createTaskQueue } from '@/lib/task-queue'
import { getRecord, saveRecord, subscribeToRecords } from './records'

interface SettingsState {
  installValues: ReadonlyMap<string, unknown>
  /** Values that are already visible and not yet committed. */
  pendingValues: ReadonlyMap<string, unknown>
}

const settingsStore = createStore<SettingsState>(() => ({
  installValues: new Map(),
  pendingValues: new Map(),
}))
const enqueueWrite = createTaskQueue()
/** Keeps the identity of an unchanged value, as React and subscribers compare by it. */
const parseCache = new WeakMap<object, { storedValue: unknown; value: unknown }>()

export async function loadSettings(): Promise<void> {
  settingsStore.setState({ installValues: await readInstallSettings(), pendingValues: new Map() })
}

/** Takes up what another process has written. Values that are being saved stay. */
export function reloadInstallSettings(): Promise<void> {
  return enqueueWrite(async () =>
    settingsStore.setState({ installValues: await readInstallSettings() })
  )
}

/** Returns the default while the stored value is absent or invalid. */
export function getSetting<Value>(definition: SettingDefinition<Value>): Value {
  const storedValue = getStoredValue(definition)
  if (storedValue === undefined) return definition.defaultValue
  const cached = parseCache.get(definition)
  if (cached && isEqual(cached.storedValue, storedValue)) return cached.value as Value
  const result = definition.schema.safeParse(storedValue)
  const value = result.success ? result.data : definition.defaultValue
  parseCache.set(definition, { storedValue, value })
  return value
}

export function useSetting<Value>(definition: SettingDefinition<Value>): Value {
  return useSyncExternalStore(subscribeToSettings, () => getSetting(definition))
}

/**
 * Shows `value` at once and withdraws it if the write fails. Of the values that arrive during one
 * write, only the last is written, so a slider may call this on every frame.
 */
export async function saveSetting<Value>(
  definition: SettingDefinition<Value>,
  value: NoInfer<Value>
): Promise<void> {
  const validValue = parseExternalData(definition.schema, value, 'This setting')
  settingsStore.setState(({ pendingValues }) => ({
    pendingValues: new Map(pendingValues).set(definition.key, validValue),
  }))
  await enqueueWrite(() => commitPendingValue(definition))
}

export function subscribeToSetting<Value>(
  definition: SettingDefinition<Value>,
  listener: (value: Value) => void
): () => void {
  let lastValue = getSetting(definition)
  return subscribeToSettings(() => {
    const value = getSetting(definition)
    if (value === lastValue) return
    lastValue = value
    listener(value)
  })
}

export function subscribeToSettings(listener: () => void): () => void {
  const unsubscribers = [settingsStore.subscribe(listener), subscribeToRecords('setting', listener)]
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe())
}

function getStoredValue({ key, scope }: SettingDefinition<unknown>): unknown {
  const { installValues, pendingValues } = settingsStore.getState()
  if (pendingValues.has(key)) return pendingValues.get(key)
  return scope === 'install' ? installValues.get(key) : getRecord('setting', key)?.value
}

async function commitPendingValue({ key, scope }: SettingDefinition<unknown>): Promise<void> {
  const { pendingValues } = settingsStore.getState()
  if (!pendingValues.has(key)) return
  const value = pendingValues.get(key)
  try {
    await (scope === 'install' ? commitInstallValue(key, value) : commitSharedValue(key, value))
  } finally {
    const remainingValues = new Map(settingsStore.getState().pendingValues)
    if (remainingValues.get(key) === value) remainingValues.delete(key)
    settingsStore.setState({ pendingValues: remainingValues })
  }
}

async function commitInstallValue(key: string, value: unknown): Promise<void> {
  await runTransaction((database) => writeInstallSetting(database, key, value))
  settingsStore.setState(({ installValues }) => ({
    installValues: new Map(installValues).set(key, value),
  }))
}

function commitSharedValue(key: string, value: unknown): Promise<void> {
  return saveRecord('setting', { id: key, value: value as SettingRecord['value'], updatedAt: 0 })
}
