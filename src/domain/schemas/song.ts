import Joi from 'joi'
import { cleanSongText, MAX_SONG_TEXT_LENGTH, type SongInput } from '../song'
import {
  MAX_FILE_NAME_LENGTH,
  MAX_SONGS_A_DELETE,
  type ImportQuery,
  type SongDeletion,
} from '../song-import'
import { identifier, typedLine, typedText } from './common'

const songText = typedText(MAX_SONG_TEXT_LENGTH)

const name = songText.custom(
  (text: string, { error }) => cleanSongText(text) || error('string.empty'),
)

const fields = {
  artist: name.label('Artist'),
  title: name.label('Title'),
  code: songText
    .allow('', null)
    .custom((text: string) => cleanSongText(text))
    .label('Disc code'),
}

export const songChangeSchema = Joi.object<Partial<SongInput>>(fields)

export const songSchema = Joi.object<SongInput>(fields).fork(['artist', 'title'], field =>
  field.required(),
)

const partOfImport = { importId: identifier(), fileName: typedLine(MAX_FILE_NAME_LENGTH).empty('') }

export const songDeletionSchema = Joi.object<SongDeletion>({
  ids: Joi.array().max(MAX_SONGS_A_DELETE).items(Joi.string()).required(),
  deletionId: identifier(),
  ...partOfImport,
})
  .oxor('importId', 'deletionId')
  .messages({ 'object.oxor': 'Give an importId or a deletionId, not both.' })

const column = Joi.number().integer().min(0).max(10_000).empty('')
const onOrOff = Joi.number().valid(0, 1).empty('')

export const importQuerySchema = Joi.object<ImportQuery>({
  artist: column,
  title: column
    .invalid(Joi.ref('artist'))
    .messages({ 'any.invalid': 'The artist and the title need different columns.' }),
  code: column,
  header: onOrOff,
  notNew: onOrOff,
  updateCodes: onOrOff,
  part: Joi.number().integer().min(1).max(10_000),
  ...partOfImport,
})
  .and('artist', 'title')
  .messages({ 'object.and': 'Give both the artist column and the title column, or neither.' })
