import { Banner } from '@/components/ui/banner'
import { formatCount } from '@/lib/format-count'

const MAX_LISTED_ITEMS = 5

export function SkippedBanner({
  noun,
  items,
}: {
  noun: string
  items: { name: string; reason: string }[]
}) {
  if (items.length === 0) return null
  const lines = items.slice(0, MAX_LISTED_ITEMS).map(({ name, reason }) => `${name}: ${reason}`)
  return (
    <Banner
      tone="warning"
      title={`${formatCount(items.length, noun)} left out`}
      description={lines.join('\n')}
    />
  )
}
