import { useNavigation } from '@react-navigation/native'
import { useMemo, useState, type ReactElement } from 'react'
import {
  isLive,
  isSameChoice,
  isWaiting,
  MAX_WAITING_REQUESTS,
  type SongRequest,
} from '@domain/request'
import { isSameSong } from '@domain/search/same-song'
import type { BookSong, Songbook } from '@domain/search/songbook'
import { isNewSong } from '@domain/song'
import { SECOND } from '@domain/time'
import type { Venue } from '@domain/venue'
import { venueStatus } from '@domain/venue-status'
import { useAccount } from '@app/api/current-account'
import { useOnline } from '@app/api/online'
import { useNow } from '@app/lib/clock'
import { newId } from '@app/lib/new-id'
import { Artwork } from '@app/ui/kit/Artwork'
import { Button } from '@app/ui/kit/Button'
import { ErrorNotice, Notice } from '@app/ui/kit/Notice'
import { usePreload } from '@app/ui/kit/on-demand'
import { NewTag, Pill } from '@app/ui/kit/Pill'
import { useShowEndOn } from '@app/ui/kit/saving'
import { Sheet } from '@app/ui/kit/Sheet'
import { Column, Row } from '@app/ui/kit/Stack'
import { Submit } from '@app/ui/kit/Submit'
import { Text } from '@app/ui/kit/Text'
import { changesOf, fieldsOf, namesOnPhone, type Draft } from './draft'
import { DraftFields } from './DraftFields'
import { FitNotice } from './FitNotice'
import {
  useChangeMyRequest,
  useMyRequests,
  usePastSongs,
  useRepeats,
  useSubmitRequest,
} from './hooks'
import { keyRemark, lastTimeOf, rememberedKey } from './key-memory'
import { useCancel } from './use-cancel'
import { versionAmong, VersionPicker } from './VersionPicker'
import {
  describeAllowance,
  describeAsked,
  describeTurnedDown,
  REPEAT_WARNINGS,
  STATUS_LABELS,
} from './wording'

interface Props {
  venue: Venue
  /** Undefined while it is still being fetched. */
  book: Songbook | undefined
  /** The song as it was when tapped. The sheet follows what the host does to it. */
  tapped: BookSong
  onClose(): void
}

const NEEDED_NEXT = ['MyRequests'] as const

export default function RequestSheet({ venue, book, tapped, onClose }: Props): ReactElement {
  const navigation = useNavigation()
  usePreload(NEEDED_NEXT)
  const now = useNow(SECOND)
  const status = venueStatus(venue, now)
  const isOpen = status.kind === 'open'
  const submitting = useSubmitRequest(venue.id)

  const place = useMemo(() => book?.placeOf({ ...tapped, songId: tapped.id }), [book, tapped])
  const song = useMemo(
    () => (book && typeof place === 'number' ? book.songAt(place) : tapped),
    [book, place, tapped],
  )
  const isAnotherSong = !isSameSong(song, tapped)
  const choice = { ...song, songId: song.id }
  const repeats = useRepeats(isOpen ? venue.session?.id : undefined).data
  const repeat = repeats?.find(other => isSameChoice(other, choice))?.repeat
  const pastSongs = usePastSongs().data
  const lastTime = useMemo(() => lastTimeOf(pastSongs ?? [], song), [pastSongs, song])

  // One id for the sheet's life, so that a retry makes one request.
  const [id] = useState(newId)
  const mine = useMyRequests().data ?? []
  const tonights = mine.filter(own => own.sessionId === venue.session?.id && !own.asPartner)
  const waiting = tonights.filter(own => isWaiting(own.status))
  const isSending = submitting.isPending || Boolean(submitting.data)
  const ofThisSong = tonights.filter(own =>
    isSameChoice({ ...own.songSnapshot, songId: own.songId }, choice),
  )
  const asked = isSending
    ? undefined
    : (mine.find(own => own.id === id) ?? ofThisSong.find(own => isLive(own.status)))
  const latest = asked || isSending ? undefined : ofThisSong.at(-1)
  const turnedDown = latest && describeTurnedDown(latest)

  const displayName = useAccount(account => account.user?.displayName ?? '')
  const [typed, setDraft] = useState<Draft>({})
  // The key and version that were sent stay, though last time's may change meanwhile.
  const sent = submitting.variables
  const draft = {
    ...(sent && { keyChange: sent.keyChange }),
    ...(sent?.code && { code: sent.code }),
    ...typed,
  }
  const lastVersion = versionAmong(song, lastTime?.code)
  const untouched = asked
    ? fieldsOf(asked)
    : {
        keyChange: rememberedKey(lastTime),
        note: '',
        singerName: displayName,
        partnerName: '',
        code: lastVersion,
      }
  const values = { ...untouched, ...draft }
  const { keyChange, singerName } = values
  const code = versionAmong(song, values.code)

  function showMyRequests(): void {
    onClose()
    navigation.navigate('MyRequests', undefined, { pop: true })
  }

  function submit(unlessAsked: boolean): void {
    const shownSong = { artist: song.artist, title: song.title }
    const request = { id, sessionId: venue.session!.id, songId: song.id }
    submitting.mutate(
      { ...request, ...values, code, shownSong, unlessAsked },
      { onSuccess: answered => answered && showMyRequests() },
    )
  }

  const isGone = place === null
  const mayAsk = !isGone && !asked && !isSending
  const canSend = isOpen && !isGone && singerName.trim() !== ''
  const canAskAgain = canSend && asked && asked.id !== id && asked.status !== 'pending'
  const metLimit = submitting.error?.code === 'request_limit'
  const isAtLimit = waiting.length >= MAX_WAITING_REQUESTS
  const allowance = describeAllowance(waiting.filter(own => own.id !== (asked?.id ?? id)).length)
  const sendLabel = isAnotherSong ? `Request ${song.title} instead` : 'Send request'

  return (
    <Sheet
      title={song.title}
      subtitle={song.artist}
      leading={<Artwork seed={song.title} />}
      unsaved={!isGone && changesOf(untouched, draft) !== null}
      onClose={onClose}
    >
      <Row gap="sm" wrap>
        <Pill label={allowance} tone={isAtLimit && !asked && !isSending ? 'danger' : 'neutral'} />
        {isNewSong(song.addedAt, now) && <NewTag />}
      </Row>
      <DraftFields
        values={values}
        names={namesOnPhone(displayName, mine)}
        partnerHint="It stays your turn. Afterwards you can give them a link, so that they get the call too."
        keyRemark={asked ? null : keyRemark(lastTime, keyChange)}
        onChange={change => setDraft(earlier => ({ ...earlier, ...change }))}
      />
      <VersionPicker
        song={song}
        code={code}
        remembered={asked ? undefined : lastVersion}
        onChange={picked => setDraft(earlier => ({ ...earlier, code: picked }))}
      />
      {isGone && (
        <Notice tone="danger" message="The host has taken this song out of the songbook." />
      )}
      {isAnotherSong && (
        <Notice
          tone="accent"
          title="The host has changed this song"
          message={`You picked ${tapped.title} by ${tapped.artist}. It is now ${song.title} by ${song.artist}.`}
        />
      )}
      {turnedDown && !isGone && <Notice tone="danger" message={turnedDown} />}
      {repeat && mayAsk && !turnedDown && (
        <Notice message={`${REPEAT_WARNINGS[repeat]} You can still ask for it.`} />
      )}
      {venue.session && mayAsk && <FitNotice session={venue.session} />}
      {!isOpen && status.detail !== null && <Notice message={status.detail} />}
      <SendProblem
        error={submitting.error}
        isOver={
          isGone || (metLimit && !isAtLimit) || (!metLimit && (Boolean(asked) || isAnotherSong))
        }
        isPending={submitting.isPending}
      />
      {isAtLimit && !isGone && (metLimit || mayAsk) && <MakeRoom waiting={waiting} />}
      {asked ? (
        <AlreadyAsked
          request={asked}
          draft={draft}
          onDone={showMyRequests}
          onAskAgain={canAskAgain ? () => submit(false) : undefined}
        />
      ) : (
        <Button
          label={isOpen ? sendLabel : status.label}
          writes
          disabled={!canSend}
          busy={submitting.isPending}
          onPress={() => submit(true)}
        />
      )}
    </Sheet>
  )
}

function SendProblem(props: {
  error: Error | null
  /** The error's cause has gone, or the sheet now says it better. */
  isOver: boolean
  isPending: boolean
}): ReactElement | null {
  useShowEndOn(props.error)
  if (useOnline()) return props.isOver ? null : <ErrorNotice error={props.error} />
  const message =
    props.isPending && props.error
      ? props.error.message
      : 'What you typed is kept here. Send it when you are back online.'
  return <Notice tone="danger" title="Offline" message={message} />
}

interface AskedProps {
  request: SongRequest
  /** What the patron has set in the sheet. */
  draft: Draft
  onDone(): void
  /** Left out where a second request would be refused. */
  onAskAgain?(): void
}

/** Takes the place of Send, so that a second request for a song is never made by mistake. */
export function AlreadyAsked({ request, draft, onDone, onAskAgain }: AskedProps): ReactElement {
  const changing = useChangeMyRequest(request.id)
  const changes = isWaiting(request.status) && changesOf(fieldsOf(request), draft)
  return (
    <>
      <Notice
        tone="accent"
        title="You have already asked for this"
        message={describeAsked(request)}
      />
      <Column gap="sm">
        {changes ? (
          <Submit
            label="Change my request"
            write={changing}
            onPress={() => changing.mutate(changes, { onSuccess: onDone })}
          />
        ) : (
          <Button label="See my request" onPress={onDone} />
        )}
        {onAskAgain && (
          <Button label="Ask for it a second time" look="quiet" writes onPress={onAskAgain} />
        )}
      </Column>
    </>
  )
}

/** At the limit, a waiting request can be cancelled without leaving the draft. */
export function MakeRoom({ waiting }: { waiting: SongRequest[] }): ReactElement {
  return (
    <Column gap="sm" role="group" aria-label="Make room for this one">
      <Text kind="section" color="dim">
        Make room for this one
      </Text>
      {waiting.map(request => (
        <WaitingRow key={request.id} request={request} />
      ))}
    </Column>
  )
}

function WaitingRow({ request }: { request: SongRequest }): ReactElement {
  const [askToCancel, cancelling] = useCancel(request)
  const { title } = request.songSnapshot
  return (
    <>
      <Row>
        <Column gap="hair" grow>
          <Text kind="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text kind="detail" color="dim">
            {request.position === null
              ? STATUS_LABELS[request.status]
              : `Position ${request.position}`}
          </Text>
        </Column>
        <Button
          label="Cancel"
          aria-label={`Cancel ${title}`}
          look="danger"
          compact
          writes
          busy={cancelling.isPending}
          onPress={askToCancel}
        />
      </Row>
      <ErrorNotice error={cancelling.error} />
    </>
  )
}
