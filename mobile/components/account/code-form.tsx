import { SIGN_IN_CODE_MINUTES, signInCodeSchema } from '@tonekiln/rig/api/accounts'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { TextField } from '@/components/ui/text-field'
import { runAction } from '@/lib/run-action'
import { requestSignInCode, signIn } from '@/stores/cloud/account'
import { showToast } from '@/stores/toasts'
import { useFieldForm } from './use-field-form'

interface CodeFormProps {
  email: string
  onSignedIn: () => void
  onChangeEmail: () => void
}

export function CodeForm({ email, onSignedIn, onChangeEmail }: CodeFormProps) {
  const { fieldProps, isSubmitting, submitForm } = useFieldForm(signInCodeSchema, async (code) => {
    await signIn(email, code)
    onSignedIn()
  })

  async function resendCode() {
    await requestSignInCode(email)
    fieldProps.onChangeText('')
    showToast('We sent a new code. The earlier one no longer works.')
  }

  return (
    <Card
      title="Check your email"
      description={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
      className="gap-4">
      <TextField
        {...fieldProps}
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        autoFocus
        className="min-h-14 text-center font-mono text-[24px] tracking-[8px]"
      />
      <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
      <View className="-my-2 flex-row flex-wrap justify-center">
        <Button variant="ghost" label="Send a new code" onPress={() => runAction(resendCode)} />
        <Button variant="ghost" label="Change email" onPress={onChangeEmail} />
      </View>
    </Card>
  )
}
