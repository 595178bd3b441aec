import type { ReactElement } from 'react'
import { Button } from '../kit/Button'
import { ErrorNotice } from '../kit/Notice'

interface Props {
  label: string
  write: { error: Error | null; isPending: boolean }
  onPress(): void
}

/** A form's main button, under the reason that its last try failed. */
export function Submit({ label, write, onPress }: Props): ReactElement {
  return (
    <>
      <ErrorNotice error={write.error} />
      <Button label={label} writes busy={write.isPending} onPress={onPress} />
    </>
  )
}
