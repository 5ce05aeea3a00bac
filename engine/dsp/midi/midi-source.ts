import { CURRENT_BANK } from '../../protocol/midi'
import { MessageReader } from './message-reader'

const BANK_SELECT_MSB = 0
const BANK_SELECT_LSB = 32

/** What the engine remembers of one device. */
export class MidiSource {
  readonly reader: MessageReader = new MessageReader()
  private coarseBank: i32 = CURRENT_BANK
  private fineBank: i32 = CURRENT_BANK

  constructor(public index: i32) {}

  /** Returns whether `controller` is a bank select. */
  recordBankSelect(controller: i32, value: i32): bool {
    if (controller === BANK_SELECT_MSB) this.coarseBank = value
    else if (controller === BANK_SELECT_LSB) this.fineBank = value
    else return false
    return true
  }

  /** Foot controllers put the bank in either half of a bank select, and 0 or nothing in the other. */
  takeBankIndex(): i32 {
    const bankIndex = max(this.coarseBank, this.fineBank)
    this.coarseBank = CURRENT_BANK
    this.fineBank = CURRENT_BANK
    return bankIndex
  }

  reset(): void {
    this.reader.status = 0
    this.takeBankIndex()
  }
}
