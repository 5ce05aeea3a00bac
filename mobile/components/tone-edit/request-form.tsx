import { MAX_REQUEST_LENGTH } from '@tonekiln/engine/tone-edit/parse-request'
import { useState } from 'react'
import { Keyboard, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { describeError } from '@/lib/run-action'
import { useIsAnalyzing } from '@/stores/tone/analysis-task'
import { requestToneEdit } from '@/stores/tone/tone-edit'

const EXAMPLES = [
  'Too fizzy',
  'Add a dotted-eighth delay',
  'No reverb',
  'Cut 3 dB at 400 Hz',
  'Tighter low end but keep the mids',
]

export function RequestForm({
  isRefining,
  showsExamples,
}: {
  isRefining: boolean
  showsExamples: boolean
}) {
  const [text, setText] = useState('')
  const [errorMessage, setErrorMessage] = useState<string>()
  const isAnalyzing = useIsAnalyzing()

  function changeText(newText: string) {
    setText(newText)
    setErrorMessage(undefined)
  }

  async function submitRequest(request: string) {
    if (isAnalyzing) return
    changeText(request)
    try {
      if (!(await requestToneEdit(request))) return
      setText((typedText) => (typedText === request ? '' : typedText))
      Keyboard.dismiss()
    } catch (error) {
      setErrorMessage(describeError(error))
    }
  }

  return (
    <Card>
      <TextField
        label={isRefining ? 'What else should change?' : 'What should change?'}
        placeholder={isRefining ? 'A bit more, or something new' : 'Warmer, a bit less gain'}
        value={text}
        error={errorMessage}
        maxLength={MAX_REQUEST_LENGTH}
        enterKeyHint="go"
        onChangeText={changeText}
        onSubmitEditing={() => submitRequest(text)}
      />
      <Button
        variant={isRefining ? 'secondary' : 'primary'}
        label={isRefining ? 'Refine B' : 'Propose B'}
        disabled={isAnalyzing}
        onPress={() => submitRequest(text)}
      />
      {showsExamples && (
        <View className="gap-2 pt-1">
          <Text variant="label">Or try</Text>
          <View className="flex-row flex-wrap gap-2">
            {EXAMPLES.map((example) => (
              <Button
                key={example}
                variant="secondary"
                label={example}
                className="max-w-full px-3"
                disabled={isAnalyzing}
                onPress={() => submitRequest(example)}
              />
            ))}
          </View>
        </View>
      )}
    </Card>
  )
}
