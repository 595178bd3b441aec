import Check from 'lucide-react-native/icons/check'
import { useEffect, useState, type ReactElement } from 'react'
import { phoneCheckLink } from '@domain/links'
import { SECOND } from '@domain/time'
import { isGone } from '@app/api/declare-query'
import { Findings } from '@app/connect/Findings'
import { usePhoneCheck, useStartPhoneCheck } from '@app/connect/hooks'
import { WithSharedUrl } from '@app/connect/shared-address'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { QrCode } from '@app/ui/kit/QrCode'
import { Screen } from '@app/ui/kit/Screen'
import { LoadingState } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { usePreferences } from '@app/ui/preferences'
import type { ScreenProps } from '@app/ui/routes'
import { NothingArrives } from './NothingArrives'

const CODE_SIZE = 220
/** Long enough to find a phone and scan. */
const HELP_AFTER = 25 * SECOND

export default function ConnectPhonesScreen({
  navigation,
}: ScreenProps<'ConnectPhones'>): ReactElement {
  return (
    <Screen
      title="Connect phones"
      subtitle="Try it before your singers do"
      footer={
        <Button
          label="Back to the Dashboard"
          look="secondary"
          onPress={() => navigation.popTo('Dashboard')}
        />
      }
    >
      {/* What a phone found at one address says nothing of another. */}
      <WithSharedUrl>{url => <PhoneTest key={url} url={url} />}</WithSharedUrl>
    </Screen>
  )
}

function PhoneTest({ url }: { url: string }): ReactElement {
  const starting = useStartPhoneCheck()
  const { mutate: start, data: check } = starting
  useEffect(() => start(), [start])
  if (check) return <RunningTest url={url} checkId={check.id} onRestart={() => start()} />
  if (starting.error) return <Submit label="Try again" write={starting} onPress={() => start()} />
  return <LoadingState label="Making the code" />
}

interface RunningProps {
  url: string
  checkId: string
  onRestart(): void
}

function RunningTest({ url, checkId, onRestart }: RunningProps): ReactElement {
  const { data, error } = usePhoneCheck(checkId)
  const report = data?.report
  const [isLate, setIsLate] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), HELP_AFTER)
    return () => clearTimeout(timer)
  }, [])
  useEffect(() => {
    if (report) usePreferences.setState({ isPhonesStepOver: true })
  }, [report])

  if (isGone(error)) {
    return (
      <Notice tone="accent" message="This code is out of date, since newer ones were made.">
        <Button label="Show a new code" compact writes onPress={onRestart} />
      </Notice>
    )
  }
  if (report) {
    return (
      <>
        <Notice
          tone="success"
          icon={Check}
          title="A phone is connected"
          message={`It reached ${url}, so singers can request from where it is.`}
        />
        <Findings report={report} />
        <Button label="Test another phone" look="quiet" writes onPress={onRestart} />
      </>
    )
  }
  return (
    <>
      <Card style={{ alignItems: 'center' }}>
        <Text kind="heading" centered>
          Scan this with a phone’s camera
        </Text>
        <QrCode
          text={phoneCheckLink(url, checkId)}
          label="QR code that tests a phone"
          size={CODE_SIZE}
        />
        <Text kind="strong" centered selectable style={{ alignSelf: 'stretch' }}>
          {url}
        </Text>
        <Text kind="detail" color="dim" centered>
          Put the phone on the network that your singers will use. The result appears here.
        </Text>
      </Card>
      <ErrorNotice error={error} />
      <NothingArrives url={url} isLate={isLate} />
    </>
  )
}
