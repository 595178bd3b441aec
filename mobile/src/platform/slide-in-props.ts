import type { ViewProps } from 'react-native'

export interface SlideInProps extends Pick<ViewProps, 'style' | 'children'> {
  width: number
  durationMs: number
}
