import { useEffect, useState, type ReactElement } from 'react'
import { plainShortCode, SHORT_CODE_LENGTH } from '@domain/poster'
import { Button } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { Screen } from '@app/ui/kit/Screen'
import { LoadingState } from '@app/ui/kit/States'
import type { ScreenProps } from '@app/ui/routes'
import { lookUpShortCode } from './hooks'

/** Where a poster's short address leads. It is seen only when the code was mistyped. */
export default function ShortCodeScreen({
  route,
  navigation,
}: ScreenProps<'ShortCode'>): ReactElement {
  const [typed, setTyped] = useState(route.params?.code ?? '')
  const [sent, setSent] = useState({ typed })
  const [problem, setProblem] = useState<string | null>(null)

  useEffect(() => {
    const code = plainShortCode(sent.typed)
    if (code.length !== SHORT_CODE_LENGTH)
      return setProblem(
        `The code has ${SHORT_CODE_LENGTH} letters and digits. Check it against the poster.`,
      )
    let isWanted = true
    setProblem(null)
    lookUpShortCode(code).then(
      venueId => isWanted && navigation.replace('SongbookBrowser', { venueId }),
      (error: Error) => setProblem(error.message),
    )
    return () => void (isWanted = false)
  }, [sent, navigation])

  const send = (): void => setSent({ typed })
  return (
    <Screen
      title="Karaoke Request"
      footer={problem !== null && <Button label="Open the songbook" onPress={send} />}
    >
      {problem === null ? (
        <LoadingState label="Finding the venue" />
      ) : (
        <Field
          label="The code on the poster"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={send}
          error={problem}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
        />
      )}
    </Screen>
  )
}
