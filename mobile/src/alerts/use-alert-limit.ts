import { alertDevice } from '@app/platform/alerts'
import { usePush } from './hooks'
import { describePocket } from './pocket/wording'

/** What becomes of a call to this device while it is locked, in words for the singer. */
export const useAlertLimit = (): string =>
  usePush(push => describePocket(push.pocketState, push.connected)) ?? alertDevice.limit
