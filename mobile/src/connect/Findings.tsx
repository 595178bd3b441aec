import Check from 'lucide-react-native/icons/check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import type { PhoneReport } from '@domain/phone-check'
import { Card } from '@app/ui/kit/Card'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'

type Wording = [title: string, detail: string]

const WORDING: { [Part in keyof PhoneReport]: Record<PhoneReport[Part], Wording> } = {
  live: {
    checking: ['Trying the live connection', 'This takes a few seconds.'],
    works: ['The live connection works', 'Calls and queue changes arrive at once.'],
    blocked: [
      'The live connection is blocked',
      'Requests work, but calls come late. A proxy must pass WebSockets at /events. If you have none, turn off the phone’s VPN or the Wi-Fi’s web filter.',
    ],
  },
  notifications: {
    works: ['Notifications are available', 'Each singer is asked to allow them.'],
    needs_https: [
      'Notifications need HTTPS',
      'Singers are still called on the page while it is open, by Ring in my pocket where their phone allows it, and on the stage screen. For notifications, give the server a name and a certificate: see HTTPS in the operating guide.',
    ],
    denied: [
      'Notifications are switched off on this phone',
      'Allow them in its settings for this site or app. Other phones are not affected.',
    ],
    unsupported: [
      'This browser has no notifications',
      'An iPhone has them only for a page that is added to its Home Screen. Singers are still called on the page while it is open, and on the stage screen.',
    ],
  },
  location: {
    works: ['Location is available', 'The map asks each singer, to show the nights near them.'],
    needs_https: [
      'Location needs HTTPS',
      'Only the map uses it, and there singers can search for a town. The poster’s code does not need it. A certificate fixes this too.',
    ],
    denied: [
      'Location is switched off on this phone',
      'Allow it in its settings for this site. Only the map uses it, and other phones are not affected.',
    ],
  },
}

/** What works from a phone, with the fix for what does not. */
export function Findings({ report }: { report: PhoneReport }): ReactElement {
  const { live, notifications, location } = report
  return (
    <Card aria-live="polite">
      <Finding result={live} wording={WORDING.live[live]} />
      <Finding result={notifications} wording={WORDING.notifications[notifications]} />
      <Finding result={location} wording={WORDING.location[location]} />
    </Card>
  )
}

interface FindingProps {
  result: PhoneReport[keyof PhoneReport]
  wording: Wording
}

function Finding({ result, wording: [title, detail] }: FindingProps): ReactElement {
  const colors = useColors()
  const Icon = result === 'works' ? Check : result === 'checking' ? Ellipsis : TriangleAlert
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Icon size={SIZE.icon} color={result === 'works' ? colors.success : colors.accentText} />
      <Column gap="hair" grow>
        <Text kind="strong">{title}</Text>
        <Text kind="detail" color="dim">
          {detail}
        </Text>
      </Column>
    </Row>
  )
}
