import Joi from 'joi'
import { MAX_WISH_LENGTH, type WishInput } from '../highlights'
import { typedLine } from './common'

export const wishSchema = Joi.object<WishInput, true>({
  title: typedLine(MAX_WISH_LENGTH).label('Song').required(),
  artist: typedLine(MAX_WISH_LENGTH).label('Artist').allow('').default(''),
})
