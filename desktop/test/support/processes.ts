import { readdirSync, readFileSync } from 'node:fs'
import type { Program } from './sandbox'

/** The id of a process that `program` started, whose command line contains `name`. */
export function findDescendant({ child }: Program, name: string): number {
  const processId = listDescendants(child.pid as number).find((id) =>
    readFileSync(`/proc/${id}/cmdline`, 'utf8').split('\0')[0].includes(name)
  )
  if (!processId) throw new Error(`No descendant process is named ${name}`)
  return processId
}

export function readResidentMegabytes(processId: number): number {
  const status = readFileSync(`/proc/${processId}/status`, 'utf8')
  return Number(status.match(/VmRSS:\s+(\d+)/)?.[1]) / 1024
}

function readThreadFiles(processId: number, name: string): string[] {
  const directory = `/proc/${processId}/task`
  return readdirSync(directory).flatMap((threadId) => {
    try {
      return readFileSync(`${directory}/${threadId}/${name}`, 'utf8')
    } catch {
      // The thread has ended since it was listed.
      return []
    }
  })
}

function listDescendants(processId: number): number[] {
  return readThreadFiles(processId, 'children')
    .flatMap((text) => text.match(/\d+/g) ?? [])
    .flatMap((childId) => [Number(childId), ...listDescendants(Number(childId))])
}
