import Joi from 'joi'
import { cleanSongText, MAX_SONG_TEXT_LENGTH, type SongFields } from '../song'
import {
  MAX_FILE_NAME_LENGTH,
  MAX_SONGS_A_DELETE,
  type ImportQuery,
  type SongDeletion,
} from '../song-import'
import { splitNames, YEARS } from '../song-tags'
import { MAX_MAKER_LENGTH, MAX_MAKERS, MAX_VERSIONS } from '../song-versions'
import { isLongerThan } from '../wording'
import { identifier, typedLine, typedText } from './common'

const songText = typedText(MAX_SONG_TEXT_LENGTH)

const name = songText.custom(
  (text: string, { error }) => cleanSongText(text) || error('string.empty'),
)

const code = songText
  .allow('', null)
  .custom((text: string) => cleanSongText(text))
  .label('Disc code')

const names = Joi.array()
  .items(Joi.string().allow(''))
  .custom((given: string[], { error }) => {
    const list = splitNames(cleanSongText(given.join(',')))
    const limit = MAX_SONG_TEXT_LENGTH
    return isLongerThan(list.join(','), limit) ? error('string.max', { limit }) : list
  })

const fields = {
  artist: name.label('Artist'),
  title: name.label('Title'),
  code,
  versions: Joi.array()
    .max(MAX_VERSIONS)
    .items(code)
    .messages({ 'array.max': 'A song can have at most {{#limit}} versions.' }),
  year: Joi.number().integer().min(YEARS.min).max(YEARS.max).allow(null).label('Year'),
  duet: Joi.boolean().label('Duet'),
  explicit: Joi.boolean().label('Explicit'),
  styles: names.label('Styles'),
  languages: names.label('Languages'),
}

export const songChangeSchema = Joi.object<Partial<SongFields>>(fields)

export const songSchema = Joi.object<SongFields>(fields).fork(['artist', 'title'], field =>
  field.required(),
)

const maker = Joi.string()
  .trim()
  .uppercase()
  .max(MAX_MAKER_LENGTH)
  .pattern(/^[A-Z]+$/)
  .label('A maker')
  .messages({
    'string.pattern.base': 'A maker is the letters that its codes start with, such as SC.',
  })

export const makersSchema = Joi.object<{ makers: string[] }, true>({
  makers: Joi.array().max(MAX_MAKERS).items(maker).unique().required(),
})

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
  versions: onOrOff,
  tags: onOrOff,
  updateTags: onOrOff,
  part: Joi.number().integer().min(1).max(10_000),
  ...partOfImport,
})
  .and('artist', 'title')
  .messages({ 'object.and': 'Give both the artist column and the title column, or neither.' })
