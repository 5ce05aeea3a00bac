import { parseArgs } from 'node:util'
import { UserError } from '@tonekiln/rig/user-error'
import { MAX_CLIP_SECONDS, prepareClip, type ClipRequest } from '../src/analysis/clips'
import { decodeWav } from '../src/audio-file/decode-wav'
import { matchTone, type Candidate } from '../src/tone-match/match-tone'
import { JOB_CONTEXT, openCaptureDirectory } from './capture-directory'
import { parseFile, resolvePath } from './command-line'

export const MATCH_USAGE = 'Usage: npm run analyze -- match REC.wav --di A.wav --library DIR'

/** Every capture, closest first. The first five also have their cabinet and EQ. */
export async function analyzeMatch(argumentList: string[]) {
  const { positionals, values } = parseArgs({
    args: argumentList,
    allowPositionals: true,
    options: { di: { type: 'string' }, library: { type: 'string' } },
  })
  if (positionals.length !== 1 || !values.di || !values.library) throw new UserError(MATCH_USAGE)
  const recording = await readClip(positionals[0], 'recording')
  const riff = await readClip(values.di, 'riff')
  const { captures, services, getRelativePath } = await openCaptureDirectory(
    resolvePath(values.library)
  )
  const { ranking, candidates, skipped, isSameTake } = await matchTone(
    { recording, riff, captures },
    services
  )
  for (const { name, reason } of skipped) console.warn(`${name}: ${reason}`)
  return ranking.map(({ file, closeness, inputDb }, index) => ({
    file: getRelativePath(file),
    closeness: Number(closeness.toFixed(3)),
    isSameTake,
    inputDb,
    ...(index < candidates.length && describeFit(candidates[index])),
  }))
}

export function readClip(path: string, role: ClipRequest['role'], maxSeconds = MAX_CLIP_SECONDS) {
  return parseFile(path, (bytes) =>
    prepareClip({ ...decodeWav(bytes, { maxChannelCount: 2, maxSeconds }), role }, JOB_CONTEXT)
  )
}

function describeFit({ cabinetLabel, eqBands, spectrumErrorDb }: Candidate) {
  return {
    cabinet: cabinetLabel ?? null,
    eq: eqBands.map(({ shape, frequency, gain, q }) => ({ shape, frequency, gain, q })),
    spectrumErrorDb: Number(spectrumErrorDb.toFixed(2)),
  }
}
