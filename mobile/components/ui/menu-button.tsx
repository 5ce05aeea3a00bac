import type { LucideIcon } from 'lucide-react-native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { MenuItem } from '@/stores/dialogs'
import { IconButton, type IconButtonProps } from './icon-button'
import { useAnchoredMenu } from './use-anchored-menu'

interface MenuButtonProps extends Omit<IconButtonProps, 'icon' | 'onPress' | 'ref'> {
  title?: string
  icon?: LucideIcon
  /** A function is called when the menu opens, which saves subscribing to the state it reads. */
  items: readonly MenuItem[] | (() => readonly MenuItem[])
}

export function MenuButton({
  label,
  title = label,
  icon = Ellipsis,
  items,
  ...buttonProps
}: MenuButtonProps) {
  const [setAnchor, openMenu] = useAnchoredMenu()
  return (
    <IconButton
      ref={setAnchor}
      icon={icon}
      label={label}
      aria-haspopup="menu"
      onPress={() => openMenu({ title, items: typeof items === 'function' ? items() : items })}
      {...buttonProps}
    />
  )
}
