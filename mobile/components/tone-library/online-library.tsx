import CloudOff from 'lucide-react-native/icons/cloud-off'
import Globe from 'lucide-react-native/icons/globe'
import { SignInButton } from '@/components/account/sign-in-button'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { runAction } from '@/lib/run-action'
import { OFFLINE_MESSAGE } from '@/services/cloud/cloud-errors'
import { setToneLibraryLink, useAccount } from '@/stores/cloud/account'
import { useSessionStore } from '@/stores/cloud/session'
import { ToneBrowser } from './tone-browser'

export function OnlineLibrary() {
  const account = useAccount()
  const { isOnline, isExpired } = useSessionStore()
  const isSignedIn = account !== null && !isExpired

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={OFFLINE_MESSAGE}
        description="The tone library needs a connection. Your own files and presets still play."
      />
    )
  }
  if (isSignedIn && account.isToneLibraryLinked) return <ToneBrowser />
  return (
    <EmptyState
      icon={Globe}
      title="Find your next tone"
      description="Link your account to browse and download amp captures and cabinet IRs. Each one shows its maker and licence.">
      {isSignedIn ? (
        <Button label="Link account" onPress={() => runAction(() => setToneLibraryLink(true))} />
      ) : (
        <SignInButton />
      )}
    </EmptyState>
  )
}
