import type { Account } from '@tonekiln/rig/api/accounts'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import { ActivityProgress } from '@/components/backup/activity-progress'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { MenuButton } from '@/components/ui/menu-button'
import { Separator } from '@/components/ui/separator'
import { SettingRow } from '@/components/ui/setting-row'
import { runAction } from '@/lib/run-action'
import { deleteAccount, setToneLibraryLink, signOut, useAccount } from '@/stores/cloud/account'
import { confirmAction } from '@/stores/dialogs'
import { showToast } from '@/stores/toasts'
import { AccountNotice } from './account-notice'
import { SignInButton } from './sign-in-button'
import { SyncRow } from './sync-row'

const MENU_ITEMS = [
  { label: 'Sign out', icon: LogOut, onSelect: signOut },
  { label: 'Delete account', icon: Trash, isDestructive: true, onSelect: confirmDeletion },
]

export function AccountCard() {
  const account = useAccount()
  if (!account) {
    return (
      <Card
        title="Account"
        description="For cloud backups, the tone library, and Pro on all your devices."
        action={<SignInButton />}
      />
    )
  }
  return (
    <Card
      title="Account"
      description={account.email}
      action={<MenuButton label="Account actions" title="Account" items={MENU_ITEMS} />}>
      <AccountNotice />
      <ActivityProgress />
      <SyncRow account={account} />
      <Separator />
      <ToneLibraryRow account={account} />
    </Card>
  )
}

function ToneLibraryRow({ account: { isToneLibraryLinked } }: { account: Account }) {
  return (
    <SettingRow
      label="Tone library"
      description={
        isToneLibraryLinked ? 'Linked. Find it in Library, under Online.' : 'Not linked'
      }>
      <Button
        variant="secondary"
        label={isToneLibraryLinked ? 'Unlink' : 'Link'}
        onPress={() => runAction(() => setToneLibraryLink(!isToneLibraryLinked))}
      />
    </SettingRow>
  )
}

async function confirmDeletion(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete your account?',
    message:
      'Your cloud backups and synced data are erased for good. What is on this device stays, and you can restore Pro from the store.',
    confirmLabel: 'Delete account',
    isDestructive: true,
  })
  if (!isConfirmed) return
  await deleteAccount()
  showToast('Your account was deleted')
}
