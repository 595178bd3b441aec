import Plus from 'lucide-react-native/icons/plus'
import Trash2 from 'lucide-react-native/icons/trash-2'
import Inbox from 'lucide-react-native/icons/inbox'
import { useState, type ReactElement } from 'react'
import type { Wish } from '@domain/highlights'
import { counted } from '@domain/wording'
import { SongText } from '@app/songbook/list/SongText'
import { SongSheet } from '@app/songbook/manage/SongSheet'
import { useDismissWish, useWishes } from '@app/songbook/wishes'
import { Button, IconButton } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Sheet } from '@app/ui/kit/Sheet'
import { Row } from '@app/ui/kit/Stack'
import { EmptyState, Loaded } from '@app/ui/kit/States'

const AT_A_TIME = 30

export function WishesSheet({ onClose }: { onClose(): void }): ReactElement {
  const wishes = useWishes()
  const dismissing = useDismissWish()
  const [adding, setAdding] = useState<Wish | null>(null)
  const [shown, setShown] = useState(AT_A_TIME)

  if (adding) {
    return (
      <SongSheet
        song={null}
        suggested={{ artist: adding.artist, title: adding.title }}
        // The host may have mended its spelling, and the wish would then not be seen as met.
        onAdded={() => dismissing.mutate(adding.id)}
        onClose={() => setAdding(null)}
      />
    )
  }
  const row = (wish: Wish): ReactElement => (
    <Row key={wish.id} gap="sm">
      <SongText
        title={wish.title}
        detail={[counted(wish.count, 'person', 'people'), wish.artist].filter(Boolean).join(' · ')}
        isNew={false}
      />
      <IconButton label={`Add ${wish.title}`} icon={Plus} writes onPress={() => setAdding(wish)} />
      <IconButton
        label={`Dismiss ${wish.title}`}
        icon={Trash2}
        look="bare"
        writes
        onPress={() => dismissing.mutate(wish.id)}
      />
    </Row>
  )
  return (
    <Sheet title="Asked for" subtitle="Not in your songbook" onClose={onClose}>
      <ErrorNotice error={dismissing.error} />
      <Loaded query={wishes}>
        {all => (
          <>
            {all.slice(0, shown).map(row)}
            {all.length > shown && (
              <Button label="Show more" look="quiet" onPress={() => setShown(shown + AT_A_TIME)} />
            )}
            {all.length === 0 && (
              <EmptyState
                icon={Inbox}
                title="Nothing is missing"
                message="A singer who cannot find a song can ask you for it, and it shows here."
              />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  )
}
