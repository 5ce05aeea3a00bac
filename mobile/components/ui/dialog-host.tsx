import { useDialogStore, type ConfirmOptions, type OpenDialog } from '@/stores/dialogs'
import { ActionMenu } from './action-menu'
import { Button } from './button'
import { Dialog } from './dialog'
import { PromptDialog } from './prompt-dialog'

/** Renders the confirmations, prompts and menus requested through the dialog store. */
export function DialogHost() {
  const dialogs = useDialogStore((state) => state.dialogs)
  return dialogs.map((dialog) => <RequestedDialog key={dialog.id} dialog={dialog} />)
}

function RequestedDialog({ dialog }: { dialog: OpenDialog }) {
  switch (dialog.kind) {
    case 'confirm':
      return <ConfirmDialog {...dialog.options} onClose={dialog.close} />
    case 'prompt':
      return <PromptDialog {...dialog.options} onClose={dialog.close} />
    case 'menu':
      return <ActionMenu {...dialog.options} onClose={dialog.close} />
  }
}

function ConfirmDialog(props: ConfirmOptions & { onClose: (isConfirmed?: boolean) => void }) {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onClose } = props
  return (
    <Dialog
      isOpen
      title={title}
      description={message}
      onClose={onClose}
      footer={
        <>
          <Button variant="secondary" label={cancelLabel} onPress={() => onClose(false)} />
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onClose(true)}
          />
        </>
      }
    />
  )
}
