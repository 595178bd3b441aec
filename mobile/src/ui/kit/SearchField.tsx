import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { memo, useRef, type ReactElement, type RefObject } from 'react'
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native'
import { useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { IconButton } from './Button'
import { Input } from './Field'

interface Props extends TextInputProps {
  label: string
  value: string
  onChangeText(text: string): void
}

// These two are not drawn again on a keystroke.

const Glass = memo(function SearchMark(): ReactElement {
  return (
    <View style={styles.glass}>
      <Search size={SIZE.icon} color={useColors().dim} />
    </View>
  )
})

const Clear = memo(function ClearButton({
  onChangeText,
  field,
}: Pick<Props, 'onChangeText'> & { field: RefObject<TextInput | null> }): ReactElement {
  function clear(): void {
    onChangeText('')
    // In a browser this button has taken the focus, and the keyboard would go with it.
    field.current?.focus()
  }
  return (
    <IconButton label="Clear search" icon={X} look="bare" onPress={clear} style={styles.clear} />
  )
})

export function SearchField({ label, ...input }: Props): ReactElement {
  const field = useRef<TextInput>(null)
  return (
    <View style={styles.box}>
      <Input
        ref={field}
        aria-label={label}
        placeholder={label}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={styles.input}
      />
      <Glass />
      {input.value !== '' && <Clear onChangeText={input.onChangeText} field={field} />}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: SIZE.target, paddingRight: SIZE.target },
  glass: { position: 'absolute', left: SPACE.md + SPACE.hair, pointerEvents: 'none' },
  clear: { position: 'absolute', right: SPACE.hair },
})
