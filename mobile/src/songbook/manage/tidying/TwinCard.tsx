import Circle from 'lucide-react-native/icons/circle'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import Square from 'lucide-react-native/icons/square'
import SquareCheck from 'lucide-react-native/icons/square-check'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { counted } from '@domain/wording'
import { Card } from '@app/ui/kit/Card'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import { Touchable } from '@app/ui/kit/Touchable'
import { useColors } from '@app/ui/theme'
import { SIZE, SPACE } from '@app/ui/tokens'
import type { TwinGroup } from './choices'

interface Props {
  group: TwinGroup
  /** The twin whose name stays, or undefined while the group is not ticked. */
  kept: string | undefined
  onChange(kept: string | undefined): void
}

export function TwinCard({ group: { twins, doubles }, kept, onChange }: Props): ReactElement {
  const colors = useColors()
  const isTicked = kept !== undefined
  const shown = twins.find(({ value }) => value === kept) ?? twins[0]
  const Box = isTicked ? SquareCheck : Square
  return (
    <Card style={[styles.card, isTicked && { borderColor: colors.accentText }]}>
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        onPress={() => onChange(isTicked ? undefined : shown.value)}
        style={styles.line}
      >
        <Box size={SPACE.xl} color={isTicked ? colors.accentText : colors.outline} />
        <Column gap="hair" grow>
          <Text kind="heading">
            {shown.name}
            <Text kind="detail" color="dim" style={styles.light}>{` · ${shown.detail}`}</Text>
          </Text>
          {isTicked ? (
            <Text kind="detail" color="dim">
              {doubles > 0
                ? `Pick the spelling to keep. ${counted(doubles, 'double')} will be merged away.`
                : 'Pick the spelling to keep.'}
            </Text>
          ) : (
            twins.slice(1).map(({ value, name, detail }) => (
              <Text key={value} kind="detail" color="dim">
                {name} · {detail}
              </Text>
            ))
          )}
        </Column>
      </Touchable>
      {isTicked && (
        <View role="radiogroup" aria-label="Spelling to keep">
          {twins.map(({ value, name, detail }) => {
            const Dot = value === kept ? CircleDot : Circle
            return (
              <Touchable
                key={value}
                role="radio"
                aria-checked={value === kept}
                onPress={() => onChange(value)}
                style={[styles.line, styles.choice]}
              >
                <Dot size={SIZE.icon} color={value === kept ? colors.accentText : colors.outline} />
                <Text kind="strong" style={styles.name}>
                  {name}
                  <Text kind="detail" color="dim" style={styles.light}>{` · ${detail}`}</Text>
                </Text>
              </Touchable>
            )
          })}
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md, marginBottom: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  choice: { paddingLeft: SPACE.xl + SPACE.md, gap: SPACE.sm },
  name: { flex: 1 },
  light: { fontWeight: '400' },
})
