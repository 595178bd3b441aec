import ScrollText from 'lucide-react-native/icons/scroll-text'
import type { ReactElement, ReactNode } from 'react'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { storage } from '@app/platform/storage'
import { Notice } from '@app/ui/kit/Notice'

/** The rules that were last read on this device, so that joining shows them only once. */
export const useRulesRead = create<{ rules: string | null }>()(
  persist((): { rules: string | null } => ({ rules: null }), {
    name: 'house-rules-read',
    storage: createJSONStorage(() => storage),
  }),
)

export const noteRulesRead = (rules: string): void => void useRulesRead.setState({ rules })

export function HouseRules({
  rules,
  children,
}: {
  rules?: string
  children?: ReactNode
}): ReactElement | null {
  if (!rules) return null
  return (
    <Notice icon={ScrollText} title="House rules" message={rules}>
      {children}
    </Notice>
  )
}
