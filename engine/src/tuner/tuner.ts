import { TunerCommand, TunerEvent } from '../../protocol/tuner'
import type { EngineConnection } from '../client/connection'
import { encodeCommand } from '../packets'

export function configureTuner(
  connection: EngineConnection,
  inputChannel: number,
  mutesOutput: boolean
): void {
  connection.send([encodeCommand(TunerCommand.Configure, inputChannel, mutesOutput)])
}

export function sendTunerOpen(connection: EngineConnection, isOpen: boolean): void {
  connection.send([encodeCommand(TunerCommand.SetOpen, isOpen)])
}

/** Reports what a MIDI switch did. */
export function subscribeToTunerSwitch(
  connection: EngineConnection,
  listener: (isOpen: boolean) => void
) {
  return connection.subscribe(TunerEvent.OpenChanged, (reader) => listener(reader.readBool()))
}

/** `hertz` is undefined while there is no pitch. */
export function subscribeToPitch(
  connection: EngineConnection,
  listener: (hertz: number | undefined) => void
) {
  return connection.subscribe(TunerEvent.PitchMeasured, (reader) =>
    listener(reader.readF32() || undefined)
  )
}
