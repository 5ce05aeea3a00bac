import { Banner } from '@/components/ui/banner'
import { openSignIn } from '@/lib/account-prompts'
import { describeError } from '@/lib/run-action'
import { useAccount, usePurchaseClaimStore } from '@/stores/cloud/account'
import { DATA_OWNER } from '@/stores/cloud/data-owner'
import { useOwnershipStore } from '@/stores/cloud/ownership'
import { updateCloud, useCloudUpdateStore } from '@/stores/cloud/scheduler'
import { useSessionStore } from '@/stores/cloud/session'
import { useSetting } from '@/stores/settings'
import { DataChoice } from './data-choice'

/** The most urgent thing that keeps the account from working, if any. */
export function AccountNotice() {
  const account = useAccount()
  const owner = useSetting(DATA_OWNER)
  const isExpired = useSessionStore((state) => state.isExpired)
  const { undecidedAccountId } = useOwnershipStore()
  const { error } = useCloudUpdateStore()
  const { refusal } = usePurchaseClaimStore()

  if (!account) return null
  if (isExpired) {
    return (
      <Banner
        tone="warning"
        title="Your session has ended"
        description="Backup and sync are paused. Everything on this device still works."
        action={{ label: 'Sign in again', onPress: openSignIn }}
      />
    )
  }
  if (undecidedAccountId === account.id)
    return <DataChoice email={account.email} previousEmail={owner?.email} />
  if (error && owner?.accountId !== account.id) {
    return (
      <Banner
        tone="warning"
        title="Your cloud data hasn't been restored yet"
        description={describeError(error)}
        action={{ label: 'Retry', onPress: updateCloud }}
      />
    )
  }
  if (refusal) return <Banner title="Pro is unlocked on this device only" description={refusal} />
  return null
}
