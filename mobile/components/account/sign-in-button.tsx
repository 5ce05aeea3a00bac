import { router } from 'expo-router'
import { Button } from '@/components/ui/button'

export function SignInButton() {
  return <Button label="Sign in" onPress={openSignIn} />
}

export function openSignIn(): void {
  router.navigate('/sign-in')
}
