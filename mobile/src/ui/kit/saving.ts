// What is typed while a form is being saved would be dropped, so its controls are locked meanwhile.
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react'

interface Form {
  isSaving: boolean
  /** Returns what to call when that save has ended. */
  beginSave(): () => void
  /** Set in a sheet, which is one form. A screen may be a list, whose rows save separately. */
  showEnd?(): void
}

export const FormContext = createContext<Form | null>(null)

/** For a sheet or a screen to give to `FormContext`. */
export function useFormFrame(showEnd?: () => void): Form {
  const [saves, setSaves] = useState(0)
  const beginSave = useCallback(() => {
    setSaves(count => count + 1)
    return () => setSaves(count => count - 1)
  }, [])
  const isSaving = saves > 0
  return useMemo(() => ({ isSaving, beginSave, showEnd }), [isSaving, beginSave, showEnd])
}

export const useIsSaving = (): boolean => useContext(FormContext)?.isSaving ?? false

/** Locks the form around a busy button: any write in a sheet, or the one that saves a screen. */
export function useLockWhile(isWriting: boolean, savesScreen: boolean): void {
  const { beginSave, showEnd } = useContext(FormContext) ?? {}
  const locks = isWriting && (savesScreen || showEnd !== undefined)
  useEffect(() => (locks ? beginSave?.() : undefined), [locks, beginSave])
}

/** Scrolls a sheet to its main button on each new `error`, which may have pushed that out of sight. */
export function useShowEndOn(error: Error | null): void {
  const showEnd = useContext(FormContext)?.showEnd
  useEffect(() => {
    if (error) showEnd?.()
  }, [error, showEnd])
}
