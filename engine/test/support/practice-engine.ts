import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { createPreset } from '@tonekiln/rig/model/defaults'
import { createBackingTrack } from '@tonekiln/rig/practice/backing-track-edits'
import { PRACTICE_SETTINGS } from '@tonekiln/rig/practice/practice-settings'
import { setImmediate } from 'node:timers/promises'
import { loadEngineModule } from '../../node/offline-transport'
import { LOOP_TRACK_COUNT, PracticeAction, PracticeEvent } from '../../protocol/practice'
import { EngineClient } from '../../src/client/engine-client'
import { listChangedCommands } from '../../src/packets'
import { LoopClient } from '../../src/practice/loop-client'
import {
  BACKING_TRACK_CODES,
  encodeAction,
  encodeBackingTrack,
  encodeConfiguration,
} from '../../src/practice/practice-commands'
import { IDLE_STATUS, readPracticeStatus } from '../../src/practice/practice-status'
import { createTakeSource } from '../../src/practice/take'
import { createFrameSource, servePages } from '../../src/streaming/paged-audio'
import { createWasmOfflineTransport } from '../../wasm/offline-transport'
import { concatenateSignals, DEFAULT_SAMPLE_RATE } from './signals'

/** A stretched track takes eight chunks to start. */
export const STRETCH_WARM_UP_FRAMES = 8 * 128

const ARENA_BYTES = 16 * 1024 * 1024
const SLICE_FRAMES = 8192

/**
 * A real-time instance that the test drives, playing an empty preset. `settings` holds the fields
 * that differ from the defaults, by the names of `PRACTICE_SETTINGS`.
 */
export async function createPracticeEngine(options = {}) {
  const { sampleRate = DEFAULT_SAMPLE_RATE, blockSize = 128, tempoBpm = 120 } = options
  const { preset = createPreset({ tempoBpm }), isPro = true, roundTripFrames = 0 } = options
  const instanceOptions = { isRealTime: true, arenaBytes: options.arenaBytes ?? ARENA_BYTES }
  const transport = createWasmOfflineTransport(loadEngineModule(), sampleRate, instanceOptions)
  const client = new EngineClient(transport, options.loadResource)
  const { connection } = client
  const configuration = { isPro, roundTripFrames }
  const loopOptions = { storeBlock, onEdit: () => {}, onError: rethrowError }
  const loops = Array.from(
    { length: LOOP_TRACK_COUNT },
    (_, index) => new LoopClient(index, loopOptions)
  )

  const engine = {
    client,
    transport,
    preset,
    loops,
    status: IDLE_STATUS,
    storedBlockCount: 0,
    disconnectLoops: [],
    perform: (action, trackIndex?) => connection.send([encodeAction(action, trackIndex)]),

    configure(settings = {}) {
      for (const [name, { defaultValue }] of Object.entries(PRACTICE_SETTINGS)) {
        const value = configuration[name] ?? defaultValue
        configuration[name] = Array.isArray(value)
          ? (settings[name] ?? value)
          : { ...value, ...settings[name] }
      }
      connection.send(encodeConfiguration(configuration))
    },

    /** `input` is a signal, or seconds of silence. The client gets a turn only between slices. */
    async play(input, sliceFrames = SLICE_FRAMES) {
      const samples =
        typeof input === 'number' ? new Float32Array(Math.round(input * sampleRate)) : input
      const slices = []
      for (let offset = 0; offset < samples.length; offset += sliceFrames) {
        await setImmediate()
        const inputs = [samples.subarray(offset, offset + sliceFrames)]
        slices.push(
          await transport.render({
            inputs,
            frameCount: inputs[0].length,
            outputChannelCount: 2,
            blockSize,
          })
        )
      }
      return [0, 1].map((channel) => concatenateSignals(...slices.map((slice) => slice[channel])))
    },

    /** Records or overdubs `samples` between two presses. */
    async record(samples, trackIndex = 0) {
      engine.perform(PracticeAction.RecordLoop, trackIndex)
      await engine.play(samples)
      engine.perform(PracticeAction.RecordLoop, trackIndex)
    },

    async readLoop(trackIndex = 0) {
      const take = loops[trackIndex].history.current
      const [left] = await createTakeSource(take).readFrames(0, take.frameCount)
      return left
    },

    /** Returns a function that changes fields of the track. */
    async openTrack(channels, fields = {}) {
      const source = Array.isArray(channels) ? createFrameSource(channels) : channels
      let track = { ...createBackingTrack('Test', '', source.frameCount / sampleRate), levelDb: 0 }
      let sentCommands
      function changeTrack(changes) {
        track = { ...track, ...changes }
        const commands = encodeBackingTrack(track, sampleRate, preset.scenes.length)
        connection.send(listChangedCommands(sentCommands, commands))
        sentCommands = commands
      }
      servePages(connection, BACKING_TRACK_CODES, source, rethrowError)
      changeTrack(fields)
      await engine.play(0.01)
      return changeTrack
    },
  }

  async function storeBlock(bytes) {
    engine.storedBlockCount++
    return { ...createByteSource(bytes), remove: () => engine.storedBlockCount-- }
  }

  connection.subscribe(
    PracticeEvent.Status,
    (reader) => (engine.status = readPracticeStatus(reader))
  )
  if (!options.allowsRefusals) connection.subscribeToRefusals(rethrowError)
  client.setMuted(false)
  await client.setPreset(preset)
  engine.configure(options.settings)
  engine.disconnectLoops = loops.map((loop) => loop.connect(connection, sampleRate))
  return engine
}

/** Plays a whole track, and returns the output from the moment that the playhead moves. */
export async function renderTrack(channels, fields = {}, options = {}) {
  const engine = await createPracticeEngine(options)
  const { sampleRate } = engine.transport
  await engine.openTrack(channels, fields)
  engine.perform(PracticeAction.ToggleBackingTrack)
  const { keyShift = 0, tempoPct = 100 } = fields
  const warmUpFrames = keyShift === 0 && tempoPct === 100 ? 0 : STRETCH_WARM_UP_FRAMES
  await engine.play(new Float32Array(warmUpFrames))
  return engine.play(channels[0].length / sampleRate / (tempoPct / 100))
}

function rethrowError(error) {
  throw error
}
