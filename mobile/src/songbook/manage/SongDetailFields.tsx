// The parts of a song's form that most songs leave empty.
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { MAX_VERSIONS } from '@domain/song-versions'
import { Button, IconButton } from '@app/ui/kit/Button'
import { Field } from '@app/ui/kit/Field'
import { Fold } from '@app/ui/kit/Fold'
import type { Form } from '@app/ui/kit/forms'
import { Column } from '@app/ui/kit/Stack'
import { SwitchRow } from '@app/ui/kit/SwitchRow'
import { describeTags, type SongDraft } from './song-draft'

interface Props {
  form: Form<SongDraft>
}

export function VersionFields({ form }: Props): ReactElement {
  const { versions } = form.values
  const setVersions = (codes: string[]): void => void form.setFieldValue('versions', codes)
  const hint =
    versions.length > 1
      ? 'You cue this one, unless the singer picks another.'
      : 'Optional. You see it on each request, to cue the song.'
  return (
    <Column gap="sm">
      {versions.map((code, at) => (
        <Field
          key={at}
          label={at === 0 ? 'Disc code' : `Version ${at + 1}`}
          hint={at === 0 ? hint : undefined}
          error={at === versions.length - 1 && form.errorOf('versions')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={at > 0 && code === ''}
          value={code}
          onChangeText={typed =>
            setVersions(versions.map((old, place) => (place === at ? typed : old)))
          }
          onSubmitEditing={form.submit}
          trailing={
            versions.length > 1 ? (
              <IconButton
                label={`Remove version ${at + 1}`}
                icon={X}
                look="bare"
                onPress={() => setVersions(versions.filter((_code, place) => place !== at))}
              />
            ) : undefined
          }
        />
      ))}
      {versions.length < MAX_VERSIONS && versions[versions.length - 1] !== '' && (
        <Button
          label="Add another version"
          icon={Plus}
          look="quiet"
          compact
          onPress={() => setVersions([...versions, ''])}
        />
      )}
    </Column>
  )
}

export function TagFields({ form }: Props): ReactElement {
  const { values, errorOf, field, setFieldValue, submit } = form
  const list = { hint: 'Put commas between several.', onSubmitEditing: submit }
  return (
    <Fold
      title="Tags"
      detail={describeTags(values) || 'Year, duet, explicit, style and language'}
      heldOpen={Boolean(errorOf('year') ?? errorOf('styles') ?? errorOf('languages'))}
    >
      <Field label="Year" inputMode="numeric" onSubmitEditing={submit} {...field('year')} />
      <SwitchRow label="Duet" on={values.duet} onChange={on => setFieldValue('duet', on)} />
      <SwitchRow
        label="Explicit"
        on={values.explicit}
        onChange={on => setFieldValue('explicit', on)}
      />
      <Field label="Styles" autoCapitalize="words" {...list} {...field('styles')} />
      <Field label="Languages" autoCapitalize="words" {...list} {...field('languages')} />
    </Fold>
  )
}
