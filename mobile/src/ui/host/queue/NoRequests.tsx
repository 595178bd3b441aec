import { useNavigation } from '@react-navigation/native'
import Mic from 'lucide-react-native/icons/mic-vocal'
import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '../../kit/Button'
import { EmptyState } from '../../kit/States'

/** Before the night or after it, with the way to where requests are opened. */
export function NoRequests({ title, message }: { title: string; message: string }): ReactElement {
  const navigation = useNavigation()
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <EmptyState icon={Mic} title={title} message={message}>
        <Button
          label="Go to the dashboard"
          look="secondary"
          onPress={() => navigation.navigate('Dashboard', undefined, { pop: true })}
        />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } })
