import Inbox from 'lucide-react-native/icons/inbox'
import Star from 'lucide-react-native/icons/star'
import { useState, type ReactElement } from 'react'
import type { Songbook } from '@domain/search/songbook'
import { formatCount } from '@domain/wording'
import { useWishes } from '@app/songbook/wishes'
import { Button } from '@app/ui/kit/Button'
import { Row } from '@app/ui/kit/Stack'
import { PicksSheet } from './PicksSheet'
import { WishesSheet } from './WishesSheet'

/** Opens what the host suggests to singers, and what singers have asked the host for. */
export function PicksAndWishes({ book }: { book: Songbook | undefined }): ReactElement {
  const [open, setOpen] = useState<'picks' | 'wishes' | null>(null)
  const wishCount = useWishes().data?.length
  const close = (): void => setOpen(null)
  return (
    <>
      <Row gap="sm" wrap>
        <Button
          label="Your picks"
          icon={Star}
          look="secondary"
          compact
          disabled={!book}
          onPress={() => setOpen('picks')}
        />
        {Boolean(wishCount) && (
          <Button
            label={`Asked for (${formatCount(wishCount!)})`}
            icon={Inbox}
            look="secondary"
            compact
            onPress={() => setOpen('wishes')}
          />
        )}
      </Row>
      {open === 'picks' && book && <PicksSheet book={book} onClose={close} />}
      {open === 'wishes' && <WishesSheet onClose={close} />}
    </>
  )
}
