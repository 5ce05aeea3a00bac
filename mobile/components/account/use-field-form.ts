import { useState } from 'react'
import type { z } from 'zod'
import { describeError } from '@/lib/run-action'

/** A form with one text field, whose error is either `schema`'s or the one that `onSubmit` throws. */
export function useFieldForm(
  schema: z.ZodType<string>,
  onSubmit: (value: string) => Promise<void>,
  initialText = ''
) {
  const [text, setText] = useState(initialText)
  const [error, setError] = useState<string>()
  const [isSubmitting, setIsSubmitting] = useState(false)

  function changeText(nextText: string) {
    setText(nextText)
    setError(undefined)
  }

  async function submitForm() {
    if (isSubmitting) return
    const result = schema.safeParse(text)
    setError(result.error?.issues[0].message)
    if (!result.success) return
    setIsSubmitting(true)
    await onSubmit(result.data).catch((failure) => setError(describeError(failure)))
    setIsSubmitting(false)
  }

  const fieldProps = { value: text, error, onChangeText: changeText, onSubmitEditing: submitForm }
  return { fieldProps, isSubmitting, submitForm }
}
