// Version 1 of the plug-in wrote these files, from a generated capture and IR. They never change.

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

const FIXTURE_PATH = join(import.meta.dirname, '../fixtures/plugin-state-v1')

/** What a CLAP or VST3 host stores, in Latin-1. */
export const HOST_STATE_V1 = readFileSync(`${FIXTURE_PATH}.bin`, 'latin1')
/** The last frames of that instance's output for `TONE`. */
export const OUTPUT_V1_PATH = `${FIXTURE_PATH}.wav`

/** Our own text, among DPF's null-terminated keys and values. */
export function readStateText(hostState: string): string {
  const fields = Buffer.from(hostState, 'latin1').toString().split('\0')
  return fields[fields.indexOf('state') + 1]
}
