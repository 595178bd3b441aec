import type { ReactNode } from 'react'

/** Null where the app cannot print: a phone hands the page to its browser instead. */
export const printPage: (() => void) | null = null

export const PrintedPage: (props: { onPrint(): void; children: ReactNode }) => ReactNode = () =>
  null
