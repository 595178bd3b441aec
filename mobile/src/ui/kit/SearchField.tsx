import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { StyleSheet, View, type TextInputProps } from 'react-native'
import { useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import { IconButton } from './Button'
import { Input } from './Field'

interface Props extends TextInputProps {
  label: string
  value: string
  onChangeText(text: string): void
}

export function SearchField({ label, ...input }: Props): ReactElement {
  const colors = useColors()
  return (
    <View style={styles.box}>
      <Input
        aria-label={label}
        placeholder={label}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...input}
        style={styles.input}
      />
      <View style={styles.glass}>
        <Search size={SIZE.icon} color={colors.dim} />
      </View>
      {input.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          look="bare"
          onPress={() => input.onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: { paddingLeft: SIZE.target, paddingRight: SIZE.target },
  glass: { position: 'absolute', left: SPACE.md + SPACE.hair, pointerEvents: 'none' },
  clear: { position: 'absolute', right: SPACE.hair },
})
