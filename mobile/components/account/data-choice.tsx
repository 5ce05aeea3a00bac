import { useFocusEffect } from 'expo-router'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { dismissDataChoicePrompt } from '@/lib/account-prompts'
import { runAction } from '@/lib/run-action'
import { useIsBusy } from '@/stores/cloud/activity'
import { keepLocalData, replaceLocalData } from '@/stores/cloud/ownership'
import { confirmAction } from '@/stores/dialogs'

interface DataChoiceProps {
  email: string
  /** Set if the local data belongs to another account. */
  previousEmail?: string
}

export function DataChoice({ email, previousEmail }: DataChoiceProps) {
  const isBusy = useIsBusy()
  useFocusEffect(dismissDataChoicePrompt)
  const ownershipText = previousEmail
    ? `The presets and files here belong to ${previousEmail}.`
    : 'This device has work of its own, and so does your account.'

  async function confirmReplacement() {
    const isConfirmed = await confirmAction({
      title: "Replace this device's data?",
      message: `Presets, files and settings here are replaced by those of ${email}. You can undo this on the Backup screen.`,
      confirmLabel: 'Replace',
      isDestructive: true,
    })
    if (isConfirmed) await replaceLocalData()
  }

  return (
    <View role="alert" className="gap-1 rounded-xl border border-primary bg-accent p-4">
      <Text variant="strong">Which data should this device use?</Text>
      <Text variant="muted">
        {ownershipText} If you keep what is here, it becomes part of {email}. Sync and daily backups
        wait for your answer.
      </Text>
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          label="Keep this device's data"
          className="grow"
          disabled={isBusy}
          onPress={() => runAction(keepLocalData)}
        />
        <Button
          variant="secondary"
          label="Use the account's data"
          className="grow"
          disabled={isBusy}
          onPress={() => runAction(confirmReplacement)}
        />
      </View>
    </View>
  )
}
