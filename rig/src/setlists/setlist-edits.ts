import { createId, parseName } from '../model/fields'
import type { Setlist, SetlistItem } from '../model/setlist'
import { requirePro, type Entitlement } from '../pro'
import { UserError } from '../user-error'

export type ItemsEdit = (items: SetlistItem[]) => SetlistItem[]

const MAX_SETLIST_ITEMS = 200

export function createSetlist(name: string, entitlement: Entitlement): Setlist {
  requirePro('setlists', entitlement)
  return { id: createId(), name: parseName(name), items: [], updatedAt: 0 }
}

export function renameSetlist(setlist: Setlist, name: string, entitlement: Entitlement): Setlist {
  requirePro('setlists', entitlement)
  return { ...setlist, name: parseName(name) }
}

export function editItems(setlist: Setlist, edit: ItemsEdit, entitlement: Entitlement): Setlist {
  requirePro('setlists', entitlement)
  const items = edit(setlist.items)
  if (items.length > Math.max(MAX_SETLIST_ITEMS, setlist.items.length))
    throw new UserError(`Limit: ${MAX_SETLIST_ITEMS} songs`)
  return { ...setlist, items }
}

/** Skips songs whose preset is gone, and does not wrap: a stray press must not restart the set. */
export function findAdjacentItem(
  { items }: Setlist,
  index: number,
  direction: 1 | -1,
  hasPreset: (presetId: string) => boolean
): SetlistItem | undefined {
  const candidates = direction > 0 ? items.slice(index + 1) : items.slice(0, index).reverse()
  return candidates.find(({ presetId }) => hasPreset(presetId))
}
