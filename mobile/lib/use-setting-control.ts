import type { SettingDefinition } from '@tonekiln/rig/model/settings'
import type { ProFeature } from '@tonekiln/rig/pro'
import { saveProSetting } from '@/stores/pro'
import { getSetting, saveSetting, useSetting } from '@/stores/settings'
import { runAction } from './run-action'

/** The `value` and `onChange` of a control that saves a setting and reports a failure. */
export function useSettingControl<Value>(definition: SettingDefinition<Value>) {
  return {
    value: useSetting(definition),
    onChange: (value: Value) => void runAction(() => saveSetting(definition, value)),
  }
}

/** For a setting with several fields, each with its own control. */
export function useSettingFields<Fields extends object>(
  definition: SettingDefinition<Fields>,
  proFeature?: ProFeature
) {
  function saveFields(changes: Partial<Fields>) {
    const fields = { ...getSetting(definition), ...changes }
    void runAction(() =>
      proFeature ? saveProSetting(proFeature, definition, fields) : saveSetting(definition, fields)
    )
  }
  return [useSetting(definition), saveFields] as const
}
