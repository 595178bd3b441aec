import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Column } from '@app/ui/kit/Stack'
import { LoadingState } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { useOwnReport } from './use-own-report'
import { Findings } from './Findings'

/** What the code under Connect phones opens. It needs no account, and makes none. */
export default function PhoneCheckScreen({ route }: ScreenProps<'PhoneCheck'>): ReactElement {
  const { report, error, again } = useOwnReport(route.params.checkId)
  const isBusy = !error && (!report || report.live === 'checking')
  return (
    <Screen
      title="Connect phones"
      footer={<Button label="Test again" look="secondary" busy={isBusy} onPress={again} />}
    >
      {error ? (
        <ErrorNotice error={error} />
      ) : report ? (
        <>
          <Column gap="xs">
            <Text kind="display">This phone is connected</Text>
            <Text color="dim">The host’s screen shows the same. You can close this page.</Text>
          </Column>
          <Findings report={report} />
        </>
      ) : (
        <LoadingState label="Testing" />
      )}
    </Screen>
  )
}
