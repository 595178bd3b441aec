import { format } from 'date-fns/format'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { BookSong } from '@domain/search/songbook'
import { isNewSong } from '@domain/song'
import { versionsOf } from '@domain/song-versions'
import { formatCount } from '@domain/wording'
import { serverNow } from '@app/lib/clock'
import { PlainView } from '@app/platform/plain-parts'
import { Input } from '@app/ui/kit/Field'
import { NewTag } from '@app/ui/kit/Pill'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE } from '@app/ui/tokens'
import type { CellActions, CellEdit, EditedField } from './cell-edits'

export const WIDTHS = StyleSheet.create({
  artist: { flex: 3, minWidth: 0 },
  title: { flex: 4, minWidth: 0 },
  code: { flex: 2, minWidth: 0 },
  addedAt: { width: 164 },
  timesSung: { width: 92, justifyContent: 'flex-end' },
  more: { width: SIZE.target },
})

const FIELD_NAMES: Record<EditedField, string> = {
  artist: 'Artist',
  title: 'Title',
  code: 'Disc code',
}

interface Props {
  song: BookSong
  timesSung: number
  editing: CellEdit | null
  unsaved: readonly CellEdit[]
  actions: CellActions
  onOpen(song: BookSong): void
}

function Cell({ field, ...row }: Props & { field: EditedField }): ReactElement {
  const { song, editing, unsaved, actions } = row
  const styles = useStyles()
  const isHere = (edit: CellEdit): boolean => edit.song.id === song.id && edit.field === field

  if (editing && isHere(editing)) {
    return (
      <PlainView role="cell" style={WIDTHS[field]}>
        <Input
          aria-label={FIELD_NAMES[field]}
          autoFocus
          autoCorrect={false}
          value={editing.text}
          onChangeText={actions.type}
          onSubmitEditing={actions.save}
          onBlur={actions.save}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && actions.cancel()}
          style={styles.input}
        />
      </PlainView>
    )
  }

  const sending = unsaved.find(edit => isHere(edit) && !edit.error)
  const text = sending?.text ?? song[field] ?? ''
  const otherVersions = field === 'code' ? versionsOf(song).length - 1 : 0
  return (
    <PlainView role="cell" style={WIDTHS[field]}>
      <Touchable
        aria-label={`${FIELD_NAMES[field]}: ${text || 'none'}`}
        onPress={() => actions.open({ song: { ...song, [field]: text }, field, text })}
        style={styles.cell}
      >
        <Text
          kind={field === 'title' ? 'strong' : 'detail'}
          color={sending || !text ? 'dim' : 'text'}
          numberOfLines={1}
          style={styles.text}
        >
          {text || '–'}
        </Text>
        {otherVersions > 0 && <Text kind="tag" color="dim">{`+${otherVersions}`}</Text>}
      </Touchable>
    </PlainView>
  )
}

export function TableRow(row: Props): ReactElement {
  const { song, timesSung, onOpen } = row
  const styles = useStyles()
  const colors = useColors()
  return (
    <PlainView role="row" style={styles.row}>
      <Cell {...row} field="artist" />
      <Cell {...row} field="title" />
      <Cell {...row} field="code" />
      <PlainView role="cell" style={[styles.cell, WIDTHS.addedAt]}>
        <Text kind="detail" color="dim" numberOfLines={1} style={styles.figure}>
          {format(song.addedAt, 'd MMM yyyy')}
        </Text>
        {isNewSong(song.addedAt, serverNow()) && <NewTag />}
      </PlainView>
      <PlainView role="cell" style={[styles.cell, WIDTHS.timesSung]}>
        <Text kind="detail" color={timesSung > 0 ? 'text' : 'dim'} style={styles.figure}>
          {formatCount(timesSung)}
        </Text>
      </PlainView>
      <PlainView role="cell" style={WIDTHS.more}>
        <Touchable
          aria-label={`Edit ${song.title}`}
          onPress={() => onOpen(song)}
          style={styles.more}
        >
          <Pencil size={SIZE.smallIcon} color={colors.dim} />
        </Touchable>
      </PlainView>
    </PlainView>
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  cell: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.sm },
  text: { flexShrink: 1 },
  figure: { fontVariant: ['tabular-nums'] },
  input: {
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 0,
    borderRadius: RADIUS.small,
  },
  more: { alignItems: 'center', justifyContent: 'center' },
}))
