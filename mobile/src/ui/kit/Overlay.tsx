import type { ComponentProps, ReactElement } from 'react'
import { Overlay as PlatformOverlay } from '../../platform/Overlay'
import { useLayerGuard } from './tap-guard'

/** A layer above every screen. Neither it nor what it uncovers takes a tap meant for the other. */
export function Overlay(props: ComponentProps<typeof PlatformOverlay>): ReactElement {
  useLayerGuard()
  return <PlatformOverlay {...props} />
}
