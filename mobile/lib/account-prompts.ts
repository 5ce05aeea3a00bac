import { router } from 'expo-router'
import { dismissToast, showToast, useToastStore } from '@/stores/toasts'

const DATA_CHOICE_PROMPT = 'Choose which data to use on this device.'

export function openSignIn(): void {
  router.navigate('/sign-in')
}

export function promptForSignIn(): void {
  showToast('Backup and sync are paused until you sign in again.', {
    action: { label: 'Sign in', onPress: openSignIn },
  })
}

export function promptForDataChoice(): void {
  showToast(DATA_CHOICE_PROMPT, {
    action: { label: 'Choose', onPress: () => router.navigate('/backup') },
  })
}

export function dismissDataChoicePrompt(): void {
  const toast = useToastStore
    .getState()
    .toasts.find(({ message }) => message === DATA_CHOICE_PROMPT)
  if (toast) dismissToast(toast.id)
}
