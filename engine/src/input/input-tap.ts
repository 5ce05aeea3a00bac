import { InputTapCommand, InputTapEvent } from '../../protocol/input-tap'
import type { EngineConnection } from '../client/connection'
import { encodeCommand } from '../packets'

const listenerCounts = new WeakMap<EngineConnection, number>()

/** Streams the dry signal of `inputChannel`. An engine has one tap, so the newest channel applies. */
export function subscribeToInput(
  connection: EngineConnection,
  inputChannel: number,
  listener: (samples: Float32Array) => void
): () => void {
  function changeListenerCount(change: number) {
    const count = (listenerCounts.get(connection) ?? 0) + change
    listenerCounts.set(connection, count)
    connection.send([encodeCommand(InputTapCommand.Configure, count > 0, inputChannel)])
  }

  const unsubscribe = connection.subscribe(InputTapEvent.Samples, (reader) =>
    listener(new Float32Array(reader.readBytes().slice().buffer))
  )
  changeListenerCount(1)
  return () => {
    unsubscribe()
    changeListenerCount(-1)
  }
}
