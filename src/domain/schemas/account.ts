import Joi from 'joi'
import { MAX_NAME_LENGTH, type SignUpInput } from '../account'
import { typedText } from './common'

export const displayName = typedText(MAX_NAME_LENGTH).label('Name')

export const signUpSchema = Joi.object<SignUpInput, true>({
  email: typedText(254).lowercase().email({ tlds: false }).required().label('Email'),
  password: Joi.string().min(8).max(200).required().label('Password'),
  role: Joi.string().valid('patron', 'host').required().label('Role'),
  displayName,
})
