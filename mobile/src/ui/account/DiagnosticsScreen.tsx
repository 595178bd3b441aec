import { useMutation } from '@tanstack/react-query'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { SECOND } from '@domain/time'
import { version } from '../../../package.json'
import { logText } from '../../log'
import { shareText } from '../../platform/share-text'
import { useAccount } from '../../state/account'
import { useNow } from '../../state/clock'
import { Button } from '../kit/Button'
import { Card } from '../kit/Card'
import { Copy } from '../kit/Copy'
import { ErrorNotice } from '../kit/Notice'
import { Screen } from '../kit/Screen'
import { toast } from '../kit/Toast'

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
      <Copy color="dim">
        Lost connections and refused calls since the app opened. It holds no password, token or
        position, and stays on this device unless you share it.
      </Copy>
      <Card focusable>
        <Copy kind="detail" selectable>
          {report}
        </Copy>
      </Card>
    </Screen>
  )
}
