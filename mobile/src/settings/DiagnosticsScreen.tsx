import { useMutation } from '@tanstack/react-query'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { SECOND } from '@domain/time'
import { useAccount } from '@app/api/current-account'
import { useNow } from '@app/lib/clock'
import { logText } from '@app/lib/log'
import { shareText } from '@app/platform/share-text'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { version } from '../../package.json'

export default function DiagnosticsScreen(): ReactElement {
  const serverUrl = useAccount(account => account.serverUrl)
  // The log tells nobody when it grows.
  useNow(SECOND)
  const report = [
    `Karaoke Request ${version} on ${Platform.OS}`,
    `Server: ${serverUrl}`,
    '',
    logText() || 'Nothing has gone wrong since the app opened.',
  ].join('\n')
  const share = useMutation({
    mutationFn: () => shareText(report),
    onSuccess: outcome => outcome === 'copied' && toast('Copied. Paste it into a message.'),
  })

  return (
    <Screen
      title="Diagnostic log"
      footer={
        <>
          <ErrorNotice error={share.error} />
          <Button label="Share log" icon={Share} onPress={() => share.mutate()} />
        </>
      }
    >
      <Text color="dim">
        Lost connections and refused calls since the app opened. It holds no password, token or
        position, and stays on this device unless you share it.
      </Text>
      <Card tabIndex={0}>
        <Text kind="detail" selectable>
          {report}
        </Text>
      </Card>
    </Screen>
  )
}
