import type { Preset } from '../model/preset'
import { listBlocks } from '../model/preset-queries'

/** Where the player can put a problem right. */
export type GigDestination = 'library' | 'backing-tracks' | 'audio-settings' | 'midi'

export interface GigFinding {
  severity: 'ok' | 'warning' | 'problem'
  title: string
  /** Present unless `severity` is `ok`. */
  remedy?: string
  destination?: GigDestination
}

export interface SongFacts {
  title: string
  isPresetMissing: boolean
  isTrackMissing: boolean
  /** A track that is stored and that this device cannot decode. */
  unplayableTrack?: { name: string; errorMessage: string }
  missingFileNames: string[]
}

export interface PresetLoad {
  presetName: string
  /** Processing time as a fraction of real time, in the heaviest scene. */
  load: number
  /** Why the preset could not be played. */
  errorMessage?: string
}

export interface AudioFacts {
  isRunning: boolean
  /** Undefined while a riff or a file is the input. */
  inputName?: string
  missingDeviceName?: string
  isMuted: boolean
}

/** Two presets run at once during a change. */
const MAX_SAFE_LOAD = 0.5
const MAX_PLAYABLE_LOAD = 0.85
const BUILT_IN_INPUT_PATTERN =
  /built-?in|internal|(iphone|ipad|macbook.*) microphone|microphone array/i

export function checkFiles(songs: SongFacts[]): GigFinding[] {
  const findings = songs.flatMap((song, index) => [...checkSong(song, index + 1)])
  return findings.length > 0
    ? findings
    : [{ severity: 'ok', title: 'Every file is on this device' }]
}

export function checkPlugins(presets: Preset[], installedIds: string[]): GigFinding[] {
  return presets.flatMap((preset) =>
    listBlocks(preset).flatMap(({ plugin }): GigFinding[] => {
      if (!plugin || installedIds.includes(plugin.id)) return []
      const title = `"${preset.name}" needs the plug-in "${plugin.name}"`
      return [{ severity: 'problem', title, remedy: 'Install it, or pick another in the preset.' }]
    })
  )
}

export function checkLoads(loads: PresetLoad[]): GigFinding[] {
  const failures = loads.flatMap(({ presetName, errorMessage }): GigFinding[] =>
    errorMessage
      ? [{ severity: 'problem', title: `"${presetName}" can't be played`, remedy: errorMessage }]
      : []
  )
  const heaviest = loads
    .filter(({ errorMessage }) => !errorMessage)
    .sort((left, right) => right.load - left.load)
    .at(0)
  return heaviest ? [...failures, checkHeaviestLoad(heaviest)] : failures
}

export function checkAudio({
  isRunning,
  inputName,
  missingDeviceName,
  isMuted,
}: AudioFacts): GigFinding {
  const createFinding = (severity: GigFinding['severity'], title: string, remedy: string) =>
    ({ severity, title, remedy, destination: 'audio-settings' }) as const
  if (missingDeviceName !== undefined)
    return createFinding(
      'problem',
      `${missingDeviceName} is not connected`,
      'Plug it in, or choose another interface.'
    )
  if (!isRunning)
    return createFinding('problem', "Audio isn't running", 'Connect your interface and choose it.')
  if (inputName === undefined)
    return createFinding(
      'problem',
      'The input is a demo riff or a file',
      'Choose your interface as the input.'
    )
  if (BUILT_IN_INPUT_PATTERN.test(inputName))
    return createFinding(
      'warning',
      `The input is ${inputName}`,
      'Plug in your interface and choose it.'
    )
  if (isMuted)
    return createFinding('warning', 'The sound is off', 'Turn it on before the first song.')
  return { severity: 'ok', title: `Interface connected: ${inputName}` }
}

export function checkController(deviceNames: string[]): GigFinding {
  if (deviceNames.length > 0)
    return { severity: 'ok', title: `Foot controller connected: ${deviceNames.join(', ')}` }
  return {
    severity: 'warning',
    title: 'No foot controller is connected',
    remedy: 'Plug it in or pair it, and check that it is turned on in MIDI.',
    destination: 'midi',
  }
}

function* checkSong(song: SongFacts, songNumber: number): Generator<GigFinding> {
  const severity = 'problem'
  if (song.isPresetMissing) {
    const remedy = "Choose another preset in the song's menu, or remove the song."
    yield { severity, title: `Song ${songNumber} has lost its preset`, remedy }
  }
  for (const fileName of song.missingFileNames) {
    const remedy = 'Import the file again, or pick another in the preset.'
    yield { severity, title: `"${song.title}" needs "${fileName}"`, remedy, destination: 'library' }
  }
  if (song.isTrackMissing) {
    const remedy = "Import the track again and choose it in the song's menu."
    yield {
      severity,
      title: `"${song.title}" has lost its backing track`,
      remedy,
      destination: 'backing-tracks',
    }
  }
  if (song.unplayableTrack) {
    const { name, errorMessage } = song.unplayableTrack
    const title = `"${song.title}" can't play its backing track "${name}"`
    yield { severity, title, remedy: errorMessage, destination: 'backing-tracks' }
  }
}

function checkHeaviestLoad({ presetName, load }: PresetLoad): GigFinding {
  const title = `Heaviest preset: "${presetName}", at ${Math.ceil(load * 100)}% load`
  if (load <= MAX_SAFE_LOAD) return { severity: 'ok', title }
  return {
    severity: load <= MAX_PLAYABLE_LOAD ? 'warning' : 'problem',
    title,
    remedy:
      'It may crackle. Use a smaller capture size, remove a block, or choose a larger buffer.',
    destination: 'audio-settings',
  }
}
