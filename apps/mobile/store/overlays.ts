import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'

const TOAST_MS = { success: 3500, info: 5000, error: 8000 }

export interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void
}

export interface Toast {
  message: string
  kind: keyof typeof TOAST_MS
}

interface OverlayState {
  hosts: string[]
  question: OpenQuestion | null
  toast: Toast | null
}

export const useOverlays = create<OverlayState>(() => ({ hosts: [], question: null, toast: null }))

let toastTimer: ReturnType<typeof setTimeout> | undefined

export function addHost(id: string): () => void {
  useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }))
  return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }))
}

/** Asks in a dialog, and resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false)
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null })
      resolve(confirmed)
    }
    useOverlays.setState({ question: { ...question, answer } })
  })
}

export function toast(message: string, kind: Toast['kind'] = 'success'): void {
  clearTimeout(toastTimer)
  useOverlays.setState({ toast: { message, kind } })
  AccessibilityInfo.announceForAccessibility(message)
  toastTimer = setTimeout(() => useOverlays.setState({ toast: null }), TOAST_MS[kind])
}

export function dismissToast(): void {
  clearTimeout(toastTimer)
  useOverlays.setState({ toast: null })
}

export function dismissOverlays(): void {
  useOverlays.getState().question?.answer(false)
  dismissToast()
}
