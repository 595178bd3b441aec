import Copy from 'lucide-react-native/icons/copy'
import { useState, type ReactElement } from 'react'
import { copyText } from '@app/platform/copy-text'
import { IconButton } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'

/** A value to paste into OpenKJ, under the name of its field there. */
export function CopyRow({ label, value }: { label: string; value: string }): ReactElement {
  const [error, setError] = useState<Error | null>(null)
  const copy = (): Promise<void> =>
    copyText(value).then(outcome => {
      if (outcome === 'copied') toast('Copied')
    }, setError)
  return (
    <>
      <Row>
        <Column gap="hair" grow>
          <Text kind="detail" color="dim">
            {label}
          </Text>
          <Text kind="strong" selectable>
            {value}
          </Text>
        </Column>
        <IconButton label={`Copy the ${label}`} icon={Copy} onPress={copy} />
      </Row>
      <ErrorNotice error={error} />
    </>
  )
}
