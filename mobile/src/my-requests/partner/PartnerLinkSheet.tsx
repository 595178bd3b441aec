import Share from 'lucide-react-native/icons/share'
import { useEffect, useState, type ReactElement } from 'react'
import { partnerLink } from '@domain/links'
import type { Partner } from '@domain/partner'
import type { SongRequest } from '@domain/request'
import { WithSharedUrl } from '@app/connect/shared-address'
import { shareText } from '@app/platform/share-text'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { QrCode } from '@app/ui/kit/QrCode'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { LoadingState } from '@app/ui/kit/States'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { toast } from '@app/ui/kit/Toast'
import { usePartnerLink } from './hooks'
import { describePartner } from './wording'

const CODE_SIZE = 200

interface Props {
  request: SongRequest
  partner: Partner
  onClose(): void
}

/** The partner is often at the same table, so the link is a code to scan as well. */
export default function PartnerLinkSheet({ request, partner, onClose }: Props): ReactElement {
  const linking = usePartnerLink(request.id)
  const { mutate: makeLink, data: secret } = linking
  useEffect(() => makeLink(), [makeLink])

  // An earlier "declined" is still in the list for a moment after the new link is made.
  const [wasWaiting, setWasWaiting] = useState(false)
  if (!wasWaiting && partner.answer === null) setWasWaiting(true)

  function content(): ReactElement {
    if (wasWaiting && partner.answer) {
      return (
        <>
          <Notice
            tone={partner.answer === 'declined' ? 'danger' : 'success'}
            message={describePartner(partner)!}
          />
          <Button label="Done" onPress={onClose} />
        </>
      )
    }
    if (secret) {
      const linkAt = (url: string): string => partnerLink(url, secret)
      return (
        <WithSharedUrl linkAt={linkAt}>
          {url => <Link link={linkAt(url)} name={partner.name} />}
        </WithSharedUrl>
      )
    }
    if (linking.error)
      return <Submit label="Try again" write={linking} onPress={() => makeLink()} />
    return <LoadingState label="Making the link" />
  }

  return (
    <Sheet title={`Invite ${partner.name}`} subtitle={request.songSnapshot.title} onClose={onClose}>
      {content()}
    </Sheet>
  )
}

function Link({ link, name }: { link: string; name: string }): ReactElement {
  const [error, setError] = useState<Error | null>(null)
  const share = (): void =>
    void shareText(link).then(how => how === 'copied' && toast('Link copied'), setError)
  return (
    <>
      <Column style={{ alignItems: 'center' }}>
        <QrCode text={link} label={`The link for ${name}, as a QR code`} size={CODE_SIZE} />
        <Text
          centered
        >{`When ${name} scans this or opens the link, their phone gets the call too.`}</Text>
        <Text kind="detail" color="dim" centered>
          It works once, and shows the song and key but not your note.
        </Text>
        <Text kind="detail" color="dim" centered selectable style={{ maxWidth: '100%' }}>
          {link}
        </Text>
      </Column>
      <ErrorNotice error={error} />
      <Button label="Share the link" icon={Share} onPress={share} />
    </>
  )
}
