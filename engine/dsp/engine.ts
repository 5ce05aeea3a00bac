import { Refusal, RuntimeCommand, RuntimeEvent } from '../protocol/runtime'
import { processGraph, runMaintenanceStep, stopAllRigs } from './graph/graph'
import { handleGraphCommand } from './graph/graph-commands'
import { beginSends, createPorts, flushSends } from './graph/send-return-port'
import { createSubsystems } from './generated/subsystems'
import { analyzer } from './output/analyzer'
import { updateMeters } from './output/meters'
import { OutputStage } from './output/output-stage'
import { getArenaBytesInUse } from './runtime/arena'
import { loadInputChunks, storeOutputChunks } from './runtime/channels'
import { beginEvent, writeI32 } from './runtime/events'
import { PayloadReader } from './runtime/payload-reader'
import { highestId } from './runtime/registry'
import { appendResource, createResource, releaseResources } from './runtime/resources'
import { advanceStream, restartStream } from './runtime/stream-clock'
import { Subsystem } from './runtime/subsystem'
import { TaskRunner } from './runtime/task-runner'

/** Dispatches commands, and runs the stages of a chunk in order. */
export class Engine {
  readonly taskRunner: TaskRunner = new TaskRunner()
  private outputStage: OutputStage = new OutputStage()
  private subsystems: StaticArray<Subsystem> = createSubsystems()
  private packet: PayloadReader = new PayloadReader()
  private payload: PayloadReader = new PayloadReader()
  private token: i32 = 0

  constructor() {
    createPorts()
  }

  /** A refused command changes nothing, and the rest of the packet is still applied. */
  applyPacket(pointer: usize, byteLength: i32): void {
    const packet = this.packet
    let refusal = Refusal.None
    let refusedCode = 0
    this.token = 0
    packet.open(pointer, byteLength)
    while (packet.isValid && packet.remainingBytes > 0) {
      const code = packet.readI32()
      const commandRefusal = this.applyCommand(code)
      if (refusal !== Refusal.None) continue
      refusal = commandRefusal
      refusedCode = code
    }
    if (this.token === 0 && refusal === Refusal.None) return
    beginEvent(RuntimeEvent.Acknowledged, 20)
    writeI32(this.token)
    writeI32(refusal)
    writeI32(refusedCode)
    writeI32(highestId)
    writeI32(getArenaBytesInUse())
  }

  processChunk(frameOffset: i32, frameCount: i32): void {
    const subsystems = this.subsystems
    const count = subsystems.length
    loadInputChunks(frameOffset, frameCount)
    for (let index = 0; index < count; index++) subsystems[index].writeInput(frameCount)
    for (let index = 0; index < count; index++) subsystems[index].readInput(frameCount)
    beginSends(frameCount)
    processGraph(frameCount)
    for (let index = 0; index < count; index++) subsystems[index].mixOutput(frameCount)
    this.outputStage.applyEqualizer(frameCount)
    flushSends(frameCount)
    this.outputStage.applyMute(frameCount)
    for (let index = 0; index < count; index++) subsystems[index].writeOutput(frameCount)
    const isLimiting = this.outputStage.applyLimiter(frameCount)
    storeOutputChunks(frameOffset, frameCount)
    updateMeters(frameCount, isLimiting)
    analyzer.finishChunk(frameCount)
    advanceStream(frameCount)
    runMaintenanceStep()
  }

  private applyCommand(code: i32): Refusal {
    const payload = this.payload
    const byteLength = this.packet.readI32()
    payload.open(this.packet.readBytes(byteLength), byteLength)
    if (!this.packet.isValid) return Refusal.InvalidPayload
    let isKnown =
      handleGraphCommand(code, payload) ||
      this.handleRuntimeCommand(code, payload) ||
      this.outputStage.handleCommand(code, payload)
    for (let index = 0; !isKnown && index < this.subsystems.length; index++) {
      isKnown = this.subsystems[index].handleCommand(code, payload)
    }
    return isKnown ? payload.refusal : Refusal.UnknownCommand
  }

  private handleRuntimeCommand(code: i32, payload: PayloadReader): bool {
    if (code === RuntimeCommand.Acknowledge) this.token = payload.readI32()
    else if (code === RuntimeCommand.CreateResource) createResource(payload)
    else if (code === RuntimeCommand.AppendResource) appendResource(payload)
    else if (code === RuntimeCommand.ReleaseResources) releaseResources(payload)
    else if (code === RuntimeCommand.RunTask) this.taskRunner.runTask(payload)
    else if (code === RuntimeCommand.RestartStream) clearSignalState()
    else return false
    return true
  }
}

function clearSignalState(): void {
  stopAllRigs()
  restartStream()
}
