import type { EditorMethods } from '@tonekiln/engine/daw/editor-protocol'
import { connectTopic, type BridgeMethod } from './bridge'

export interface DawServices {
  /** Present only in the editor of the DAW plug-in, where it reaches the instance being edited. */
  callPluginInstance?: typeof callPluginInstance
}

const callInstance = connectTopic<{ call: BridgeMethod<{ name: string; request: object }> }>(
  'instance'
)

export function callPluginInstance<Name extends keyof EditorMethods>(
  name: Name,
  request: EditorMethods[Name]['request'],
  bytes?: Uint8Array
): Promise<EditorMethods[Name]['reply'] & { bytes: Uint8Array }> {
  return callInstance('call', { name, request }, bytes)
}
