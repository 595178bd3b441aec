import { useEffect, useRef, type ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { create } from 'zustand'
import { themed } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import { Button } from './Button'
import { Overlay, Scrim } from './Overlay'
import { Column } from './Stack'
import { Text } from './Text'

interface Question {
  title: string
  message?: string
  cancelLabel?: string
}

interface Choice<Value> {
  label: string
  value: Value
  look?: 'primary' | 'secondary' | 'danger'
}

interface Asking extends Question {
  choices: Choice<unknown>[]
  answer(value: unknown): void
}

const useAsking = create<Asking | null>(() => null)

/** Asks the user to pick one. Resolves to null if they back out. */
export function choose<Value>(question: Question, choices: Choice<Value>[]): Promise<Value | null> {
  useAsking.getState()?.answer(null)
  return new Promise(resolve => {
    const answer = (value: unknown): void => {
      useAsking.setState(null, true)
      resolve(value as Value | null)
    }
    useAsking.setState({ ...question, choices, answer }, true)
  })
}

type YesOrNo = Question & { confirmLabel: string; destructive?: boolean }

const yes = ({ confirmLabel, destructive }: YesOrNo): Choice<boolean>[] => [
  { label: confirmLabel, value: true, look: destructive ? 'danger' : 'primary' },
]

export async function confirm(question: YesOrNo): Promise<boolean> {
  return (await choose(question, yes(question))) ?? false
}

/**
 * `choose`, for a question about something that can change while it is open. Its words follow
 * `question`, and it backs out once that is false or the asker is gone.
 */
export function useChoose<Value>(
  question: Question | false,
  choices: Choice<Value>[],
): () => Promise<Value | null> {
  const ownAnswer = useRef<Asking['answer']>(null)
  const { title, message } = question || {}
  useEffect(() => {
    const asking = useAsking.getState()
    if (asking?.answer !== ownAnswer.current) return
    if (title === undefined) asking.answer(null)
    else useAsking.setState({ ...asking, title, message }, true)
  }, [title, message])
  useEffect(
    () => () => {
      if (useAsking.getState()?.answer === ownAnswer.current) ownAnswer.current(null)
    },
    [],
  )

  return async () => {
    if (!question) return null
    const answered = choose(question, choices)
    ownAnswer.current = useAsking.getState()!.answer
    return answered
  }
}

export function useConfirm(question: YesOrNo | false): () => Promise<boolean> {
  const ask = useChoose(question, question ? yes(question) : [])
  return async () => (await ask()) ?? false
}

export function DialogHost(): ReactElement | null {
  const asking = useAsking()
  const styles = useStyles()
  // A question that was put to one account must not be answered for the next.
  useEffect(() => () => useAsking.getState()?.answer(null), [])
  if (!asking) return null
  const backOut = (): void => asking.answer(null)
  return (
    <Overlay label={asking.title} onClose={backOut}>
      <View style={styles.centre}>
        <Scrim onPress={backOut} />
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          {/* A browser's focus starts here, so that a second Enter confirms nothing. */}
          <View tabIndex={-1} style={styles.question}>
            <Text kind="title" role="heading" aria-level={2}>
              {asking.title}
            </Text>
          </View>
          {asking.message !== undefined && <Text color="dim">{asking.message}</Text>}
          <Column gap="sm">
            {asking.choices.map(({ label, value, look = 'secondary' }) => (
              <Button key={label} label={label} look={look} onPress={() => asking.answer(value)} />
            ))}
            <Button label={asking.cancelLabel ?? 'Not now'} look="bare" onPress={backOut} />
          </Column>
        </ScrollView>
      </View>
    </Overlay>
  )
}

const useStyles = themed(colors => ({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.gutter },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  question: { outlineWidth: 0, outlineStyle: 'solid' },
  content: { gap: SPACE.lg, padding: SPACE.gutter },
}))
