import Joi from 'joi'
import { asOneLine } from '../one-line'
import { isLongerThan } from '../wording'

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

interface TextSchema extends Joi.StringSchema {
  characters(limit: number): this
  oneLine(): this
}

const withTextRules: { string(): TextSchema } = Joi.extend({
  type: 'string',
  base: Joi.string(),
  // Before the rules, so that a name with nothing to show counts as empty.
  coerce: {
    from: 'string',
    method: (text: string, { schema }: Joi.CustomHelpers) => ({
      value: schema.$_getFlag('oneLine') ? asOneLine(text) : text,
    }),
  },
  rules: {
    oneLine: {
      method() {
        return this.$_setFlag('oneLine', true)
      },
    },
    // Joi's own `max` counts UTF-16 units, of which an emoji or a rare Chinese character has two.
    characters: {
      method(limit: number) {
        return this.$_addRule({ name: 'characters', args: { limit } })
      },
      validate: (text: string, { error }: Joi.CustomHelpers, { limit }: { limit: number }) =>
        isLongerThan(text, limit) ? error('string.max', { limit }) : text,
      jsonSchema: ({ args }: { args: { limit: number } }, schema: object) => ({
        ...schema,
        maxLength: args.limit,
      }),
    },
  },
} as Joi.Extension)

/** Text that a person typed. PostgreSQL cannot store a NUL. */
export const typedText = (maxLength: number): TextSchema =>
  withTextRules
    .string()
    .characters(maxLength)
    .trim()
    .pattern(/^[^\0]*$/)

/** A name, or other text that others see on one line. */
export const typedLine = (maxLength: number): Joi.StringSchema => typedText(maxLength).oneLine()

export const identifier = (): Joi.StringSchema => typedText(100)

export const idParams = Joi.object<{ id: string }, true>({ id: identifier().required() })

export const sessionIdInput = Joi.object<{ sessionId: string }, true>({
  sessionId: identifier().required(),
})
