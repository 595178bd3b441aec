import { useNavigation, useRoute } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactElement } from 'react'
import { Button } from '@app/ui/kit/Button'
import { Column } from '@app/ui/kit/Stack'
import { Text } from '@app/ui/kit/Text'
import type { ScreenProps } from '@app/ui/routes'

/** In the venue's form. */
export function HiddenSongsLink(): ReactElement {
  const navigation = useNavigation()
  const venueId = useRoute<ScreenProps<'VenueForm'>['route']>().params?.venueId
  return (
    <Column gap="xs">
      <Button
        label="Hidden songs"
        icon={EyeOff}
        look="secondary"
        disabled={!venueId}
        onPress={() => venueId && navigation.navigate('HiddenSongs', { venueId })}
      />
      <Text kind="detail" color="dim">
        {venueId
          ? 'Keep explicit songs, words, artists or single songs from singers here.'
          : 'Once this venue is saved, you can keep explicit songs and others from its singers.'}
      </Text>
    </Column>
  )
}
