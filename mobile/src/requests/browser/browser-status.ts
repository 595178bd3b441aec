import type { VenueStatus } from '@domain/venue-status'

export interface BrowserStatus {
  open: boolean
  /** On each song's button. */
  buttonLabel: string
  /** Under the venue's name. */
  subtitle: string
}

/** `status` is missing until the venue has loaded, which may be after its book. */
export function browserStatus(status: VenueStatus | undefined): BrowserStatus {
  if (!status) return { open: false, buttonLabel: 'Request', subtitle: ' ' }
  const { kind, label, detail } = status
  const open = kind === 'open'
  return {
    open,
    buttonLabel: open ? 'Request' : label,
    subtitle: detail ? `${label}. ${detail}` : label,
  }
}
