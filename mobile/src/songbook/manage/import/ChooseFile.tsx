import Check from 'lucide-react-native/icons/check'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { Card } from '@app/ui/kit/Card'
import { Notice } from '@app/ui/kit/Notice'
import { Screen } from '@app/ui/kit/Screen'
import { Row } from '@app/ui/kit/Stack'
import { EmptyState } from '@app/ui/kit/States'
import { SectionLabel, Text } from '@app/ui/kit/Text'
import { useColors } from '@app/ui/theme'
import { SIZE } from '@app/ui/tokens'

const ASSURANCES = [
  'The columns can be in any order, with or without a header.',
  'You see a preview before anything changes.',
  'Duplicates are skipped, and you can undo the import.',
]

interface Props {
  isReading: boolean
  problem: Error | null
  onChoose(): void
}

export function ChooseFile({ isReading, problem, onChoose }: Props): ReactElement {
  const colors = useColors()
  return (
    <Screen
      title="Import songs"
      footer={
        <>
          {problem && (
            <Notice tone="danger" title="Nothing was imported" message={problem.message} />
          )}
          <Button label="Choose a file" icon={FileUp} busy={isReading} onPress={onChoose} />
        </>
      }
    >
      <EmptyState
        icon={FileSpreadsheet}
        title="Bring your book from a CSV file"
        message='Export it from your karaoke program, or save your spreadsheet as "CSV UTF-8". It needs an artist and a title for each song.'
      />
      {/* Without a stop in it, a keyboard could not scroll a small window. */}
      <Card tabIndex={0}>
        <SectionLabel>Good to know</SectionLabel>
        {ASSURANCES.map(assurance => (
          <Row key={assurance}>
            <Check size={SIZE.icon} color={colors.success} />
            <Text kind="detail" style={{ flex: 1 }}>
              {assurance}
            </Text>
          </Row>
        ))}
      </Card>
    </Screen>
  )
}
