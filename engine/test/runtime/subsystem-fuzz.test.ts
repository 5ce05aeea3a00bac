import fc from 'fast-check'
import { expect, test } from 'vitest'
import { AutomationCommand, MACRO_COUNT } from '../../protocol/automation'
import { InputCommand } from '../../protocol/input'
import { InputTapCommand } from '../../protocol/input-tap'
import { ControlMode, MidiCommand, MidiTarget, STOMP_COUNT } from '../../protocol/midi'
import { MAX_STREAM_FRAMES, PAGE_FRAMES } from '../../protocol/paged-audio'
import { PracticeAction, PracticeCommand } from '../../protocol/practice'
import { TunerCommand } from '../../protocol/tuner'
import { encodeCommand, encodeFields } from '../../src/packets'
import { measurePeak } from '../support/measurements'
import { createPracticeEngine } from '../support/practice-engine'
import { createChainPreset, createTestBlock } from '../support/presets'
import { createNoise } from '../support/signals'

// Fields are mostly valid, because a refused command reaches none of the code behind its reader.
const FLAG = fc.boolean()
const INDEX = fc.nat(8)
const TRACK_INDEX = fc.nat(3)
const FRAME_COUNT = fc.constantFrom(0, 1, 2, 127, 500, PAGE_FRAMES + 1, MAX_STREAM_FRAMES)
const GAIN = chooseF32(0, 1, 2)
const VALUE = chooseF32(-1e6, -1, 0, 0.001, 0.5, 1, 3, 100, 1e6)
const TEMPO = chooseF32(0, 40, 120, 240, 1e6)
const PAGE = fc.constantFrom(0, 0.5, 3e38, NaN).map((sample) => {
  return new Uint8Array(new Float32Array(2 * PAGE_FRAMES).fill(sample).buffer)
})
const TABLE = fc.nat(255).map((byte) => new Uint8Array(4096).fill(byte))
const MIDI_BYTES = fc
  .array(
    fc.oneof(
      fc.tuple(fc.constant(0xb0), fc.nat(2), fc.constantFrom(0, 64, 127)),
      fc.constantFrom([0xc0, 0], [0xf8], [0xfa], [0xfb], [0xfc])
    )
  )
  .map((messages) => Uint8Array.from(messages.flat()))
const MAPPING_KIND = fc.oneof(
  joinFields([fc.constant(ControlMode.Pedal), fc.constant(MidiTarget.NodeValue)]),
  joinFields([chooseInteger(1, ControlMode.Momentary), fc.nat(MidiTarget.Practice)])
)
const MAPPING = joinFields([
  ...[fc.nat(2), fc.nat(1), MAPPING_KIND, fc.oneof(fc.nat(3), fc.nat(17)), INDEX],
  ...[FLAG, FLAG, fc.constant(false), VALUE, VALUE, chooseF32(0, 1000)],
])
const MACRO_TARGET = joinFields([INDEX, INDEX, fc.constant(false), VALUE, VALUE, GAIN])
const STREAM_FIELDS = [fc.nat(1), chooseInteger(1, 2), FRAME_COUNT]
const PAGE_FIELDS = [fc.nat(1), fc.nat(1), PAGE]

const COMMAND_FIELDS = [
  [PracticeCommand.SetMeter, [fc.nat(12), chooseInteger(1, 2)]],
  [PracticeCommand.SetMetronome, [GAIN, fc.nat(4), TABLE]],
  [PracticeCommand.SetTrainer, [TEMPO, INDEX, TEMPO]],
  [PracticeCommand.SetDrums, [GAIN, chooseF32(0.5, 0.75), INDEX]],
  [PracticeCommand.SetDrumPattern, [fc.nat(24), fc.nat(2), fc.nat(7), fc.nat(3), TABLE]],
  [
    PracticeCommand.SetLooper,
    [fc.nat(4), FLAG, fc.nat(1), FRAME_COUNT, chooseF32(2, 1800), FLAG, fc.uint8Array()],
  ],
  [PracticeCommand.SetLoopMix, [TRACK_INDEX, GAIN, VALUE]],
  [
    PracticeCommand.OpenLoop,
    [TRACK_INDEX, fc.nat(1), FRAME_COUNT, chooseF64(1, 120, 1000), chooseF64(0, 0.05, 4, 1e5)],
  ],
  [PracticeCommand.WriteLoopPage, PAGE_FIELDS],
  [PracticeCommand.OpenBackingTrack, STREAM_FIELDS],
  [PracticeCommand.WriteBackingPage, PAGE_FIELDS],
  [PracticeCommand.SetBackingLoading, [FLAG]],
  [PracticeCommand.SetBackingPlayback, [GAIN, chooseInteger(-12, 12), chooseInteger(50, 150)]],
  [PracticeCommand.SetBackingLoop, [FRAME_COUNT, FRAME_COUNT]],
  [PracticeCommand.SetBackingCues, [FRAME_COUNT, INDEX, FRAME_COUNT, INDEX]],
  [PracticeCommand.SeekBackingTrack, [FRAME_COUNT]],
  [MidiCommand.SetFilter, [fc.nat(2), FLAG]],
  [MidiCommand.SetMonitorMode, [fc.nat(2)]],
  [
    MidiCommand.SetMappings,
    [fc.nat(1), INDEX, ...Array(STOMP_COUNT).fill(INDEX), MAPPING, MAPPING, MAPPING],
  ],
  [MidiCommand.SetPrograms, Array(11).fill(fc.nat(2))],
  [MidiCommand.ResetSource, [fc.nat(1)]],
  [TunerCommand.Configure, [INDEX, FLAG]],
  [TunerCommand.SetOpen, [FLAG]],
  [InputCommand.SetSource, [fc.nat(3), INDEX]],
  [InputCommand.OpenFile, STREAM_FIELDS],
  [InputCommand.WriteFilePage, PAGE_FIELDS],
  [InputCommand.MeasureRoundTrip, [INDEX]],
  [InputTapCommand.Configure, [FLAG, INDEX]],
  [AutomationCommand.SetHostValue, [INDEX, VALUE]],
  [AutomationCommand.SetHostTempo, [TEMPO]],
  [AutomationCommand.SetMacroTargets, Array(MACRO_COUNT).fill(MACRO_TARGET)],
  [AutomationCommand.RestoreHostScene, [INDEX]],
]

const COMMAND = fc.oneof(
  fc.oneof(...COMMAND_FIELDS.map(([code, fields]) => generateCommand(code, fields))),
  generateCommand(MidiCommand.ReceiveBytes, [fc.nat(1), fc.integer(), MIDI_BYTES]),
  generateCommand(PracticeCommand.PerformAction, [
    fc.nat(PracticeAction.SelectNextLoop),
    chooseInteger(-1, 3),
  ])
)
const CORRUPTED_COMMAND = fc
  .constantFrom(...COMMAND_FIELDS)
  .chain(([code, fields]) =>
    fc
      .nat(fields.length - 1)
      .chain((fieldIndex) => generateCommand(code, fields.with(fieldIndex, fc.integer())))
  )

test.each([
  ['valid commands in any order', COMMAND],
  ['commands with a corrupted field', fc.oneof(COMMAND, CORRUPTED_COMMAND)],
])('the subsystems neither trap nor output non-finite samples for %s', async (_name, command) => {
  const preset = createChainPreset([createTestBlock('drive'), createTestBlock('delay')])
  const input = createNoise({ seconds: 0.005 })
  const commands = fc.array(command, { minLength: 300, maxLength: 300 })
  const property = fc.asyncProperty(fc.noShrink(commands), async (packets) => {
    const engine = await createPracticeEngine({ preset, allowsRefusals: true })
    engine.disconnectLoops.forEach((disconnect) => disconnect())
    await engine.openTrack([createNoise({ seconds: 0.3 })])
    for (const packet of packets) {
      engine.transport.sendCommands(packet)
      const outputs = await engine.play(input)
      expect(Math.max(...outputs.map(measurePeak))).toBeLessThan(Infinity)
    }
  })
  await fc.assert(property, { numRuns: 5 })
})

function generateCommand(code, fields) {
  return joinFields(fields).map((payload) => encodeCommand(code, payload))
}

function joinFields(fields) {
  return fc.tuple(...fields).map(encodeFields)
}

function chooseInteger(min, max) {
  return fc.integer({ min, max })
}

function chooseF32(...values) {
  return fc.constantFrom(...values).map((f32) => ({ f32 }))
}

function chooseF64(...values) {
  return fc.constantFrom(...values).map((f64) => ({ f64 }))
}
