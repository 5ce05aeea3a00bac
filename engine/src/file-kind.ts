import type { FileKind } from '@tonekiln/rig/library/library-search'
import { UserError } from '@tonekiln/rig/user-error'
import { isWavFile } from './audio-file/wav-header'

const PREFIX_BYTES = 256
/** Patterns apply to the first bytes, read as Latin-1. */
const JSON_OBJECT_PATTERN = /^(\xef\xbb\xbf)?\s*\{/
const REFUSALS: [RegExp, string][] = [
  [/^$/, 'This file is empty.'],
  [
    /^(\xef\xbb\xbf)?\s*<(!doctype|html|head|body)/i,
    'This is a web page (HTML), not a capture or an IR. Download the file itself.',
  ],
  [/^(\xff\xfe|\xfe\xff)/, 'This file was saved as UTF-16 text. Save a capture as UTF-8.'],
  [/^(PK|Rar!|7z)/, 'This is an archive. Unpack it, then import its files.'],
  [
    /^(FORM|fLaC|OggS|ID3|caff|.{4}ftyp)/s,
    'This audio file is not a WAV file. Convert it to WAV to use it as an IR.',
  ],
]

/** Decides from the content, never from the name. Throws a `UserError` for any other file. */
export function detectFileKind(bytes: Uint8Array): FileKind {
  if (isWavFile(bytes)) return 'impulse-response'
  const prefix = String.fromCharCode(...bytes.subarray(0, PREFIX_BYTES))
  if (JSON_OBJECT_PATTERN.test(prefix)) return 'capture'
  const refusal = REFUSALS.find(([pattern]) => pattern.test(prefix))
  throw new UserError(refusal?.[1] ?? 'This is neither a .nam capture nor a WAV impulse response.')
}
