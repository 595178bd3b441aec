import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { useUnblock } from '@app/queue/hooks'
import { useBlocked } from '@app/queue/use-blocked'
import { Button } from '@app/ui/kit/Button'
import { Card, Section } from '@app/ui/kit/Card'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'

/** Draws nothing while the host has blocked nobody. */
export function BlockedList(): ReactElement | null {
  const { data: blocked } = useBlocked()
  const unblock = useUnblock()
  if (!blocked?.length) return null
  return (
    <Section title="Blocked at your venues">
      <Card>
        {blocked.map(({ patronId, singerName, blockedAt }) => (
          <Row key={patronId}>
            <Column gap="hair" grow>
              <Text kind="heading">{singerName}</Text>
              <Text kind="detail" color="dim">
                Since {format(blockedAt, 'd MMM yyyy, HH:mm')}
              </Text>
            </Column>
            <Button
              label="Unblock"
              aria-label={`Unblock ${singerName}`}
              look="secondary"
              compact
              writes
              busy={unblock.isPending && unblock.variables === patronId}
              onPress={() =>
                unblock.mutate(patronId, {
                  onSuccess: () => toast(`${singerName} can request again`),
                })
              }
            />
          </Row>
        ))}
        <ErrorNotice error={unblock.error} />
      </Card>
    </Section>
  )
}
