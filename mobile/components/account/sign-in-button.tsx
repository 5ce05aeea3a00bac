import { Button } from '@/components/ui/button'
import { openSignIn } from '@/lib/account-prompts'

export function SignInButton() {
  return <Button label="Sign in" onPress={openSignIn} />
}
