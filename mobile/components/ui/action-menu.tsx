import { clamp } from '@tonekiln/rig/numbers'
import Check from 'lucide-react-native/icons/check'
import {
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type Role,
} from 'react-native'
import { getKeyProps } from '@/lib/key-bindings'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { useIsShort, useIsWide, type Size } from '@/lib/use-layout'
import type { MenuItem, MenuOptions } from '@/stores/dialogs'
import { Dialog } from './dialog'
import { Icon } from './icon'
import { Modal } from './modal'
import { Text } from './text'

const POPOVER_WIDTH = 288
const POPOVER_GAP = 4
const WINDOW_MARGIN = 12
const ESTIMATED_ROW_HEIGHT = 56
// ARIA requires menuitemradio inside a menu, and React Native has no such role on phones.
const RADIO_ITEM_ROLE = Platform.select({ web: 'menuitemradio', default: 'radio' }) as Role

/** A popover beside its anchor where there is room, and a sheet elsewhere. */
export function ActionMenu({
  title,
  items,
  anchor,
  onClose,
}: MenuOptions & { onClose: () => void }) {
  const windowSize = useWindowDimensions()
  const isWide = useIsWide()
  const isShort = useIsShort()
  const rows = items.map((item, index) => <MenuRow key={index} item={item} onClose={onClose} />)

  if (!anchor || !isWide || isShort) {
    return (
      <Dialog isOpen title={title} onClose={onClose}>
        <View role="menu" aria-label={title} className="-mx-2">
          {rows}
        </View>
      </Dialog>
    )
  }
  return (
    <Modal label={title} onClose={onClose} isDimmed={false}>
      <View
        style={getPopoverFrame(anchor, windowSize, items.length * ESTIMATED_ROW_HEIGHT)}
        className="absolute rounded-xl border border-border bg-card shadow-xl">
        <ScrollView role="menu" aria-label={title} contentContainerClassName="p-1.5">
          {rows}
        </ScrollView>
      </View>
    </Modal>
  )
}

function MenuRow({ item, onClose }: { item: MenuItem; onClose: () => void }) {
  const { label, description, icon, isDestructive, isChecked, disabled } = item
  const selectItem = () => {
    onClose()
    void runAction(item.onSelect)
  }
  return (
    <Pressable
      role={isChecked === undefined ? 'menuitem' : RADIO_ITEM_ROLE}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      disabled={disabled}
      onPress={selectItem}
      {...getKeyProps({ space: disabled ? undefined : selectItem })}
      className={mergeClasses(
        'min-h-11 select-none flex-row items-center gap-3 rounded-lg px-2.5 py-1.5 hover:bg-foreground/5 active:bg-foreground/10',
        disabled && 'opacity-40'
      )}>
      {icon && (
        <Icon as={icon} size={18} color={isDestructive ? 'destructive' : 'muted-foreground'} />
      )}
      <View className="flex-1">
        <Text
          numberOfLines={2}
          className={mergeClasses(
            isDestructive && 'text-destructive',
            isChecked && 'font-semibold'
          )}>
          {label}
        </Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {isChecked && <Icon as={Check} size={18} color="primary" />}
    </Pressable>
  )
}

function getPopoverFrame(anchor: LayoutRectangle, windowSize: Size, contentHeight: number) {
  const isInLeftHalf = anchor.x + anchor.width / 2 < windowSize.width / 2
  const alignedLeft = isInLeftHalf ? anchor.x : anchor.x + anchor.width - POPOVER_WIDTH
  const left = clamp(alignedLeft, WINDOW_MARGIN, windowSize.width - POPOVER_WIDTH - WINDOW_MARGIN)
  const top = anchor.y + anchor.height + POPOVER_GAP
  const spaceBelow = windowSize.height - top - WINDOW_MARGIN
  const spaceAbove = anchor.y - POPOVER_GAP - WINDOW_MARGIN
  if (spaceBelow >= Math.min(contentHeight, spaceAbove)) {
    return { left, width: POPOVER_WIDTH, top, maxHeight: spaceBelow }
  }
  const bottom = windowSize.height - anchor.y + POPOVER_GAP
  return { left, width: POPOVER_WIDTH, bottom, maxHeight: spaceAbove }
}
