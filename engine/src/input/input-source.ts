import { InputCommand, InputEvent, type InputSource } from '../../protocol/input'
import type { EngineConnection } from '../client/connection'
import { encodeCommand } from '../packets'
import type { PagedAudioCodes } from '../streaming/paged-audio'

/** `InputSource.File` loops the audio that is served under these codes. */
export const INPUT_FILE_CODES: PagedAudioCodes = {
  openCommand: InputCommand.OpenFile,
  writeCommand: InputCommand.WriteFilePage,
  requestEvent: InputEvent.FilePageRequested,
}

export function setInputSource(connection: EngineConnection, source: InputSource, channel: number) {
  connection.send([encodeCommand(InputCommand.SetSource, source, channel)])
}
