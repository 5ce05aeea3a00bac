import {
  GraphCommand,
  GraphEvent,
  NO_ROUTE,
  PATH_A_ROUTE,
  PATH_COUNT,
  SCENE_COUNT,
} from '../../protocol/graph'
import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../generated/blocks'
import { convertDecibelsToGain, getMaximum } from '../primitives/math'
import { closeRegion } from '../runtime/arena'
import { beginEvent, writeI32 } from '../runtime/events'
import { PayloadReader } from '../runtime/payload-reader'
import { readNewId } from '../runtime/registry'
import { activateRig, activeRig, collectGarbage, rigs, setGlobalTempo } from './graph'
import {
  createInstance,
  createNode,
  insertNode,
  removeInstance,
  removeNode,
  setSceneValue,
} from './node-commands'
import { Rig } from './rig'
import { configurePort } from './send-return-port'
import { configureWetDuck } from './wet-duck'

/** An upper bound, set by the alignment delays of the two paths and the mapping table. */
const RIG_BYTES = 176 * 1024

/** Returns whether `code` is a `GraphCommand`. */
export function handleGraphCommand(code: i32, payload: PayloadReader): bool {
  if (code === GraphCommand.SetSceneValue) setSceneValue(payload)
  else if (code === GraphCommand.CreateRig) createRig(payload)
  else if (code === GraphCommand.RemoveRigs) removeRigs(payload)
  else if (code === GraphCommand.ActivateRig) selectRig(payload)
  else if (code === GraphCommand.SelectScene) selectScene(payload)
  else if (code === GraphCommand.SetRigTempo) setRigTempo(payload)
  else if (code === GraphCommand.SetPath) setPath(payload)
  else if (code === GraphCommand.CreateNode) createNode(payload)
  else if (code === GraphCommand.InsertNode) insertNode(payload)
  else if (code === GraphCommand.RemoveNode) removeNode(payload)
  else if (code === GraphCommand.CreateInstance) createInstance(payload)
  else if (code === GraphCommand.RemoveInstance) removeInstance(payload)
  else if (code === GraphCommand.SetGlobalTempo) overrideTempo(payload)
  else if (code === GraphCommand.SetWetDuck) setWetDuck(payload)
  else if (code === GraphCommand.SetSendReturnPort) configurePort(payload)
  else if (code === GraphCommand.ReportStatus) reportStatus()
  else return false
  return true
}

function createRig(payload: PayloadReader): void {
  collectGarbage()
  const id = readNewId(payload)
  if (!rigs.openItemRegion(id, RIG_BYTES, payload)) return
  const rig = new Rig(id)
  rig.region = closeRegion()
  rigs.addItem(id, rig)
}

function removeRigs(payload: PayloadReader): void {
  const firstId = payload.readI32()
  const lastId = payload.readI32()
  for (let index = 0; payload.isValid && index < rigs.count; index++) {
    const rig = rigs.getItem(index)
    if (rig.id >= firstId && rig.id <= lastId) rig.isRemoved = true
  }
}

function selectRig(payload: PayloadReader): void {
  const rig = readRig(payload)
  if (rig) activateRig(rig)
}

function selectScene(payload: PayloadReader): void {
  const rig = readRig(payload)
  const sceneIndex = payload.readIndex(SCENE_COUNT)
  if (rig && payload.isValid) rig.sceneIndex = sceneIndex
}

function setRigTempo(payload: PayloadReader): void {
  const rig = readRig(payload)
  const beatsPerMinute = payload.readF32InRange(MIN_TEMPO_BPM, MAX_TEMPO_BPM)
  if (rig && payload.isValid) rig.beatsPerMinute = beatsPerMinute
}

function setPath(payload: PayloadReader): void {
  const rig = readRig(payload)
  const pathIndex = payload.readIndex(PATH_COUNT)
  const inputChannel = payload.readI32InRange(PATH_A_ROUTE, FIRST_AUXILIARY_CHANNEL - 1)
  const isStereoInput = payload.readBool()
  const outputPair = payload.readI32InRange(NO_ROUTE, FIRST_AUXILIARY_CHANNEL / 2 - 1)
  const levelDb = payload.readF32InRange(-120, 48)
  const pan = payload.readF32InRange(-100, 100)
  if (!rig || !payload.isValid) return
  const path = rig.paths[pathIndex]
  path.setInput(inputChannel, isStereoInput)
  path.output.requested = outputPair
  path.gain = convertDecibelsToGain(levelDb)
  path.pan = pan
}

function overrideTempo(payload: PayloadReader): void {
  const beatsPerMinute = payload.readF32InRange(0, MAX_TEMPO_BPM)
  if (!payload.isValid) return
  setGlobalTempo(beatsPerMinute === 0 ? 0 : getMaximum(beatsPerMinute, MIN_TEMPO_BPM))
}

function setWetDuck(payload: PayloadReader): void {
  const depthDb = payload.readF32InRange(0, 120)
  const releaseMilliseconds = payload.readF32InRange(1, 10000)
  if (payload.isValid) configureWetDuck(depthDb, releaseMilliseconds)
}

function reportStatus(): void {
  const active = activeRig
  let effectCount = 0
  for (let index = 0; index < rigs.count; index++) {
    const rig = rigs.getItem(index)
    if (!rig.isStopped()) effectCount += rig.pass.effectCount
  }
  beginEvent(GraphEvent.Status, 16)
  writeI32(active ? active.id : 0)
  writeI32(active ? active.sceneIndex : 0)
  writeI32(active ? active.latencyFrames : 0)
  writeI32(effectCount)
}

function readRig(payload: PayloadReader): Rig | null {
  return rigs.requireItem(payload.readI32(), payload)
}
