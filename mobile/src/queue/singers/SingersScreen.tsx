import { useIsFocused } from '@react-navigation/native'
import { FlashList } from '@shopify/flash-list'
import Megaphone from 'lucide-react-native/icons/megaphone'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Users from 'lucide-react-native/icons/users'
import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useTonight } from '@app/night/hooks'
import { PresenceButtons } from '@app/queue/away/PresenceButtons'
import { BlockButton } from '@app/queue/BlockButton'
import { MessageSheet } from '@app/queue/calling/MessageSheet'
import { describeGoneSinger } from '@app/queue/calling/wording'
import { useSessionRequests, useSingers } from '@app/queue/hooks'
import { useIsBlocked } from '@app/queue/use-blocked'
import { WithSession } from '@app/queue/NoSession'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { TouchableCard } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Screen } from '@app/ui/kit/Screen'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { SPACE } from '@app/ui/tokens'
import { BlockedList } from './BlockedList'
import { useEarlierVisits } from './regulars'
import { singerRows, type SingerRow } from './singer-rows'

export default function SingersScreen({ route }: ScreenProps<'Singers'>): ReactElement {
  const tonight = useTonight(route.params.venueId)
  const [messaging, setMessaging] = useState(false)
  const session = tonight.data?.session

  return (
    <Screen
      title="Singers"
      subtitle="Tonight, in turn order"
      scrolls={!session}
      footer={
        session && (
          <Button
            label="Message everyone"
            icon={Megaphone}
            writes
            onPress={() => setMessaging(true)}
          />
        )
      }
    >
      <WithSession tonight={tonight}>{({ id }) => <SingerList sessionId={id} />}</WithSession>
      {!session && <BlockedList />}
      {session && messaging && (
        <MessageSheet sessionId={session.id} onClose={() => setMessaging(false)} />
      )}
    </Screen>
  )
}

const NO_ANCHOR = { disabled: true }

export function SingerList({ sessionId }: { sessionId: string }): ReactElement {
  const focused = useIsFocused()
  const singers = useSingers(sessionId, focused)
  const { data: requests } = useSessionRequests(sessionId, focused)
  const visits = useEarlierVisits(sessionId, focused)
  const [opened, setOpened] = useState<SingerRow | null>(null)
  const rows = useMemo(
    () => singerRows(singers.data ?? [], requests ?? []),
    [singers.data, requests],
  )
  const chosen = rows.find(({ patronId }) => patronId === opened?.patronId)

  return (
    <Loaded query={singers} loadingLabel="Loading the singers">
      {() => (
        <>
          <FlashList
            data={rows}
            extraData={visits}
            keyExtractor={row => row.patronId}
            renderItem={({ item }) => (
              <SingerCard
                row={item}
                visits={visits?.[item.patronId]}
                onPress={() => setOpened(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Users}
                title="No singers yet"
                message="Everyone who makes a request tonight is listed here."
              />
            }
            ListFooterComponent={BlockedList}
            ListFooterComponentStyle={styles.footer}
            maintainVisibleContentPosition={NO_ANCHOR}
            contentContainerStyle={styles.content}
          />
          {opened && (
            <SingerSheet
              sessionId={sessionId}
              row={chosen ?? opened}
              isGone={!chosen}
              onClose={() => setOpened(null)}
            />
          )}
        </>
      )}
    </Loaded>
  )
}

interface CardProps {
  row: SingerRow
  visits: string | undefined
  onPress(): void
}

function SingerCard({ row, visits, onPress }: CardProps): ReactElement {
  const blocked = useIsBlocked(row.patronId)
  return (
    <TouchableCard onPress={onPress} style={styles.card}>
      <Artwork seed={row.patronId} />
      <Column gap="hair" grow>
        <Row gap="sm" wrap>
          <Text kind="heading" style={styles.name}>
            {row.name}
          </Text>
          {row.upNext && <Pill label="Up next" tone="accent" />}
          {row.away && <Pill label="Away" tone="danger" />}
          {row.walkUp && <Pill label="Walk-up" />}
          {blocked && <Pill label="Blocked" tone="danger" />}
        </Row>
        <Text kind="detail" numberOfLines={2}>
          {row.next}
        </Text>
        <Text kind="detail" color="dim">
          {row.counts}
        </Text>
        {visits !== undefined && (
          <Text kind="detail" color="accentText">
            {visits}
          </Text>
        )}
      </Column>
    </TouchableCard>
  )
}

interface SheetProps {
  sessionId: string
  row: SingerRow
  isGone: boolean
  onClose(): void
}

function SingerSheet({ sessionId, row, isGone, onClose }: SheetProps): ReactElement {
  const [messaging, setMessaging] = useState(false)
  if (messaging)
    return (
      <MessageSheet
        sessionId={sessionId}
        singer={{ ...row, singerName: row.name, isGone }}
        onClose={onClose}
      />
    )
  return (
    <Sheet
      title={row.name}
      subtitle={row.counts}
      leading={<Artwork seed={row.patronId} />}
      onClose={onClose}
    >
      <PresenceButtons
        singer={{ sessionId, patronId: row.patronId }}
        name={row.name}
        onDone={onClose}
      />
      {isGone ? (
        <Notice tone="accent" message={describeGoneSinger(row.name)} />
      ) : row.walkUp ? (
        <Text color="dim">A walk-up has no phone in the app, so call them aloud.</Text>
      ) : (
        <Column gap="sm">
          <Button
            label="Send a message"
            look="secondary"
            icon={MessageCircle}
            compact
            writes
            onPress={() => setMessaging(true)}
          />
          <BlockButton patronId={row.patronId} name={row.name} onBlocked={onClose} />
        </Column>
      )}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md, marginBottom: SPACE.sm },
  name: { flexShrink: 1 },
  footer: { marginTop: SPACE.md },
})
