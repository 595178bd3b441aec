import { formatKey } from '@domain/key-change'
import type { SongRequest } from '@domain/request'

function partnerRemark({ partner, edits }: SongRequest): string | false {
  if (partner?.answer === 'declined') return `${partner.name} declined`
  if (partner && partner.name !== partner.approvedName) return 'Partner to approve'
  if (edits?.partnerName?.by !== 'patron') return false
  return edits.partnerName.from ? `Partner was ${edits.partnerName.from}` : 'Partner added'
}

/** What a singer has changed in their request, each in a few words for the host's row. */
export function changeRemarks(request: SongRequest): string[] {
  const { edits = {}, note, partner, renamed, status } = request
  return [
    renamed?.by === 'patron' &&
      (renamed.awaitsApproval ? 'Name to approve' : `Name was ${renamed.from}`),
    partnerRemark(request),
    status === 'upnext' && partner?.answer === 'coming' && `${partner.name} is on the way`,
    edits.song?.by === 'patron' && `Song was ${edits.song.from.title}`,
    edits.keyChange?.by === 'patron' && `Key changed from ${formatKey(edits.keyChange.from)}`,
    edits.note?.by === 'patron' && (note ? 'Note changed' : 'Note removed'),
  ].filter(remark => remark !== false)
}
