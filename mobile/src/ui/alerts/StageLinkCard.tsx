import Tv from 'lucide-react-native/icons/tv'
import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { stageLink } from '@domain/links'
import { useCreateStageLink, useRevokeStageLink, useStageLink } from '../../api/hooks/stage'
import { useAccount } from '../../state/account'
import { Button } from '../kit/Button'
import { Card } from '../kit/Card'
import { Copy } from '../kit/Copy'
import { confirm } from '../kit/Dialog'
import { ErrorNotice } from '../kit/Notice'
import { Column, Row } from '../kit/Stack'
import { useColors } from '../theme'
import { SPACE } from '../tokens'

const REVOKE = {
  title: 'Revoke the stage link?',
  message: 'Any screen that shows it goes blank at once. You can make a new link afterwards.',
  confirmLabel: 'Revoke',
  destructive: true,
}

export function StageLinkCard({ venueId }: { venueId: string }): ReactElement {
  const colors = useColors()
  const serverUrl = useAccount(account => account.serverUrl)
  const { data, isPending } = useStageLink(venueId)
  const creating = useCreateStageLink(venueId)
  const revoking = useRevokeStageLink(venueId)
  const link = data?.stageKey ? stageLink(serverUrl, data.stageKey) : null

  return (
    <Card>
      <Row>
        <Tv size={SPACE.xl} color={colors.accentText} />
        <Column gap="hair" grow>
          <Copy kind="heading">Stage screen</Copy>
          <Copy kind="detail" color="dim">
            For the venue's TV: who is up, who is next, and the code to join.
          </Copy>
        </Column>
      </Row>
      <ErrorNotice error={creating.error ?? revoking.error} />
      {link ? (
        <>
          <Copy kind="detail" selectable>
            {link}
          </Copy>
          <Row gap="sm">
            <Button
              label="Open stage screen"
              look="secondary"
              compact
              onPress={() => Linking.openURL(link)}
              style={{ flex: 1 }}
            />
            <Button
              label="Revoke"
              aria-label="Revoke the stage link"
              look="danger"
              compact
              writes
              busy={revoking.isPending}
              onPress={async () => (await confirm(REVOKE)) && revoking.mutate()}
            />
          </Row>
        </>
      ) : (
        <Button
          label="Make a stage link"
          look="secondary"
          compact
          writes
          disabled={isPending}
          busy={creating.isPending}
          onPress={() => creating.mutate()}
        />
      )}
    </Card>
  )
}
