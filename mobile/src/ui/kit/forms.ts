import { useFormik, type FormikErrors, type FormikValues } from 'formik'
import type { ObjectSchema } from 'joi'
import { useEffect, useState } from 'react'
import { VALIDATION_OPTIONS } from '@domain/schemas/common'
import { changesFrom, isSame } from '@app/lib/changes'

const EVERY_FIELD = { ...VALIDATION_OPTIONS, abortEarly: false }

/** The first message for each top-level field, in the words that the server would use. */
export function errorsByField(schema: ObjectSchema, values: unknown): Record<string, string> {
  const errors: Record<string, string> = {}
  for (const { path, message } of schema.validate(values, EVERY_FIELD).error?.details ?? []) {
    errors[String(path[0])] ??= message
  }
  return errors
}

interface FormOptions<Values, Input> {
  /** What is saved now. When that changes, the fields that the user has left alone follow it. */
  initialValues: Values
  schema: ObjectSchema<Input>
  /** Turns what is typed into what the schema describes, where the two differ. */
  toInput?(values: Values): unknown
  /**
   * Gets the schema's result: trimmed, converted and valid. An edit sends `changes`, the fields of
   * it that the user changed, which may be none.
   */
  onSubmit(input: Input, changes: Partial<Input>): void
}

type Formik<Values extends FormikValues> = ReturnType<typeof useFormik<Values>>

export type Form<Values extends FormikValues> = Formik<Values> & {
  /** A field's message, once the user has tried to submit. */
  errorOf(name: keyof Values & string): string | undefined
  /** Spread it on a `Field`. */
  field(name: keyof Values & string): {
    value: string
    error: string | undefined
    onChangeText(text: string): void
  }
  submit(): void
}

/** Formik, checked by the joi schema that the server uses. */
export function useForm<Values extends FormikValues, Input>({
  initialValues,
  schema,
  toInput = values => values,
  onSubmit,
}: FormOptions<Values, Input>): Form<Values> {
  const [saved, setSaved] = useState(initialValues)
  const inputOf = (values: Values): Input & object =>
    schema.validate(toInput(values), EVERY_FIELD).value
  const validate = (values: Values): FormikErrors<Values> =>
    errorsByField(schema, toInput(values)) as FormikErrors<Values>
  const formik = useFormik<Values>({
    initialValues,
    validate,
    // Formik would draw the form three more times for each key, to check it.
    validateOnChange: false,
    onSubmit: async values =>
      onSubmit(inputOf(values), changesFrom(inputOf(saved), inputOf(values))),
  })

  const { setValues } = formik
  useEffect(() => {
    if (isSame(saved, initialValues)) return
    void setValues(values => ({ ...initialValues, ...changesFrom(saved, values) }))
    setSaved(initialValues)
  }, [saved, initialValues, setValues])

  const errors = validate(formik.values)
  // An error shown on blur would move the button that the finger is on its way to.
  const errorOf = (name: keyof Values): string | undefined =>
    formik.submitCount > 0 ? (errors[name] as string | undefined) : undefined

  return {
    ...formik,
    dirty: !isSame(saved, formik.values),
    errors,
    errorOf,
    field: name => ({
      value: formik.values[name],
      error: errorOf(name),
      onChangeText: text => void formik.setFieldValue(name, text),
    }),
    submit: () => void formik.submitForm(),
  }
}
