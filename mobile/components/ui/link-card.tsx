import type { ComponentProps } from 'react'
import { Card } from './card'
import { ListRow } from './list-row'

/** A card that is one row, and leads to another screen or a dialog. */
export function LinkCard(props: ComponentProps<typeof ListRow>) {
  return (
    <Card className="p-1">
      <ListRow hasChevron {...props} />
    </Card>
  )
}
