import { createDefaultBank } from '../model/defaults'
import type { Bank } from '../model/library'
import type { Preset } from '../model/preset'

export interface BankContents {
  bank: Bank
  presets: Preset[]
}

interface Positioned {
  id: string
  position: number
}

/**
 * Banks and their presets in display order; never empty. Sync or a partial restore can leave a
 * preset without its bank, and it then appears in the first one.
 */
export function groupPresetsByBank(banks: Iterable<Bank>, presets: Iterable<Preset>) {
  const sortedBanks = sortByPosition(banks)
  if (sortedBanks.length === 0) sortedBanks.push(createDefaultBank())
  const groups = sortedBanks.map((bank): BankContents => ({ bank, presets: [] }))
  const groupsByBankId = new Map(groups.map((group) => [group.bank.id, group]))
  for (const preset of sortByPosition(presets)) {
    const group = groupsByBankId.get(preset.bankId) ?? groups[0]
    group.presets.push(preset)
  }
  return groups
}

export function getNextPosition(sortedItems: readonly Positioned[]): number {
  return (sortedItems.at(-1)?.position ?? -1) + 1
}

/**
 * Returns the records to save so that `item` sorts at `index` among `sortedItems`. That is `item`
 * alone unless its neighbours leave no gap, so that a reorder overwrites no other synced record.
 */
export function insertAtIndex<Item extends Positioned>(
  sortedItems: readonly Item[],
  item: Item,
  index: number
): Item[] {
  const others = sortedItems.filter(({ id }) => id !== item.id)
  const before = others.slice(0, index)
  const after = others.slice(index)
  const upperBound = after.at(0)?.position ?? getNextPosition(before) + 1
  const lowerBound = before.at(-1)?.position ?? upperBound - 2
  const position = (lowerBound + upperBound) / 2
  if (position > lowerBound && position < upperBound) return [{ ...item, position }]
  return [...before, item, ...after].map((entry, entryIndex) => ({
    ...entry,
    position: entryIndex,
  }))
}

/** Ties sort by id, so that every device shows the same order. */
function sortByPosition<Item extends Positioned>(items: Iterable<Item>): Item[] {
  return [...items].sort(
    (left, right) => left.position - right.position || (left.id < right.id ? -1 : 1)
  )
}
