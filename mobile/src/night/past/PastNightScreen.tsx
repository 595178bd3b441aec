import { FlashList } from '@shopify/flash-list'
import Download from 'lucide-react-native/icons/download'
import History from 'lucide-react-native/icons/history'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { singersOf } from '@domain/partner'
import type { NightRecord, Outcome, PastRequest } from '@domain/past-night'
import { KeyBadge } from '@app/requests/KeyBadge'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Pill } from '@app/ui/kit/Pill'
import { Screen } from '@app/ui/kit/Screen'
import { Segments } from '@app/ui/kit/Segments'
import { Column, Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'
import { SPACE } from '@app/ui/tokens'
import { useExportNight, useNightRecord } from './hooks'
import { describePastDate } from './wording'

interface Tab {
  label: string
  outcomes: Outcome[]
  empty: string
}

const TABS: Tab[] = [
  { label: 'Sung', outcomes: ['sung'], empty: 'Nobody sang on this night.' },
  { label: 'Missed out', outcomes: ['missed'], empty: 'Nobody was still waiting at the close.' },
  {
    label: 'Other',
    outcomes: ['rejected', 'cancelled'],
    empty: 'No request was rejected or cancelled.',
  },
]

export default function PastNightScreen({ route }: ScreenProps<'PastNight'>): ReactElement {
  const { sessionId } = route.params
  const query = useNightRecord(sessionId)
  const saving = useExportNight(sessionId)
  const record = query.data
  return (
    <Screen
      title={record ? describePastDate(record.session.date) : 'Past night'}
      subtitle={record?.venueName}
      scrolls={false}
      footer={
        record && (
          <>
            <ErrorNotice error={saving.error} />
            <Button
              label="Export as CSV"
              icon={Download}
              look="secondary"
              writes
              busy={saving.isPending}
              onPress={() => saving.mutate(record.session.date)}
            />
          </>
        )
      }
    >
      <Loaded query={query}>{loaded => <Requests record={loaded} />}</Loaded>
    </Screen>
  )
}

function Requests({ record: { requests } }: { record: NightRecord }): ReactElement {
  const [chosen, setChosen] = useState(0)
  const lists = TABS.map(({ outcomes }) =>
    requests.filter(({ outcome }) => outcomes.includes(outcome)),
  )
  const whoSang = new Set(lists[0].map(request => request.patronId))
  return (
    <>
      <View style={styles.gutter}>
        <Segments
          label="Requests"
          options={TABS.map(({ label }, value) => ({
            value,
            label: `${label} ${lists[value].length}`,
          }))}
          value={chosen}
          onChange={setChosen}
        />
      </View>
      <FlashList
        key={chosen}
        data={lists[chosen]}
        keyExtractor={request => request.id}
        renderItem={({ item }) => (
          <RequestCard request={item} hasSung={whoSang.has(item.patronId)} />
        )}
        ListEmptyComponent={<EmptyState icon={History} title="None" message={TABS[chosen].empty} />}
        contentContainerStyle={styles.gutter}
      />
    </>
  )
}

function RequestCard({
  request,
  hasSung,
}: {
  request: PastRequest
  hasSung: boolean
}): ReactElement {
  const { singerName, partnerName, title, artist, code, keyChange, outcome } = request
  return (
    <Card style={styles.card}>
      <Column gap="hair" grow>
        <Row gap="sm" wrap>
          <Text kind="heading" style={styles.name}>
            {singersOf(singerName, partnerName)}
          </Text>
          {outcome === 'missed' && !hasSung && <Pill label="Never sang" tone="danger" />}
          {outcome === 'rejected' && <Pill label="Rejected" />}
          {outcome === 'cancelled' && <Pill label="Cancelled" />}
        </Row>
        <Text>{title}</Text>
        <Text kind="detail" color="dim">
          {code ? `${artist} · ${code}` : artist}
        </Text>
      </Column>
      {keyChange !== 0 && <KeyBadge keyChange={keyChange} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md, marginBottom: SPACE.sm },
  name: { flexShrink: 1 },
})
