import {
  createContext,
  useContext,
  useState,
  type ComponentType,
  type ReactElement,
  type Ref,
} from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { themed, useColors } from '@app/ui/theme'
import { RADIUS, SIZE, SPACE, TYPE } from '@app/ui/tokens'
import { useIsSaving } from './saving'
import { Column, Row } from './Stack'
import { Text } from './Text'

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>
}

/** A sheet swaps in its own input, so that it can keep clear of the keyboard. */
export const InputComponent = createContext<ComponentType<TextInputProps>>(TextInput)

/** The bare box. It needs an `aria-label`. */
export function Input({
  invalid,
  style,
  onFocus,
  onBlur,
  ...input
}: InputProps & { invalid?: boolean }): ReactElement {
  const Component = useContext(InputComponent)
  const styles = useStyles()
  const colors = useColors()
  const isSaving = useIsSaving()
  const [focused, setFocused] = useState(false)
  return (
    <Component
      placeholderTextColor={colors.dim}
      selectionColor={colors.accent}
      aria-invalid={invalid}
      {...input}
      {...(isSaving && { readOnly: true })}
      onFocus={event => {
        setFocused(true)
        onFocus?.(event)
      }}
      onBlur={event => {
        setFocused(false)
        onBlur?.(event)
      }}
      style={[styles.input, invalid && styles.invalid, focused && styles.focused, style]}
    />
  )
}

interface Props extends InputProps {
  label: string
  error?: string | false | null
  hint?: string
  /** Shows "12/140" beside the label. It needs `maxLength`. */
  counted?: boolean
  /** An icon button inside the box, at its end. */
  trailing?: ReactElement
}

export function Field({ label, error, hint, counted, trailing, ...input }: Props): ReactElement {
  const styles = useStyles()
  return (
    <Column gap="xs">
      <Row>
        <Text kind="strong" style={{ flex: 1 }}>
          {label}
        </Text>
        {counted && (
          <Text kind="detail" color="dim">
            {input.value?.length ?? 0}/{input.maxLength}
          </Text>
        )}
      </Row>
      <View>
        <Input
          aria-label={label}
          invalid={Boolean(error)}
          {...input}
          style={[trailing && styles.besideTrailing, input.style]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? (
        <Text kind="detail" color="danger" role="alert">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text kind="detail" color="dim">
            {hint}
          </Text>
        )
      )}
    </Column>
  )
}

const useStyles = themed(colors => ({
  input: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.md + SPACE.hair,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    color: colors.text,
    fontSize: TYPE.body.fontSize,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: colors.danger },
  besideTrailing: { paddingRight: SIZE.button },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: SPACE.xs, justifyContent: 'center' },
}))
