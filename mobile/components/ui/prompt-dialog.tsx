import { useState } from 'react'
import { describeError } from '@/lib/run-action'
import type { PromptOptions } from '@/stores/dialogs'
import { Button } from './button'
import { Dialog } from './dialog'
import { TextField } from './text-field'

interface PromptDialogProps extends PromptOptions<unknown> {
  onClose: (result?: unknown) => void
}

export function PromptDialog(props: PromptDialogProps) {
  const { title, label, hint, initialValue = '', confirmLabel = 'Save', parse, onClose } = props
  const [text, setText] = useState(initialValue)
  const [errorMessage, setErrorMessage] = useState<string>()

  const changeText = (nextText: string) => {
    setText(nextText)
    setErrorMessage(undefined)
  }
  const submitText = () => {
    try {
      onClose(parse(text))
    } catch (error) {
      setErrorMessage(describeError(error))
    }
  }

  return (
    <Dialog
      isOpen
      title={title}
      onClose={onClose}
      closesOnBackdrop={text === initialValue}
      footer={
        <>
          <Button variant="secondary" label="Cancel" onPress={() => onClose()} />
          <Button label={confirmLabel} onPress={submitText} />
        </>
      }>
      <TextField
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint="done"
        keyboardType={props.keyboardType}
        label={label}
        hint={hint}
        error={errorMessage}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
    </Dialog>
  )
}
