import Joi from 'joi'
import {
  EARLIEST_HEADS_UP,
  MAX_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  type Credentials,
  type FederatedInput,
  type PasswordChange,
  type PasswordReset,
  type ProfileChange,
  type SignUpInput,
} from '../account'
import { identifier, typedLine, typedText } from './common'

export const displayName = typedLine(MAX_NAME_LENGTH).label('Name')

const role = Joi.string().valid('patron', 'host').label('Role')
const anyEmail = typedText(254).lowercase().required().label('Email')

/** joi checks other scripts in a domain through `URL`, whose punycode phones lack. */
const withLatinDomain = (address: string): string =>
  address.replace(/@.*/, domain => domain.replace(/。/g, '.').replace(/[^\s -~]/gu, 'x'))
const latinEmail = Joi.string().email({ tlds: false })
const email = anyEmail
  .custom((address: string, { error }) =>
    latinEmail.validate(withLatinDomain(address)).error ? error('string.email') : address,
  )
  .messages({ 'string.email': '{{#label}} should look like name@example.com.' })
const anyPassword = Joi.string().max(200).required().label('Password')
const password = anyPassword.min(MIN_PASSWORD_LENGTH)

export const signInSchema = Joi.object<Credentials, true>({
  email: anyEmail,
  password: anyPassword,
})

export const credentialsSchema = Joi.object<Credentials, true>({ email, password })

export const signUpSchema = Joi.object<SignUpInput, true>({
  email,
  password,
  role: role.required(),
  displayName: displayName.empty(null),
})

export const profileSchema = Joi.object<ProfileChange, true>({
  displayName,
  pushEnabled: Joi.boolean(),
  headsUpAt: Joi.number().integer().min(1).max(EARLIEST_HEADS_UP),
})

export const passwordChangeSchema = Joi.object<PasswordChange, true>({
  currentPassword: anyPassword.label('Current password'),
  newPassword: password.label('New password'),
})

export const passwordResetSchema = Joi.object<PasswordReset, true>({
  email,
  code: identifier().required().label('Reset code'),
  password: password.label('New password'),
})

export const federatedSchema = Joi.object<FederatedInput, true>({
  code: identifier().required(),
  flowSecret: identifier().required(),
  role: role.empty(null),
  displayName: displayName.empty(null),
})
