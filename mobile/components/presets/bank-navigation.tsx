import type { Bank } from '@tonekiln/rig/model/library'
import type { BankContents } from '@tonekiln/rig/presets/preset-order'
import Folder from 'lucide-react-native/icons/folder'
import FolderPlus from 'lucide-react-native/icons/folder-plus'
import Star from 'lucide-react-native/icons/star'
import { memo } from 'react'
import { FlatList, View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { ListRow } from '@/components/ui/list-row'
import { MenuButton } from '@/components/ui/menu-button'
import { Select } from '@/components/ui/select'
import { formatCount } from '@/lib/format-count'
import { runAction } from '@/lib/run-action'
import { listBankMenuItems, promptNewBank } from './bank-actions'

/** An undefined bank or `bankId` stands for Favorites. */
interface BankNavigationProps {
  groups: BankContents[]
  favoriteCount: number
  selectedBank: Bank | undefined
  onSelect: (bankId: string | undefined) => void
}

export const BankSidebar = memo(function BankSidebar(props: BankNavigationProps) {
  const { selectedBank, onSelect } = props
  return (
    <View className="w-60 border-r border-border pr-4">
      <FlatList
        data={listBankOptions(props)}
        keyExtractor={({ value }) => value ?? 'favorites'}
        renderItem={({ item: { value, label, description } }) => (
          <ListRow
            title={label}
            subtitle={description}
            icon={value ? Folder : Star}
            isSelected={value === selectedBank?.id}
            trailing={selectedBank && value === selectedBank.id && <BankMenu bank={selectedBank} />}
            onPress={() => onSelect(value)}
          />
        )}
        ListFooterComponent={
          <ListRow title="New bank" icon={FolderPlus} onPress={() => createBank(onSelect)} />
        }
        contentContainerClassName="pb-4"
      />
    </View>
  )
})

export const BankBar = memo(function BankBar(props: BankNavigationProps) {
  const { selectedBank, onSelect } = props
  return (
    <View className="flex-row gap-1">
      <Select
        label="Bank"
        className="flex-1"
        options={listBankOptions(props)}
        value={selectedBank?.id}
        onChange={onSelect}
      />
      <IconButton icon={FolderPlus} label="New bank" onPress={() => createBank(onSelect)} />
      {selectedBank && <BankMenu bank={selectedBank} />}
    </View>
  )
})

function BankMenu({ bank }: { bank: Bank }) {
  return <MenuButton label="Bank options" title={bank.name} items={() => listBankMenuItems(bank)} />
}

function listBankOptions({ groups, favoriteCount }: BankNavigationProps) {
  return [
    { value: undefined, label: 'Favorites', description: formatCount(favoriteCount, 'preset') },
    ...groups.map(({ bank, presets }) => ({
      value: bank.id,
      label: bank.name,
      description: formatCount(presets.length, 'preset'),
    })),
  ]
}

async function createBank(onCreated: (bankId: string) => void): Promise<void> {
  const bank = await runAction(promptNewBank)
  if (bank) onCreated(bank.id)
}
