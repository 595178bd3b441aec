import type { ReactElement } from 'react'
import { approvedName } from '@domain/request'
import { foldText } from '@domain/search/normalise'
import { useSessionRequests } from '@app/queue/hooks'
import { singerNames } from '@app/queue/singer-names'
import { TogglePill } from '@app/ui/kit/Pill'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'

const MAX_OFFERED = 6

export interface SlipSinger {
  singerName: string
  /** Left out for somebody new. */
  patronId?: string
}

interface Props {
  sessionId: string
  singer: SlipSinger
  onChange(singer: SlipSinger): void
}

/** Tonight's singers whose name holds what is typed, so that a paper slip can take their turn. */
export function SlipSingers({ sessionId, singer, onChange }: Props): ReactElement | null {
  const requests = useSessionRequests(sessionId, false).data ?? []
  const nameOf = singerNames(requests)
  const typed = foldText(singer.singerName.trim())
  const offered = [...new Map(requests.map(request => [request.patronId, request])).values()]
    .filter(({ patronId, singerName }) =>
      singer.patronId ? patronId === singer.patronId : foldText(singerName).includes(typed),
    )
    .slice(0, MAX_OFFERED)
  if (offered.length === 0) return null

  return (
    <Column gap="sm">
      <Text kind="detail" color="dim">
        {singer.patronId
          ? 'It takes this singer’s turn, and counts towards their three.'
          : 'One of tonight’s singers? Type to find them, then tap.'}
      </Text>
      <Row gap="sm" wrap>
        {offered.map(request => {
          const on = request.patronId === singer.patronId
          const patronId = on ? undefined : request.patronId
          return (
            <TogglePill
              key={request.patronId}
              label={nameOf(request)}
              on={on}
              onPress={() => onChange({ singerName: approvedName(request), patronId })}
            />
          )
        })}
      </Row>
    </Column>
  )
}
