import Disc3 from 'lucide-react-native/icons/disc-3'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { isLoopback } from '@domain/links'
import { openkjAddress, type OpenkjStatus } from '@domain/openkj'
import { HOUR, SECOND } from '@domain/time'
import { useAccount } from '@app/api/current-account'
import type { Write } from '@app/api/write'
import { useSharedAddress } from '@app/connect/shared-address'
import { useNow } from '@app/lib/clock'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Screen } from '@app/ui/kit/Screen'
import { Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { useVenue } from '@app/venues/hooks'
import { CopyRow } from './CopyRow'
import { useMakeKey, useOpenkjStatus, useRevokeKey, type NewKey } from './hooks'
import { UploadCard } from './upload/UploadCard'
import { describeContact, timeSince } from './wording'

const REFUSAL_SHOWN_FOR = HOUR

const NO_KEY = {
  icon: Disc3,
  title: 'Stop retyping requests',
  message:
    'If OpenKJ plays your tracks, each request that you accept appears there with its singer and key. It can upload your songbook too.',
}

const KEY_ENDED = {
  icon: KeyRound,
  title: 'OpenKJ needs a new key',
  message:
    'The last one was revoked when your password changed. No requests reach OpenKJ until you make another and paste it there.',
}

const REPLACE = {
  title: 'Make a new key?',
  message: 'The present key stops working at once, so OpenKJ needs the new one.',
  confirmLabel: 'Make a new key',
}

const REVOKE = {
  title: 'Revoke the key?',
  message: 'OpenKJ gets no more requests. Your queue and songbook stay as they are.',
  confirmLabel: 'Revoke',
  destructive: true,
}

export default function OpenkjScreen(): ReactElement {
  const query = useOpenkjStatus()
  const making = useMakeKey()
  const status = query.data
  return (
    <Screen
      title="OpenKJ"
      footer={
        status?.createdAt === null && (
          <Submit
            label="Make a key"
            icon={KeyRound}
            write={making}
            onPress={() => making.mutate(status)}
          />
        )
      }
    >
      <Loaded query={query}>
        {loaded =>
          loaded.createdAt === null ? (
            <>
              <EmptyState {...(loaded.endedWithPassword ? KEY_ENDED : NO_KEY)} />
              <UploadCard hasKey={false} />
            </>
          ) : (
            <>
              <ContactCard status={loaded} />
              <SetupCard status={loaded} making={making} />
              <UploadCard hasKey />
            </>
          )
        }
      </Loaded>
    </Screen>
  )
}

function ContactCard({ status }: { status: OpenkjStatus }): ReactElement {
  const now = useNow(10 * SECOND)
  const { label, tone, detail } = describeContact(status, now)
  const { venueId, refusal } = status
  return (
    <Card>
      <Row>
        <Pill label={label} tone={tone} />
      </Row>
      <Text role="status">{detail}</Text>
      {venueId !== null && <PickedVenue venueId={venueId} />}
      <Text kind="detail" color="dim">
        It never says who is singing, so keep calling singers from your queue here.
      </Text>
      {refusal && now - Date.parse(refusal.at) < REFUSAL_SHOWN_FOR && (
        <Notice
          tone="danger"
          title={`OpenKJ was refused ${timeSince(refusal.at, now)}`}
          message={refusal.message}
        />
      )}
    </Card>
  )
}

function PickedVenue({ venueId }: { venueId: string }): ReactElement | null {
  const venue = useVenue(venueId).data
  if (!venue) return null
  return (
    <Text kind="detail" color="dim">
      Its requests window is set to {venue.name}.
    </Text>
  )
}

interface SetupProps {
  status: OpenkjStatus
  making: Write<OpenkjStatus, NewKey>
}

function SetupCard({ status, making }: SetupProps): ReactElement {
  const serverUrl = useAccount(account => account.serverUrl)
  const sharedUrl = useSharedAddress()?.url
  const revoking = useRevokeKey()
  const confirmReplacing = useConfirm(REPLACE)
  const confirmRevoking = useConfirm(REVOKE)
  // Another device may have replaced the key that this one made.
  const made = making.data?.createdAt === status.createdAt ? making.data : undefined
  return (
    <Card>
      <Text kind="heading">Paste these into OpenKJ</Text>
      <Text kind="detail" color="dim">
        Under Tools, Settings, Network, tick “Use request server”. Paste the URL, then the key, and
        press Test.
      </Text>
      <CopyRow label="Server URL" value={openkjAddress(serverUrl)} />
      {sharedUrl && isLoopback(serverUrl) && !isLoopback(sharedUrl) && (
        <CopyRow label="Server URL for another computer" value={openkjAddress(sharedUrl)} />
      )}
      {made?.key && <CopyRow label="API Key" value={made.key} />}
      {made?.key === null ? (
        <Notice tone="danger" message="The key did not reach this device. Make a new one." />
      ) : (
        <Text kind="detail" color="dim">
          The key is shown only once. If it is lost, make a new one.
        </Text>
      )}
      <ErrorNotice error={making.error ?? revoking.error} />
      <Row gap="sm" wrap>
        <Button
          label="Make a new key"
          look="secondary"
          compact
          writes
          busy={making.isPending}
          onPress={async () => (await confirmReplacing()) && making.mutate(status)}
          style={{ flexGrow: 1 }}
        />
        <Button
          label="Revoke"
          aria-label="Revoke the key"
          look="danger"
          compact
          writes
          busy={revoking.isPending}
          onPress={async () => (await confirmRevoking()) && revoking.mutate()}
        />
      </Row>
    </Card>
  )
}
