import { Portal, PortalHost } from '@rn-primitives/portal'
import { useIsFocused } from 'expo-router'
import { useEffect, useId, useState, type ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { create } from 'zustand'
import { mergeClasses } from '@/lib/merge-classes'
import { ThemeScope, useScheme } from '@/theme/theme-scope'
import { useModalBehavior } from './use-modal-behavior'

interface ModalProps {
  label: string
  onClose: () => void
  isDimmed?: boolean
  /** False while a stray tap on the backdrop would discard typed text. */
  closesOnBackdrop?: boolean
  children: ReactNode
}

const useModalCount = create(() => 0)

/** A full-window layer in the portal host. It is hidden while its screen is not in front. */
export function Modal(props: ModalProps) {
  const portalName = useId()
  const scheme = useScheme()
  if (!useIsFocused()) return null
  return (
    <Portal name={portalName}>
      <ThemeScope
        key={portalName}
        scheme={scheme}
        accessibilityViewIsModal
        className="absolute inset-0">
        <ModalLayer {...props} />
      </ThemeScope>
    </Portal>
  )
}

/** Renders open modals above `children`, which TalkBack then skips. */
export function ModalHost({ children }: { children: ReactNode }) {
  const hasModal = useHasModal()
  return (
    <>
      <View
        className="flex-1"
        importantForAccessibility={hasModal ? 'no-hide-descendants' : 'auto'}>
        {children}
      </View>
      <PortalHost />
    </>
  )
}

export function useHasModal(): boolean {
  return useModalCount((count) => count > 0)
}

function ModalLayer({
  label,
  onClose,
  isDimmed = true,
  closesOnBackdrop = true,
  children,
}: ModalProps) {
  const [container, setContainer] = useState<View | null>(null)
  useModalBehavior(container, onClose)
  useEffect(() => {
    useModalCount.setState((count) => count + 1)
    return () => useModalCount.setState((count) => count - 1)
  }, [])

  return (
    <View
      ref={setContainer}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      className="flex-1 overflow-hidden">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={closesOnBackdrop ? () => onClose() : undefined}
        className={mergeClasses('absolute inset-0 cursor-default', isDimmed && 'bg-scrim/50')}
      />
      {children}
    </View>
  )
}
