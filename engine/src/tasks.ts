import { RuntimeCommand, RuntimeEvent } from '../protocol/runtime'
import { getConnection, type EngineConnection } from './client/connection'
import { encodeCommand } from './packets'
import type { OfflineTransport } from './transport'

/** Runs `dsp/tasks/<name>.ts` on `input`. Rejects with a `RefusalError` if the task refuses. */
export async function runTask(
  transport: OfflineTransport,
  name: string,
  input: Uint8Array
): Promise<Uint8Array<ArrayBuffer>> {
  const connection = getConnection(transport)
  const inputId = await connection.uploadResource(input)
  try {
    return await collectOutput(connection, name, inputId)
  } finally {
    connection.releaseResource(inputId)
  }
}

function collectOutput(connection: EngineConnection, name: string, inputId: number) {
  return new Promise<Uint8Array<ArrayBuffer>>((resolve, reject) => {
    let output: Uint8Array<ArrayBuffer> | undefined
    const unsubscribe = connection.subscribe(RuntimeEvent.TaskOutput, (reader) => {
      if (reader.readI32() !== inputId) return
      const totalByteLength = reader.readI32()
      const byteOffset = reader.readI32()
      const piece = reader.readBytes()
      output ??= new Uint8Array(totalByteLength)
      output.set(piece, byteOffset)
      if (byteOffset + piece.byteLength < totalByteLength) return
      unsubscribe()
      resolve(output)
    })
    const nameBytes = Uint8Array.from(name, (character) => character.charCodeAt(0))
    connection
      .request([encodeCommand(RuntimeCommand.RunTask, inputId, nameBytes)])
      .catch((error) => {
        unsubscribe()
        reject(error)
      })
  })
}
