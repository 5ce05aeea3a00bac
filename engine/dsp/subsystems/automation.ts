import { AutomationCommand, HostParameter, MACRO_COUNT } from '../../protocol/automation'
import { SCENE_COUNT } from '../../protocol/graph'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../generated/blocks'
import { activeRig, reportSelection, setGlobalTempo } from '../graph/graph'
import { findMappedNode, getSceneMask } from '../midi/node-values'
import { clamp, interpolateLinear } from '../primitives/math'
import { PayloadReader } from '../runtime/payload-reader'
import { Subsystem } from '../runtime/subsystem'

const NO_POSITION: f32 = -1
const MAX_VALUE: f32 = 1e6
const MIN_LOGARITHMIC_VALUE: f32 = 1e-6

/** A host parameter that sets one value of a node, in every scene. */
class Macro {
  position: f32 = NO_POSITION
  private nodeId: i32 = 0
  private column: i32 = 0
  private isLogarithmic: bool = false
  private minimum: f32 = 0
  private maximum: f32 = 0
  private step: f32 = 0

  readTarget(payload: PayloadReader): void {
    const nodeId = payload.readI32()
    this.column = payload.readI32()
    this.isLogarithmic = payload.readBool()
    const lowerLimit = this.isLogarithmic ? MIN_LOGARITHMIC_VALUE : -MAX_VALUE
    this.minimum = payload.readF32InRange(lowerLimit, MAX_VALUE)
    this.maximum = payload.readF32InRange(lowerLimit, MAX_VALUE)
    this.step = payload.readF32InRange(0, MAX_VALUE)
    this.nodeId = payload.isValid ? nodeId : 0
  }

  applyPosition(): void {
    const rig = activeRig
    if (!rig || this.position === NO_POSITION) return
    const node = findMappedNode(rig, this.nodeId, this.column)
    if (node) node.setSceneValue(getSceneMask(rig, false), this.column, this.getValue())
  }

  private getValue(): f32 {
    const value = this.isLogarithmic
      ? this.minimum * Mathf.pow(this.maximum / this.minimum, this.position)
      : interpolateLinear(this.minimum, this.maximum, this.position)
    return this.step > MIN_LOGARITHMIC_VALUE ? Mathf.round(value / this.step) * this.step : value
  }
}

class AutomationSubsystem extends Subsystem {
  private macros: StaticArray<Macro> = new StaticArray<Macro>(MACRO_COUNT)
  private hostScene: i32 = 0

  constructor() {
    super()
    for (let index = 0; index < MACRO_COUNT; index++) this.macros[index] = new Macro()
  }

  handleCommand(code: i32, payload: PayloadReader): bool {
    if (code === AutomationCommand.SetHostValue) this.setHostValue(payload)
    else if (code === AutomationCommand.SetHostTempo) setHostTempo(payload)
    else if (code === AutomationCommand.SetMacroTargets) this.setMacroTargets(payload)
    else if (code === AutomationCommand.RestoreHostScene) this.hostScene = payload.readI32()
    else return false
    return true
  }

  private setHostValue(payload: PayloadReader): void {
    const parameter = payload.readIndex(HostParameter.FirstMacro + MACRO_COUNT)
    const value = payload.readF32()
    if (!payload.isValid) return
    if (parameter === HostParameter.Scene) {
      this.selectScene(i32(Mathf.round(clamp(value, 0, f32(SCENE_COUNT)))))
    } else if (parameter >= HostParameter.FirstMacro) {
      const macro = this.macros[parameter - HostParameter.FirstMacro]
      macro.position = clamp(value, 0, 1)
      macro.applyPosition()
    }
  }

  private selectScene(hostScene: i32): void {
    if (hostScene === this.hostScene) return
    this.hostScene = hostScene
    const rig = activeRig
    if (!rig || hostScene === 0 || hostScene > rig.mappings.sceneCount) return
    rig.sceneIndex = hostScene - 1
    reportSelection()
  }

  private setMacroTargets(payload: PayloadReader): void {
    for (let index = 0; index < MACRO_COUNT; index++) {
      this.macros[index].readTarget(payload)
      this.macros[index].applyPosition()
    }
  }
}

export function createSubsystem(): Subsystem {
  return new AutomationSubsystem()
}

function setHostTempo(payload: PayloadReader): void {
  const tempo = payload.readF32()
  if (payload.isValid) setGlobalTempo(tempo > 0 ? clamp(tempo, MIN_TEMPO_BPM, MAX_TEMPO_BPM) : 0)
}
