import { HistoryStep, PracticeCommand, PracticeEvent, TakeOutcome } from '../../protocol/practice'
import type { EngineConnection } from '../client/connection'
import { encodeCommand, type PayloadReader } from '../packets'
import { answerPageRequests } from '../streaming/paged-audio'
import type { StoreBlock } from './sample-block'
import { createTakeSource, type Take } from './take'
import { TakeHistory } from './take-history'
import { TakeWriter } from './take-writer'

export interface LoopClientOptions {
  storeBlock: StoreBlock
  /** Called when the player has recorded, cleared, undone or redone. */
  onEdit(): void
  onError(error: unknown): void
}

interface Link {
  connection: EngineConnection
  sampleRate: number
  streamId: number
  stopServing?: () => void
}

const PAGE_CODES = {
  writeCommand: PracticeCommand.WriteLoopPage,
  requestEvent: PracticeEvent.LoopPageRequested,
}
/** A first take that the end of the engine cuts off sooner is not kept. */
const MIN_INTERRUPTED_SECONDS = 0.5

/** Holds one track's audio and undo history. It outlives the engines that it is connected to. */
export class LoopClient {
  readonly history = new TakeHistory()
  private link?: Link
  private recording?: { writer: TakeWriter; tempoBpm: number }

  constructor(
    private readonly trackIndex: number,
    private readonly options: LoopClientOptions
  ) {}

  get isRecording(): boolean {
    return this.recording !== undefined
  }

  /** The current take must be at `sampleRate`. */
  connect(connection: EngineConnection, sampleRate: number): () => void {
    const link: Link = { connection, sampleRate, streamId: 0 }
    const subscribeToTake = (code: PracticeEvent, listener: (reader: PayloadReader) => void) =>
      connection.subscribe(code, (reader) => {
        if (reader.readI32() === link.streamId) listener(reader)
      })
    const subscriptions = [
      subscribeToTake(PracticeEvent.TakeStarted, (reader) => this.startTake(reader.readF64())),
      subscribeToTake(PracticeEvent.TakeRecorded, (reader) =>
        this.recording?.writer.addFrames(reader.readI32(), reader.readBytes())
      ),
      subscribeToTake(PracticeEvent.TakeFinished, (reader) => {
        if (reader.readI32() === TakeOutcome.Discarded) this.openStream()
        else this.keepTake(sampleRate, reader.readF64(), reader.readF64())
      }),
      connection.subscribe(PracticeEvent.HistoryStepRequested, (reader) => {
        if (reader.readI32() === this.trackIndex) this.stepHistory(reader.readI32())
      }),
    ]
    this.link = link
    this.openStream()
    return () => {
      for (const unsubscribe of subscriptions) unsubscribe()
      this.keepInterruptedTake(sampleRate)
      link.stopServing?.()
      this.sendOpenCommand(link, undefined)
      this.link = undefined
    }
  }

  /** Forgets the history. */
  replaceTake(take: Take | undefined): void {
    this.history.reset(take)
    this.openStream()
  }

  private startTake(tempoBpm: number): void {
    this.recording = {
      writer: new TakeWriter(this.history.current, this.options.storeBlock),
      tempoBpm,
    }
  }

  private keepTake(sampleRate: number, tempoBpm: number, lengthBeats: number): void {
    if (!this.recording) return
    const { writer } = this.recording
    this.recording = undefined
    this.history.push({
      sampleRate,
      tempoBpm,
      lengthBeats,
      frameCount: writer.frameCount,
      blocks: writer.finish(),
    })
    this.options.onEdit()
  }

  private keepInterruptedTake(sampleRate: number): void {
    if (!this.recording) return
    const { writer, tempoBpm } = this.recording
    const base = this.history.current
    const seconds = writer.frameCount / sampleRate
    if (!base && seconds < MIN_INTERRUPTED_SECONDS) this.discardTake()
    this.keepTake(sampleRate, tempoBpm, base?.lengthBeats ?? (seconds * tempoBpm) / 60)
  }

  private discardTake(): void {
    this.recording?.writer.discard()
    this.recording = undefined
  }

  private stepHistory(step: HistoryStep): void {
    const { history } = this
    const previousTake = history.current
    if (step === HistoryStep.Clear) {
      this.discardTake()
      if (previousTake) history.push(undefined)
    } else if (step === HistoryStep.Redo || (step === HistoryStep.Toggle && history.canRedo))
      history.redo()
    else history.undo()
    if (history.current === previousTake) return
    // The engine has emptied a cleared track itself, and may already be recording again.
    if (step !== HistoryStep.Clear) this.openStream()
    this.options.onEdit()
  }

  /** Makes the engine play the current take. Both sides drop a recording that is under way. */
  private openStream(): void {
    const { link } = this
    this.discardTake()
    if (!link) return
    const source = { readFrames: (start: number, count: number) => this.readFrames(start, count) }
    link.stopServing?.()
    link.streamId = link.connection.allocateId()
    link.stopServing = answerPageRequests(
      link.connection,
      PAGE_CODES,
      link.streamId,
      source,
      this.options.onError
    )
    this.sendOpenCommand(link, this.history.current)
  }

  private readFrames(startFrame: number, frameCount: number): Promise<Float32Array[]> {
    const silence = { blocks: [], frameCount: Infinity }
    const source = this.recording?.writer ?? createTakeSource(this.history.current ?? silence)
    return source.readFrames(startFrame, frameCount)
  }

  private sendOpenCommand({ connection, streamId }: Link, take: Take | undefined): void {
    const { frameCount = 0, tempoBpm = 0, lengthBeats = 0 } = take ?? {}
    const fields = [this.trackIndex, streamId, frameCount, { f64: tempoBpm }, { f64: lengthBeats }]
    connection.send([encodeCommand(PracticeCommand.OpenLoop, ...fields)])
  }
}
