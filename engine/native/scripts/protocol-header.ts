import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { ENGINE_DIRECTORY, listFileNames } from '../../scripts/files'

/**
 * Every numeric constant and enum member of engine/protocol/ as a C macro: `MAX_CHANNELS` becomes
 * `TONEKILN_MAX_CHANNELS`, and `GraphCommand.CreateRig` becomes `TONEKILN_GRAPH_COMMAND_CREATE_RIG`.
 */
export async function createProtocolHeader(): Promise<string> {
  const lines = ['#pragma once']
  for (const fileName of listFileNames('protocol', '.ts')) {
    const fileUrl = pathToFileURL(join(ENGINE_DIRECTORY, 'protocol', `${fileName}.ts`))
    lines.push('', ...listMacros('TONEKILN', await import(fileUrl.href)))
  }
  return `${lines.join('\n')}\n`
}

function listMacros(name: string, value: unknown): string[] {
  if (typeof value === 'number') return [`#define ${name} (${value})`]
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([key, member]) =>
    listMacros(`${name}_${key.replace(/([a-z\d])([A-Z])/g, '$1_$2').toUpperCase()}`, member)
  )
}
