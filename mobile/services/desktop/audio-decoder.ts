// The web view decodes through GStreamer, with the plug-ins that the system has.

import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { isWavFile } from '@tonekiln/engine/audio-file/wav-header'
import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { UserError } from '@tonekiln/rig/user-error'
import type { AudioDecoder } from '../audio/audio-decoder'
import { decodeAudio } from '../audio/web/decode-audio'
import { streamAudio } from '../audio/web/stream-audio'

const AAC_TYPE = 'audio/mp4; codecs="mp4a.40.2"'

export const audioDecoder: AudioDecoder = {
  streamAudio,

  async decodeAudio(file, options) {
    const fileBytes = await file.read(0, file.size)
    const audio = await decodeAudio(createByteSource(fileBytes), options).catch(
      (cause: unknown) => {
        if (!isMp4File(fileBytes) || new Audio().canPlayType(AAC_TYPE)) throw cause
        throw new UserError("M4A files need your system's gstreamer1.0-libav package.", { cause })
      }
    )
    if (audio.frameCount > 0) return audio
    // WebKitGTK drops a channel that is marked as the centre, as in the mono files of many editors.
    if (!isWavFile(fileBytes)) throw new UserError("This file can't be played. Export it as WAV.")
    const plainWav = encodeWav(decodeWav(fileBytes, { maxChannelCount: 2 }))
    return decodeAudio(createByteSource(plainWav), options)
  },
}

function isMp4File(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(4, 8)) === 'ftyp'
}
