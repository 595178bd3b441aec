import Joi from 'joi'
import { MAX_NAME_LENGTH } from '../account'
import { MAX_ACCEPTED_AT_ONCE, type BulkAcceptance } from '../rotation'
import { identifier, typedText } from './common'

const shownName = typedText(MAX_NAME_LENGTH)

export const acceptanceSchema = Joi.object<BulkAcceptance, true>({
  sessionId: identifier().required(),
  requests: Joi.array()
    .max(MAX_ACCEPTED_AT_ONCE)
    .items(
      Joi.object({ id: identifier().required(), shownName, shownPartner: shownName.allow('') }),
    )
    .required(),
})

export const handOverSchema = Joi.object<{ code: string }, true>({
  code: identifier().required().label('Code'),
})
