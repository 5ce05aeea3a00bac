import { UserError } from '@tonekiln/rig/user-error'
import { analyzeMatch, MATCH_USAGE } from './analyze-match'
import { analyzePitch, PITCH_USAGE } from './analyze-pitch'
import { runCommand } from './command-line'

/** Each analysis takes the arguments after its name, and resolves to what is printed as JSON. */
const ANALYSES = [
  { name: 'pitch', usage: PITCH_USAGE, analyze: analyzePitch },
  { name: 'match', usage: MATCH_USAGE, analyze: analyzeMatch },
]
const USAGE = ANALYSES.map(({ usage }) => usage).join('\n')

await runCommand(async ([name, ...argumentList]) => {
  const analysis = ANALYSES.find((candidate) => candidate.name === name)
  if (!analysis) throw new UserError(USAGE)
  console.log(JSON.stringify(await analysis.analyze(argumentList)))
}, USAGE)
