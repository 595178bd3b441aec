import type { AbsentSongs, Upload, UploadState } from '@domain/song-upload'
import { counted, formatCount } from '@domain/wording'
import type { Tone } from '@app/ui/theme'

export const STATES: Record<UploadState, { label: string; tone: Tone }> = {
  arriving: { label: 'Arriving', tone: 'accent' },
  finished: { label: 'Finished', tone: 'success' },
  cutShort: { label: 'Cut short', tone: 'danger' },
  undone: { label: 'Undone', tone: 'neutral' },
}

export function countsLine({ received, added, rejectedCount }: Upload): string {
  const line = `${counted(received, 'song')} sent, ${formatCount(added)} added`
  return rejectedCount > 0 ? `${line}, ${formatCount(rejectedCount)} rejected` : line
}

export const CUT_SHORT =
  'It was cancelled or lost its connection, whatever OpenKJ said. What arrived is in your book. Upload again for the rest.'

export const skippedTitle = (count: number): string => `OpenKJ left out ${counted(count, 'song')}`

export const SKIPPED =
  'Every upload skips a song after each 1,000. Its export has them all: under Karaoke, Manage Karaoke DB, press Export CSV, and import that file here.'

export const missingLine = ({ total }: AbsentSongs): string =>
  total === 0
    ? 'No song is known to be missing'
    : total === 1
      ? '1 song in your book was not in OpenKJ'
      : `${counted(total, 'song')} in your book were not in OpenKJ`

export function unsureLine({ total }: AbsentSongs, isCutShort: boolean): string {
  const songs = counted(total, 'other song')
  return isCutShort
    ? `The upload stopped early, so it says nothing of ${songs}, under Unsure. Upload again before you remove any of those.`
    : `OpenKJ skips a song after every 1,000, so it may still have ${songs}, under Unsure. Check its library before you remove any.`
}
