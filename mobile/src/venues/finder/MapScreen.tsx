import { useIsFocused } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { onDemand } from '@app/ui/kit/on-demand'
import { LoadingState } from '@app/ui/kit/States'

const VenueFinder = onDemand(() => import('./VenueFinder'), <LoadingState />)

/** A link can open another screen over this one. Until it is seen, it loads and asks for nothing. */
export default function MapScreen(): ReactElement | null {
  const isFocused = useIsFocused()
  const [wasSeen, setSeen] = useState(isFocused)
  if (isFocused && !wasSeen) setSeen(true)
  return wasSeen ? <VenueFinder /> : null
}
