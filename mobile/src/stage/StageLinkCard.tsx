import Tv from 'lucide-react-native/icons/tv'
import type { ReactElement } from 'react'
import { Linking } from 'react-native'
import { stageLink } from '@domain/links'
import { useAccount } from '@app/api/current-account'
import { useSharedAddress } from '@app/connect/shared-address'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { useConfirm } from '@app/ui/kit/Dialog'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Column, Row } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SPACE } from '@app/ui/tokens'
import { useCreateStageLink, useRevokeStageLink, useStageLink } from './hooks'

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
  const address = useSharedAddress()
  const stageKey = data?.stageKey
  const confirmRevoking = useConfirm(Boolean(stageKey) && REVOKE)

  return (
    <Card>
      <Row>
        <Tv size={SPACE.xl} color={colors.accentText} />
        <Column gap="hair" grow>
          <Text kind="heading">Stage screen</Text>
          <Text kind="detail" color="dim">
            For the venue's TV: who is up, who is next, and the code to join.
          </Text>
        </Column>
      </Row>
      <ErrorNotice error={creating.error ?? revoking.error} />
      {stageKey ? (
        <>
          {address && (
            <Text kind="detail" selectable>
              {address.url === null
                ? 'It opens on this computer only, until you connect phones.'
                : stageLink(address.url, stageKey)}
            </Text>
          )}
          <Row gap="sm">
            <Button
              label="Open stage screen"
              look="secondary"
              compact
              onPress={() => Linking.openURL(stageLink(serverUrl, stageKey))}
              style={{ flex: 1 }}
            />
            <Button
              label="Revoke"
              aria-label="Revoke the stage link"
              look="danger"
              compact
              writes
              busy={revoking.isPending}
              onPress={async () => (await confirmRevoking()) && revoking.mutate()}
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
