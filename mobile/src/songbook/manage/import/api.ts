import {
  rowCountOf,
  rulesOf,
  writePart,
  type DuplicateRow,
  type ImportPlan,
  type Replacement,
} from '@domain/csv/plan'
import { runAtOnce, type Job } from '@domain/job'
import {
  MAX_FILE_NAME_LENGTH,
  type ImportQuery,
  type ImportSummary,
  type SkippedRow,
} from '@domain/song-import'
import { ApiError, type Http } from '@app/api/http'
import type { TextBody } from '@app/lib/text-body'
import { deleteSongs, importCsv } from '@app/songbook/manage/api'

/** One import of one file, through however many tries. */
export interface ImportRun {
  importId: string
  fileName: string
  plan: ImportPlan
  notNew: boolean
  replacement: Replacement | null
}

export interface ImportOutcome {
  imported: number
  duplicates: DuplicateRow[]
  rejected: SkippedRow[]
}

function outcomeOf({ plan, replacement }: ImportRun, replies: ImportSummary[]): ImportOutcome {
  // A song that stays through a replacement was not skipped.
  const known = (replacement ? [] : replies).flatMap(({ duplicateRows }, part) => {
    const duplicates = new Set(duplicateRows)
    let nextRow = 1
    return plan.parts[part].flatMap(song => {
      const isKnown = duplicates.has(nextRow)
      nextRow += rowCountOf(song)
      return isKnown ? [{ ...song, reason: 'Already in your songbook' }] : []
    })
  })
  return {
    imported: replies.reduce((total, reply) => total + reply.imported, 0),
    duplicates: [...plan.repeated, ...known].sort((one, other) => one.row - other.row),
    rejected: plan.rejected,
  }
}

/**
 * Sends a planned file, a part at a time. To carry on after a failure, call it again with the
 * replies so far: the server recognises a part that did arrive.
 */
export async function sendImport(
  http: Http,
  run: ImportRun,
  earlierReplies: readonly ImportSummary[] = [],
  onReplies?: (replies: ImportSummary[]) => void,
  bodyOf = async (csv: Job<string>): Promise<TextBody> => ({ data: runAtOnce(csv) }),
): Promise<ImportOutcome> {
  const { importId, plan, notNew, replacement } = run
  const names = { importId, fileName: run.fileName.slice(-MAX_FILE_NAME_LENGTH) }
  const replies = [...earlierReplies]
  const { tagNames, ...rules } = rulesOf(plan, replacement !== null)

  const removeOthers = (): Promise<void> =>
    deleteSongs(http, { ...names, ids: replacement?.removed.map(song => song.id) ?? [] })
  const prepare = async (part: number): Promise<TextBody | null> =>
    part < plan.parts.length ? bodyOf(writePart(plan.parts[part], tagNames)) : null
  const query: ImportQuery = {
    ...names,
    notNew: notNew ? 1 : 0,
    tags: tagNames.length > 0 ? 1 : 0,
    ...rules,
  }
  const sendPart = ({ data, headers }: TextBody): Promise<ImportSummary> =>
    importCsv(http, data, { ...query, part: replies.length + 1 }, headers)

  // Removing comes last, so that a replacement that stops has cost no song. Only a book that has
  // no room for both the old songs and the new is made to give up the old ones sooner.
  async function send(body: TextBody): Promise<void> {
    const reply = await sendPart(body).catch(async error => {
      const isFull = error instanceof ApiError && error.code === 'songbook_full'
      if (!isFull || !replacement?.removed.length) throw error
      await removeOthers()
      return sendPart(body)
    })
    replies.push(reply)
    onReplies?.([...replies])
  }

  let body = await prepare(replies.length)
  // The next part is made while this one is on its way.
  while (body) [, body] = await Promise.all([send(body), prepare(replies.length + 1)])
  await removeOthers()
  return outcomeOf(run, replies)
}
