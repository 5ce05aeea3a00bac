import { parseArgs } from 'node:util'
import { UserError } from '@tonekiln/rig/user-error'
import { MAX_CLIP_SECONDS, prepareClip, type ClipRequest } from '../src/analysis/clips'
import { decodeWav } from '../src/audio-file/decode-wav'
import { fitCandidate, matchTone, type Candidate } from '../src/tone-match/match-tone'
import { JOB_CONTEXT, openCaptureDirectory } from './capture-directory'
import { parseFile, resolvePath } from './command-line'

export const MATCH_USAGE = 'Usage: npm run analyze -- match REC.wav --di A.wav --library DIR'
const FITTED_COUNT = 5

/** Every capture, closest first. The first `FITTED_COUNT` also have their cabinet and EQ. */
export async function analyzeMatch(argumentList: string[]) {
  const { positionals, values } = parseArgs({
    args: argumentList,
    allowPositionals: true,
    options: { di: { type: 'string' }, library: { type: 'string' } },
  })
  if (positionals.length !== 1 || !values.di || !values.library) throw new UserError(MATCH_USAGE)
  const recording = await readClip(positionals[0], 'recording')
  const riff = await readClip(values.di, 'riff')
  const { captures, impulseResponses, services, getRelativePath } = await openCaptureDirectory(
    resolvePath(values.library)
  )
  const result = await matchTone({ recording, riff, captures, impulseResponses }, services)
  for (const { name, reason } of result.skipped) console.warn(`${name}: ${reason}`)
  const entries = []
  for (const [index, { file, closeness, inputDb }] of result.ranking.entries()) {
    entries.push({
      file: getRelativePath(file),
      closeness: Number(closeness.toFixed(3)),
      isSameTake: result.target.isSameTake,
      inputDb,
      ...(index < FITTED_COUNT && describeFit(await fitCandidate(result, index, services))),
    })
  }
  return entries
}

export function readClip(path: string, role: ClipRequest['role'], maxSeconds = MAX_CLIP_SECONDS) {
  return parseFile(path, (bytes) =>
    prepareClip({ ...decodeWav(bytes, { maxChannelCount: 2, maxSeconds }), role }, JOB_CONTEXT)
  )
}

function describeFit({ cabinetLabel, equalizers, spectrumErrorDb }: Candidate) {
  return {
    cabinet: cabinetLabel ?? null,
    eq: equalizers.flat().map(({ shape, frequency, gain, q }) => ({ shape, frequency, gain, q })),
    spectrumErrorDb: Number(spectrumErrorDb.toFixed(2)),
  }
}
