import { emailSchema } from '@tonekiln/rig/api/accounts'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { TextField } from '@/components/ui/text-field'
import { requestSignInCode } from '@/stores/cloud/account'
import { useFieldForm } from './use-field-form'

interface EmailFormProps {
  initialEmail: string
  onCodeSent: (email: string) => void
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
  async function sendCode(email: string) {
    await requestSignInCode(email)
    onCodeSent(email)
  }
  const { fieldProps, isSubmitting, submitForm } = useFieldForm(emailSchema, sendCode, initialEmail)

  return (
    <Card
      title="Your rig, on every device"
      description="We email you a code, so there is no password. Your first sign-in creates the account."
      className="gap-4">
      <TextField
        {...fieldProps}
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Email me a code" isLoading={isSubmitting} onPress={submitForm} />
    </Card>
  )
}
