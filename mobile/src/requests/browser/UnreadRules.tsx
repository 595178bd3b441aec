import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { HouseRules, noteRulesRead, useRulesRead } from '@app/account/house-rules'
import { Button } from '@app/ui/kit/Button'
import { SPACE } from '@app/ui/tokens'

/** For a singer who was signed in already and so skipped Join, and for rules that have changed. */
export function UnreadRules({ rules }: { rules: string }): ReactElement | null {
  const read = useRulesRead(state => state.rules)
  if (rules === '' || rules === read) return null
  return (
    <ScrollView style={styles.notice}>
      <HouseRules rules={rules}>
        <Button label="Got it" look="quiet" compact onPress={() => noteRulesRead(rules)} />
      </HouseRules>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexGrow: 0,
    maxHeight: '55%',
    paddingHorizontal: SPACE.gutter,
    marginBottom: SPACE.md,
  },
})
