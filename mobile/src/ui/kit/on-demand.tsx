import WifiOff from 'lucide-react-native/icons/wifi-off'
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
  type ComponentType,
  type ReactNode,
} from 'react'
import { SECOND } from '@domain/time'
import { http } from '@app/api/client'
import { useOnline, whenOnline } from '@app/api/online'
import { restartPageOnce } from '@app/platform/restart-page'
import { navigationRef, type Routes } from '@app/ui/routes'
import { Button } from './Button'
import { hasUnsaved } from './leave-guard'
import { EmptyState } from './States'
import { toast } from './Toast'

export interface Preloadable {
  /** Never fails: the part is asked for again when it is drawn. */
  preload(): void
}

const serverAnswers = (): Promise<boolean> =>
  http.get('/health').then(
    () => true,
    () => false,
  )

/**
 * Waits out a lost connection. A script that fails while the server answers is from before an
 * upgrade, or one whose failure the browser remembers, and only loading the page again helps.
 */
async function fetchWhenOnline<Part>(
  fetchPart: () => Promise<Part>,
  onWait: () => void,
): Promise<Part> {
  for (;;) {
    try {
      return await fetchPart()
    } catch (error) {
      if (await serverAnswers()) {
        if (hasUnsaved() || !restartPageOnce()) throw error
        return new Promise(() => undefined)
      }
    }
    onWait()
    await whenOnline()
  }
}

/**
 * A part whose script a browser fetches when it is first drawn. React's `lazy` would hold its
 * fallback for 300 ms even when the script is at hand. A part with an `onClose`, such as a sheet,
 * closes if it cannot be fetched, and leaves its screen as it was.
 */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
  meanwhile: ReactNode = null,
): ComponentType<Props> & Preloadable {
  let loaded: ComponentType<Props> | undefined
  const fetchPart = async (): Promise<ComponentType<Props>> => (loaded = (await load()).default)

  function OnDemand(props: Props & { onClose?(): void }): ReactNode {
    const [{ Part, waits, failure }, settle] = useState<{
      Part?: typeof loaded
      waits?: boolean
      failure?: Error
    }>({ Part: loaded })
    useLayoutEffect(() => {
      if (Part) return
      fetchWhenOnline(fetchPart, () => settle({ waits: true })).then(
        part => settle({ Part: part }),
        error => settle({ failure: error }),
      )
    }, [Part])

    if (Part) return <Part {...props} />
    if (!waits && !failure) return meanwhile
    if (props.onClose) return <Unopened waits={waits} onClose={props.onClose} />
    if (failure) throw failure
    return <AwaitingConnection />
  }
  return Object.assign(OnDemand, { preload: () => void fetchPart().catch(() => undefined) })
}

function Unopened({ waits, onClose }: { waits?: boolean; onClose(): void }): null {
  useEffect(() => {
    toast(
      waits
        ? 'That needs a connection. Try again when you are back online.'
        : 'That could not be opened. Save your changes, then load the page again.',
    )
    onClose()
  }, [waits, onClose])
  return null
}

function AwaitingConnection(): ReactNode {
  return (
    <EmptyState
      icon={WifiOff}
      title="Offline"
      message="This screen is not on your device yet. It opens by itself when you are back online."
    >
      {navigationRef.canGoBack() && (
        <Button label="Go back" look="secondary" onPress={() => navigationRef.goBack()} />
      )}
    </EmptyState>
  )
}

/** The screens that are fetched on demand. The shell supplies them, so that none imports it. */
export const OnDemandScreens = createContext<Partial<Record<keyof Routes, Preloadable>>>({})

/** Fetches the parts and screens that the next tap will need, once this screen `isReady` and has had time to be drawn. */
export function usePreload(parts: readonly (Preloadable | keyof Routes)[], isReady = true): void {
  const screens = useContext(OnDemandScreens)
  // A browser may remember a failed fetch, so none is risked while offline.
  const online = useOnline()
  useEffect(() => {
    if (!isReady || !online) return undefined
    const timer = setTimeout(() => {
      for (const part of parts) (typeof part === 'string' ? screens[part] : part)?.preload()
    }, SECOND / 4)
    return () => clearTimeout(timer)
  }, [parts, screens, isReady, online])
}
