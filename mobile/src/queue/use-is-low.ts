import { useWindowDimensions } from 'react-native'

const ROOMY_FROM = 700

/** In a low window, all else is kept short so that the queue's first row shows. */
export function useIsLow(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < ROOMY_FROM
}
