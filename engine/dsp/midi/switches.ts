import { SceneColumn } from '../../protocol/graph'
import { MidiTarget, STOMP_COUNT } from '../../protocol/midi'
import { LOOP_TRACK_COUNT, PracticeAction, SELECTED_LOOP_TRACK } from '../../protocol/practice'
import { activeRig, reportSelection } from '../graph/graph'
import { Rig } from '../graph/rig'
import { performPracticeAction } from '../subsystems/practice'
import { isTunerOpen, switchTuner } from '../subsystems/tuner'
import { Mapping } from './mapping'
import { findMappedNode, getSceneMask, reportValue } from './node-values'
import { Programs } from './programs'

/** `isHigh` tells a controller value of 64 or more. */
export function operateSwitch(mapping: Mapping, isHigh: bool, programs: Programs): void {
  const target = mapping.target
  const rig = activeRig
  if (rig && mapping.actsOnRig()) return operateRigSwitch(rig, mapping, isHigh)
  if (target === MidiTarget.Tuner) return switchTuner(mapping.getNextState(isTunerOpen, isHigh))
  if (target === MidiTarget.Practice) return operatePracticeSwitch(mapping, isHigh)
  if (!mapping.isPress(isHigh)) return
  if (target === MidiTarget.PresetStep) programs.stepPreset(getDirection(mapping))
  else if (target === MidiTarget.SongStep) programs.stepSong(getDirection(mapping))
}

function operateRigSwitch(rig: Rig, mapping: Mapping, isHigh: bool): void {
  if (mapping.target === MidiTarget.NodeValue) return switchValue(rig, mapping, isHigh)
  if (mapping.target === MidiTarget.Stomp) return switchStomp(rig, mapping, isHigh)
  const sceneCount = rig.mappings.sceneCount
  const sceneIndex =
    mapping.target === MidiTarget.Scene
      ? mapping.argument
      : (rig.sceneIndex + getDirection(mapping) + sceneCount) % sceneCount
  if (!mapping.isPress(isHigh) || sceneIndex < 0 || sceneIndex >= sceneCount) return
  rig.sceneIndex = sceneIndex
  reportSelection()
}

function switchValue(rig: Rig, mapping: Mapping, isHigh: bool): void {
  const node = findMappedNode(rig, mapping.argument, mapping.column)
  if (!node || mapping.ignoresValue(isHigh)) return
  const value = node.getSceneValue(rig.sceneIndex, mapping.column)
  const isOn = Mathf.abs(value - mapping.toeValue) < Mathf.abs(value - mapping.heelValue)
  const nextValue = mapping.getNextState(isOn, isHigh) ? mapping.toeValue : mapping.heelValue
  node.setSceneValue(getSceneMask(rig, mapping.isPerScene), mapping.column, nextValue)
  reportValue(node, rig.sceneIndex, mapping.column)
}

function switchStomp(rig: Rig, mapping: Mapping, isHigh: bool): void {
  if (mapping.argument < 0 || mapping.argument >= STOMP_COUNT || mapping.ignoresValue(isHigh))
    return
  const column = SceneColumn.Bypassed
  const node = findMappedNode(rig, rig.mappings.stompNodeIds[mapping.argument], column)
  if (!node) return
  const isOn = mapping.getNextState(node.isEnabled(rig.sceneIndex), isHigh)
  node.setSceneValue(getSceneMask(rig, true), column, f32(!isOn))
  reportValue(node, rig.sceneIndex, column)
}

function operatePracticeSwitch(mapping: Mapping, isHigh: bool): void {
  const action = mapping.argument
  const trackIndex = mapping.column
  if (action < PracticeAction.TapTempo || action > PracticeAction.SelectNextLoop) return
  if (trackIndex < SELECTED_LOOP_TRACK || trackIndex >= LOOP_TRACK_COUNT) return
  if (mapping.isPress(isHigh)) performPracticeAction(action, trackIndex)
  else if (action === PracticeAction.PressLoopSwitch)
    performPracticeAction(PracticeAction.ReleaseLoopSwitch, trackIndex)
}

function getDirection(mapping: Mapping): i32 {
  return mapping.argument > 0 ? 1 : -1
}
