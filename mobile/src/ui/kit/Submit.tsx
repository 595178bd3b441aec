import type { ComponentProps, ReactElement } from 'react'
import { Button } from './Button'
import { ErrorNotice } from './Notice'
import { useShowEndOn } from './saving'

interface Props extends Omit<ComponentProps<typeof Button>, 'writes' | 'busy'> {
  write: { error: Error | null; isPending: boolean }
}

/** A form's main button, under the reason that its last try failed. */
export function Submit({ write, ...button }: Props): ReactElement {
  useShowEndOn(write.error)
  return (
    <>
      <ErrorNotice error={write.error} />
      <Button {...button} writes saves busy={write.isPending} />
    </>
  )
}
