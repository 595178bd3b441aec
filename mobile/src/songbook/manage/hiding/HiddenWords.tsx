import X from 'lucide-react-native/icons/x'
import { useMemo, useState, type ReactElement } from 'react'
import { foldText } from '@domain/search/normalise'
import type { Songbook } from '@domain/search/songbook'
import { counted } from '@domain/wording'
import { Button } from '@app/ui/kit/Button'
import { Section } from '@app/ui/kit/Card'
import { Field } from '@app/ui/kit/Field'
import { Row } from '@app/ui/kit/Stack'
import { useChangeVenue } from '@app/venues/manage/hooks'
import { HiddenPreview } from './HiddenPreview'
import { NO_RULES, usePreview } from './preview'

interface Props {
  venueId: string
  book: Songbook
  words: string[]
}

/** A pasted list has commas or lines between its words. */
const wordsIn = (typed: string): string[] =>
  typed
    .split(/[,;\n]/)
    .map(word => word.trim())
    .filter(Boolean)

function WordsTyped({ book, typed }: { book: Songbook; typed: string }): ReactElement | null {
  const rules = useMemo(() => ({ ...NO_RULES, hiddenWords: wordsIn(typed) }), [typed])
  const preview = usePreview(book, rules)
  if (!preview) return null
  return (
    <Section title={`In ${counted(preview.hidden.size, 'song')}`}>
      <HiddenPreview preview={preview} first={3} />
    </Section>
  )
}

export function HiddenWords({ venueId, book, words }: Props): ReactElement {
  const saving = useChangeVenue(venueId)
  const [typed, setTyped] = useState('')
  const adding = wordsIn(typed)

  function add(): void {
    if (adding.length === 0 || saving.isPending) return
    const byFolded = new Map([...words, ...adding].map(word => [foldText(word), word]))
    saving.mutate(
      { hiddenWords: [...byFolded.values()] },
      { onSuccess: () => setTyped(now => (now === typed ? '' : now)) },
    )
  }

  return (
    <Section title="Words">
      <Field
        label="A word to hide"
        hint="Whole words of a title or artist, so add each form. Put commas between several."
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={saving.error?.message}
        onChangeText={setTyped}
        onSubmitEditing={add}
        submitBehavior="submit"
      />
      {adding.length > 0 && (
        <>
          <Button
            label={adding.length === 1 ? 'Hide this word' : 'Hide these words'}
            writes
            busy={saving.isPending}
            onPress={add}
          />
          <WordsTyped book={book} typed={typed} />
        </>
      )}
      <Row wrap gap="sm">
        {words.map(word => (
          <Button
            key={word}
            label={word}
            aria-label={`Stop hiding ${word}`}
            icon={X}
            look="secondary"
            compact
            writes
            disabled={saving.isPending}
            onPress={() => saving.mutate({ hiddenWords: words.filter(other => other !== word) })}
          />
        ))}
      </Row>
    </Section>
  )
}
