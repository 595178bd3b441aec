import Joi from 'joi'

/** Messages name the field without quotes, and fields that we do not know are dropped. */
export const VALIDATION_OPTIONS: Joi.ValidationOptions = {
  stripUnknown: { objects: true },
  errors: { wrap: { label: false } },
  messages: {
    'any.required': '{{#label}} is needed.',
    'string.empty': '{{#label}} is needed.',
    'string.max': '{{#label}} can be at most {{#limit}} characters.',
    'string.min': '{{#label}} needs at least {{#limit}} characters.',
    'string.pattern.base': '{{#label}} has a character that cannot be stored.',
    'number.min': '{{#label}} cannot be below {{#limit}}.',
    'number.max': '{{#label}} cannot be above {{#limit}}.',
  },
}

/** Text that a person typed. PostgreSQL cannot store a NUL. */
export const typedText = (maxLength: number): Joi.StringSchema =>
  Joi.string()
    .trim()
    .max(maxLength)
    .pattern(/^[^\0]*$/)

export const identifier = (): Joi.StringSchema => typedText(100)

export const idParams = Joi.object<{ id: string }, true>({ id: identifier().required() })

export const sessionIdInput = Joi.object<{ sessionId: string }, true>({
  sessionId: identifier().required(),
})
