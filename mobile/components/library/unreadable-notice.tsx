import type { RecordKind } from '@tonekiln/rig/model/records'
import { useState } from 'react'
import { Banner } from '@/components/ui/banner'
import { formatCount } from '@/lib/format-count'
import { useRecords } from '@/stores/records'

/** Accounts for the stored records of one kind that a list cannot show. */
export function UnreadableNotice({ kind, noun }: { kind: RecordKind; noun: string }) {
  const [isDismissed, setIsDismissed] = useState(false)
  const recordCount = useRecords(kind).unreadableCount
  if (recordCount === 0 || isDismissed) return null
  return (
    <Banner
      tone="warning"
      title={`${formatCount(recordCount, noun)} can't be shown`}
      description="The data is damaged or from a newer Tonekiln. Nothing was deleted: update the app, or restore a backup."
      onDismiss={() => setIsDismissed(true)}
    />
  )
}
