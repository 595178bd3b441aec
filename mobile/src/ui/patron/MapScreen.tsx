import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { onDemand } from '../kit/on-demand'
import { LoadingState } from '../kit/States'

const VenueFinder = onDemand(() => import('../map/VenueFinder'), <LoadingState />)

/** A link can open another screen over this one. Until it is seen, it loads and asks for nothing. */
export default function MapScreen(): ReactElement | null {
  const isFocused = useIsFocused()
  const [wasSeen, setSeen] = useState(isFocused)
  if (isFocused && !wasSeen) setSeen(true)
  return wasSeen ? <VenueFinder /> : null
}
