import { MESSAGE_LIFETIME, type CallProgress, type MessageReceipt } from '@domain/call'
import { MINUTE } from '@domain/time'
import { counted } from '@domain/wording'

export const CALL_WORDS: Record<CallProgress, string> = {
  aloud: 'Walk-up: call them aloud',
  sending: 'Sending…',
  sent: 'Sent',
  unconfirmed: 'Not confirmed: call them on the mic',
  delivered: 'Delivered',
  coming: 'On their way',
  declined: "Can't make it",
}

export function describeReceipt({ recipients, reachable }: MessageReceipt): string {
  const minutes = MESSAGE_LIFETIME / MINUTE
  const missed = recipients - reachable
  const sent = `Sent to ${counted(recipients, 'singer')}.`
  if (missed === 0) return sent
  const unreached =
    recipients === 1
      ? 'They are out of reach.'
      : missed === 1
        ? '1 is out of reach.'
        : `${missed} are out of reach.`
  return `${sent} ${unreached} They will see it only if back in the app with alerts on within ${minutes} minutes.`
}

export const describeGoneSinger = (name: string): string =>
  `${name} has left tonight’s list: their account was deleted, or their requests moved to another phone.`
