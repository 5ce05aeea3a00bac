import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Globe from 'lucide-react-native/icons/globe'
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone'
import { useState } from 'react'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { ListRow } from '@/components/ui/list-row'
import { goBack, Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useAccount } from '@/stores/cloud/account'
import { useSessionStore } from '@/stores/cloud/session'
import { CodeForm } from './code-form'
import { EmailForm } from './email-form'

const BENEFITS = [
  { icon: CloudUpload, title: 'Cloud backup', subtitle: 'Daily, and restored on a new device.' },
  { icon: Globe, title: 'Tone library', subtitle: 'Download amp captures and cabinet IRs.' },
  {
    icon: MonitorSmartphone,
    title: 'Pro everywhere',
    subtitle: 'One purchase for all your devices.',
  },
]

export function SignInScreen() {
  const account = useAccount()
  const isExpired = useSessionStore((state) => state.isExpired)
  const [email, setEmail] = useState(account?.email ?? '')
  const [isCodeSent, setIsCodeSent] = useState(false)

  function showCodeForm(recipient: string) {
    setEmail(recipient)
    setIsCodeSent(true)
  }

  if (account && !isExpired && !isCodeSent) {
    return (
      <Screen title="Sign in" width="narrow" hasBackButton>
        <Banner tone="success" title="You are signed in" description={account.email} />
      </Screen>
    )
  }
  return (
    <Screen title="Sign in" width="narrow" hasBackButton>
      {isCodeSent ? (
        <CodeForm email={email} onSignedIn={goBack} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <>
          <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
          <View>
            {BENEFITS.map((benefit) => (
              <ListRow key={benefit.title} {...benefit} />
            ))}
          </View>
          <Text variant="muted" className="px-4">
            Playing, editing and practising never need an account.
          </Text>
        </>
      )}
    </Screen>
  )
}
