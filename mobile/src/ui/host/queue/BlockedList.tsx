import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { useBlocked, useUnblock } from '../../../api/hooks/queue'
import { Button } from '../../kit/Button'
import { Card } from '../../kit/Card'
import { Copy } from '../../kit/Copy'
import { ErrorNotice } from '../../kit/Notice'
import { Section } from '../../kit/Section'
import { Column, Row } from '../../kit/Stack'
import { toast } from '../../kit/Toast'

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
              <Copy kind="heading">{singerName}</Copy>
              <Copy kind="detail" color="dim">
                Since {format(blockedAt, 'd MMM yyyy, HH:mm')}
              </Copy>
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
