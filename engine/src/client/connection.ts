import { MAX_PACKET_BYTES, MAX_PIECE_BYTES, MESSAGE_HEADER_BYTES } from '../../protocol/limits'
import { Refusal, RuntimeCommand, RuntimeEvent } from '../../protocol/runtime'
import { decodePacket, encodeCommand, encodeFields, PayloadReader } from '../packets'
import type { EngineTransport } from '../transport'
import { Emitter } from './emitter'

/** Leaves room for the `Acknowledge` command. */
const MAX_BATCH_BYTES = MAX_PACKET_BYTES - MESSAGE_HEADER_BYTES - 4

const connections = new WeakMap<EngineTransport, EngineConnection>()

export class RefusalError extends Error {
  override name = 'RefusalError'

  constructor(
    readonly refusal: Refusal,
    readonly commandCode: number
  ) {
    super(`The engine refused command 0x${commandCode.toString(16)}: ${Refusal[refusal]}`)
  }
}

/** Commands, events, ids and uploads over one transport. */
export class EngineConnection {
  /** As of the last acknowledgement. */
  arenaBytesInUse = 0
  /** Resolves, once ids may be allocated, with the highest id that earlier clients used. */
  readonly ready: Promise<number>
  private readonly events = new Emitter<Record<number, Uint8Array> & { refusal: RefusalError }>()
  private readonly pendingRequests = new Map<number, (error?: RefusalError) => void>()
  private lastToken = 0
  private lastId = 0

  constructor(private readonly transport: EngineTransport) {
    transport.subscribeToEvents((packet) => {
      for (const { code, payload } of decodePacket(packet)) this.events.publish(code, payload)
    })
    this.subscribe(RuntimeEvent.Acknowledged, (reader) => this.handleAcknowledgement(reader))
    this.ready = this.request([]).then(() => this.lastId)
  }

  allocateId(): number {
    return ++this.lastId
  }

  /** Commands that fit in one packet take effect in the same buffer. */
  send(commands: Uint8Array[]): void {
    if (commands.length === 0) return
    for (const batch of batchCommands(commands)) this.transport.sendCommands(encodeFields(batch))
  }

  /** Like `send`, but waits for each packet to be applied. Rejects with a `RefusalError`. */
  async request(commands: Uint8Array[]): Promise<void> {
    for (const batch of batchCommands(commands)) {
      const token = ++this.lastToken
      const packet = encodeFields([...batch, encodeCommand(RuntimeCommand.Acknowledge, token)])
      await new Promise<void>((resolve, reject) => {
        this.pendingRequests.set(token, (error) => (error ? reject(error) : resolve()))
        this.transport.sendCommands(packet)
      })
    }
  }

  subscribe(eventCode: number, listener: (reader: PayloadReader) => void): () => void {
    return this.events.subscribe(eventCode, (payload) => listener(new PayloadReader(payload)))
  }

  /** Reports refusals of commands that were sent with `send`. */
  subscribeToRefusals(listener: (error: RefusalError) => void): () => void {
    return this.events.subscribe('refusal', listener)
  }

  /** Sends one piece at a time, so that an upload never queues up on the audio thread. */
  async uploadResource(bytes: Uint8Array): Promise<number> {
    await this.ready
    const id = this.allocateId()
    await this.request([encodeCommand(RuntimeCommand.CreateResource, id, bytes.byteLength)])
    for (let offset = 0; offset < bytes.byteLength; offset += MAX_PIECE_BYTES) {
      const piece = bytes.subarray(offset, offset + MAX_PIECE_BYTES)
      await this.request([encodeCommand(RuntimeCommand.AppendResource, id, piece)])
    }
    return id
  }

  releaseResource(id: number): void {
    this.send([encodeCommand(RuntimeCommand.ReleaseResources, id, id)])
  }

  private handleAcknowledgement(reader: PayloadReader): void {
    const token = reader.readI32()
    const refusal: Refusal = reader.readI32()
    const commandCode = reader.readI32()
    this.lastId = Math.max(this.lastId, reader.readI32())
    this.arenaBytesInUse = reader.readI32()
    const error = refusal === Refusal.None ? undefined : new RefusalError(refusal, commandCode)
    const settleRequest = this.pendingRequests.get(token)
    this.pendingRequests.delete(token)
    if (settleRequest) settleRequest(error)
    else if (error) this.events.publish('refusal', error)
  }
}

/** All users of a transport share one connection, and with it one sequence of ids. */
export function getConnection(transport: EngineTransport): EngineConnection {
  const connection = connections.get(transport) ?? new EngineConnection(transport)
  connections.set(transport, connection)
  return connection
}

function batchCommands(commands: Uint8Array[]): Uint8Array[][] {
  const batches: Uint8Array[][] = [[]]
  let batchBytes = 0
  for (const command of commands) {
    if (command.byteLength > MAX_BATCH_BYTES) {
      throw new RangeError(
        `A command has ${command.byteLength} bytes; the limit is ${MAX_BATCH_BYTES}`
      )
    }
    if (batchBytes + command.byteLength > MAX_BATCH_BYTES) {
      batches.push([])
      batchBytes = 0
    }
    batches[batches.length - 1].push(command)
    batchBytes += command.byteLength
  }
  return batches
}
