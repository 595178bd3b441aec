import BellRing from 'lucide-react-native/icons/bell-ring'
import { useState, type ReactElement } from 'react'
import { EARLIEST_HEADS_UP, USUAL_HEADS_UP } from '@domain/account'
import { useUpdateProfile } from '@app/account/hooks'
import { useAccount } from '@app/api/current-account'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice } from '@app/ui/kit/Notice'
import { Segments } from '@app/ui/kit/Segments'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column } from '@app/ui/kit/Stack'
import { DarkText, Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'

const OPTIONS = Array.from({ length: EARLIEST_HEADS_UP }, (_option, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}))

const useHeadsUpAt = (): number => useAccount(({ user }) => user?.headsUpAt ?? USUAL_HEADS_UP)

const describeChoice = (place: number): string =>
  place === 1
    ? 'The heads-up comes when you reach the top of the queue. The call itself follows.'
    : `The heads-up comes when you are number ${place} in line. Singers who are away are not counted.`

/** How early the singer's heads-up comes. It is saved to their account at a tap. */
export function HeadsUpChoice(): ReactElement {
  const updating = useUpdateProfile()
  const saved = useHeadsUpAt()
  const chosen = (updating.isPending && updating.variables.headsUpAt) || saved
  return (
    <Column gap="sm">
      <Text kind="strong">How many singers ahead?</Text>
      <Segments
        label="Heads-up, singers ahead"
        options={OPTIONS}
        value={chosen}
        onChange={headsUpAt => updating.mutate({ headsUpAt })}
      />
      <Text kind="detail" color="dim" aria-live="polite">
        {describeChoice(chosen)}
      </Text>
      <ErrorNotice error={updating.error} />
    </Column>
  )
}

/** `onBlack` is for the waiting view, which is dark in either theme. */
export function HeadsUpButton({ onBlack }: { onBlack?: boolean }): ReactElement {
  const [open, setOpen] = useState(false)
  const place = useHeadsUpAt()
  const label = place === 1 ? 'Heads-up: 1 singer ahead' : `Heads-up: ${place} singers ahead`
  return (
    <>
      {onBlack ? (
        <Touchable onPress={() => setOpen(true)} style={{ justifyContent: 'center' }}>
          <DarkText kind="strong" color="accentText" centered>
            {label}
          </DarkText>
        </Touchable>
      ) : (
        <Button
          label={label}
          icon={BellRing}
          look="secondary"
          compact
          onPress={() => setOpen(true)}
        />
      )}
      {open && (
        <Sheet title="Heads-up before your call" onClose={() => setOpen(false)}>
          <HeadsUpChoice />
        </Sheet>
      )}
    </>
  )
}
