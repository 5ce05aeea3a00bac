import { createInterface } from 'node:readline'
import type { Program } from './sandbox'

/** Sets replies apart from what plug-ins print. */
const REPLY_PREFIX = 'reply '

/** Returns the function that writes one JSON request to `program`, and resolves with its reply. */
export function openRequestChannel({ child, getOutput }: Program) {
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]()
  return async function sendRequest(action: string, fields = {}) {
    child.stdin.write(`${JSON.stringify({ action, ...fields })}\n`)
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      if (line.value.startsWith(REPLY_PREFIX))
        return JSON.parse(line.value.slice(REPLY_PREFIX.length))
    }
    throw new Error(`The program exited during ${action}:\n${getOutput()}`)
  }
}
