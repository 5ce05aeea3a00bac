import { Button } from '@/components/ui/button'
import { formatCount } from '@/lib/format-count'
import { runAction } from '@/lib/run-action'
import { addStandardMappings } from '@/stores/midi/mappings'
import { showToast } from '@/stores/toasts'

export function StandardLayoutButton() {
  return (
    <Button
      label="Add the standard switches"
      variant="secondary"
      className="self-start"
      onPress={() => runAction(addMappings)}
    />
  )
}

async function addMappings(): Promise<void> {
  const count = await addStandardMappings()
  showToast(
    count > 0
      ? `Added ${formatCount(count, 'mapping')}.`
      : 'The standard switches are already mapped.'
  )
}
