import { useIsFocused } from '@react-navigation/native'
import { lazy, useState, type ReactElement } from 'react'

const VenueFinder = lazy(() => import('../map/VenueFinder'))

/** A link can open another screen over this one. Until it is seen, it loads and asks for nothing. */
export default function MapScreen(): ReactElement | null {
  const isFocused = useIsFocused()
  const [wasSeen, setSeen] = useState(isFocused)
  if (isFocused && !wasSeen) setSeen(true)
  return wasSeen ? <VenueFinder /> : null
}
