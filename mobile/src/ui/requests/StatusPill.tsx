import type { ReactElement } from 'react'
import type { RequestStatus } from '@domain/request'
import { Pill } from '../kit/Pill'
import type { Tone } from '../theme'
import { STATUS_LABELS } from './wording'

const TONES: Record<RequestStatus, Tone> = {
  pending: 'neutral',
  accepted: 'success',
  rejected: 'danger',
  upnext: 'accent',
  sung: 'success',
  cancelled: 'neutral',
}

export function StatusPill({ status }: { status: RequestStatus }): ReactElement {
  return <Pill label={STATUS_LABELS[status]} tone={TONES[status]} />
}
