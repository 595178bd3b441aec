import { formatKey } from '@domain/key-change'
import type { Edit, SongRequest } from '@domain/request'

const byHost = <Value>(edit: Edit<Value> | undefined): Edit<Value> | false =>
  edit?.by === 'host' && edit

function nameRemark({ singerName, renamed }: SongRequest): string | false {
  if (renamed?.awaitsApproval) {
    return `The stage screen shows ${renamed.from} until the host approves ${singerName}.`
  }
  return (
    renamed?.by === 'host' && `The host changed your name from ${renamed.from} to ${singerName}.`
  )
}

function partnerRemark({ partner, edits, asPartner }: SongRequest): string | false {
  if (partner && partner.name !== partner.approvedName && partner.answer !== 'declined') {
    return !asPartner && `The stage screen shows ${partner.name} once the host approves.`
  }
  const edit = byHost(edits?.partnerName)
  if (!edit) return false
  return partner
    ? `The host set your partner to ${partner.name}.`
    : `The host took ${edit.from} off this song.`
}

/** What the host has changed in a singer's request, and what still awaits the host. */
export function remarksFor(request: SongRequest): string[] {
  const { edits, keyChange, note, status, missedCall, asPartner, away, singerName } = request
  const [song, key, oldNote] = [byHost(edits?.song), byHost(edits?.keyChange), byHost(edits?.note)]
  return [
    status === 'accepted' &&
      missedCall?.putOffBy === 'host' &&
      'This song was called and missed, so the host put it back a few places.',
    asPartner === true && away === true && `${singerName} is away, so this song waits for them.`,
    song && `The host changed your song from ${song.from.title}.`,
    key && `The host changed your key from ${formatKey(key.from)} to ${formatKey(keyChange)}.`,
    oldNote && (note ? 'The host changed your note.' : 'The host removed your note.'),
    nameRemark(request),
    partnerRemark(request),
  ].filter(remark => remark !== false)
}
