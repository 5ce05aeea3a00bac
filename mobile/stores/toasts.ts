import { create } from 'zustand'

export interface ToastOptions {
  tone?: 'info' | 'success' | 'error'
  action?: { label: string; onPress: () => unknown }
}

export interface Toast extends ToastOptions {
  id: number
  message: string
}

const MAX_VISIBLE_TOASTS = 3

let nextToastId = 0

export const useToastStore = create<{ toasts: Toast[] }>(() => ({ toasts: [] }))

/** A toast with the same `message` is replaced, which restarts its timeout. */
export function showToast(message: string, options: ToastOptions = {}): void {
  const others = useToastStore.getState().toasts.filter((toast) => toast.message !== message)
  const toasts = [...others, { ...options, id: nextToastId++, message }]
  useToastStore.setState({ toasts: toasts.slice(-MAX_VISIBLE_TOASTS) })
}

export function dismissToast(toastId: number): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter(({ id }) => id !== toastId) }))
}
