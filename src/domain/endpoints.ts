// The HTTP API as types. The server's routes and the app's client are both checked against it.
import type * as account from './account'
import type { ServerAddress } from './address'
import type { Done, List } from './api'
import type { LaterInput, SkipInput, Skipped, StepBackInput } from './away'
import type { CalendarNight } from './calendar'
import type * as call from './call'
import type { HandOverCode } from './hand-over'
import type { Helper, HelperInvitation } from './helper'
import type { Highlights, Wish, WishInput } from './highlights'
import type { HiddenList, HiddenListChange } from './hiding'
import type { BulkRejection, NewcomerPause } from './moderation'
import type * as openkj from './openkj'
import type { PartnerInvitation } from './partner'
import type { NightRecord, PastNight, Regular } from './past-night'
import type { PhoneCheck, PhoneReport } from './phone-check'
import type { PosterRecord } from './poster'
import type { Move, RestoreOffer } from './queue'
import type * as request from './request'
import type { BulkAcceptance, ShownTurn } from './rotation'
import type { BookEdits, PackedBook } from './search/pack'
import type { Favourite, Song, SongFields, SongPage, SongQuery } from './song'
import type * as imports from './song-import'
import type { UploadReview, Uploads, UploadSettings } from './song-upload'
import type { CurrentTurns, Stage, StageLink } from './stage'
import type { SubscriptionStatus } from './subscription'
import type { PastTidying, Tidying, TidyingCounts } from './tidying'
import type { Instant } from './time'
import type { FoundTown, Timezone, Town } from './town'
import type * as venue from './venue'
import type { Wait } from './wait'

type SignedIn = account.DeviceSignIn
type SongRequest = request.SongRequest
type SessionId = { sessionId: string }
type Mine = { mine?: boolean | 1 }

/** A book is read in the same ways by its host and through a venue. */
export type BookPath = '/songbook/songs' | '/venues/:id/songs'
type BookReads = Record<
  `GET ${BookPath}`,
  { query: SongQuery; defaults: keyof SongQuery; reply: SongPage }
> &
  Record<`GET ${BookPath}/packed`, { reply: PackedBook }> &
  Record<`GET ${BookPath}/highlights`, { reply: Highlights }> &
  Record<`GET ${BookPath}/edits`, { query: { since: string }; reply: { edits: BookEdits | null } }>

/** `defaults` names the fields that a client may leave out, and the server then fills in. */
// prettier-ignore
export interface Endpoints extends BookReads {
  'GET /health': {}

  'GET /auth/options': { reply: account.SignInOptions }
  'POST /auth/signup': { body: account.SignUpInput; reply: SignedIn }
  'POST /auth/guest': { body: { displayName: string }; reply: SignedIn }
  'POST /auth/resume': { reply: { guest: SignedIn | null } }
  'POST /auth/device': { reply: SignedIn }
  'POST /auth/login': { body: account.Credentials; reply: SignedIn }
  'POST /auth/reset': { body: account.PasswordReset; reply: SignedIn }
  'POST /auth/logout': {}
  'POST /auth/federated/start': { body: { returnTo: account.ReturnTarget }; reply: account.FederatedStart }
  'GET /auth/federated/callback': { query: { state: string }; reply: never }
  'POST /auth/federated': { body: account.FederatedInput; reply: SignedIn }
  'GET /me': { reply: account.User }
  'PATCH /me': { body: account.ProfileChange; reply: account.User }
  'DELETE /me': {}
  'POST /me/password': { body: account.PasswordChange; reply: account.User }
  'POST /me/credentials': { body: account.Credentials; reply: account.User }
  'POST /devices': { body: call.Device }
  'GET /subscription': { reply: SubscriptionStatus }
  'POST /subscription': { body: { productId: string }; reply: SubscriptionStatus }

  'GET /auth/invitations/:id': { reply: account.VenuePreview }
  'GET /venues': { query: Mine & venue.NearbyQuery; defaults: 'radiusKm' | 'next'; reply: List<venue.Venue> }
  'POST /venues': { body: venue.NewVenue; reply: venue.Venue }
  'GET /venues/:id': { reply: venue.Venue }
  'PATCH /venues/:id': { body: Partial<venue.VenueInput>; reply: venue.Venue }
  'DELETE /venues/:id': {}
  'PUT /venues/:id/skips/:date': { query: { start?: string }; reply: venue.Venue }
  'DELETE /venues/:id/skips/:date': { query: { start?: string }; reply: venue.Venue }
  'PUT /venues/:id/dates/:date': { body: venue.DatedNightInput; reply: venue.Venue }
  'DELETE /venues/:id/dates/:date': { reply: venue.Venue }
  'GET /calendar': { query: { days: number }; defaults: 'days'; reply: List<CalendarNight> }
  'GET /calendar/export': { query: { days: number }; defaults: 'days'; reply: string }
  'POST /nights': { body: venue.NightsQuery; reply: List<venue.ComingNight> }
  'GET /places': { query: { q: string }; reply: List<FoundTown> }
  'GET /places/around': { query: venue.Coordinates & { radiusKm: number }; reply: List<Town> }
  'GET /timezones': { reply: List<Timezone> }

  'GET /venues/:id/helpers': { reply: List<Helper> }
  'POST /venues/:id/helpers': { body: { forNight?: boolean }; reply: HelperInvitation }
  'DELETE /venues/:id/helpers/:helperId': {}
  'POST /helpers/accept': { body: { code: string }; reply: venue.Venue }
  'GET /helpers/venues': { reply: List<venue.Venue> }
  'DELETE /helpers/venues/:id': {}

  'GET /address': { reply: ServerAddress }
  'GET /venues/:id/poster': { reply: PosterRecord }
  'PUT /venues/:id/poster': { body: { printedUrl: string }; reply: PosterRecord }
  'GET /venues/:id/short-code': { reply: { shortCode: string | null } }
  'GET /short-codes/:id': { reply: { venueId: string } }
  'POST /phone-checks': { reply: PhoneCheck }
  'GET /phone-checks/:id': { reply: PhoneCheck }
  'PUT /phone-checks/:id': { body: PhoneReport }

  'POST /songbook/songs': { body: SongFields; reply: Song }
  'PATCH /songbook/songs/:id': { body: Partial<SongFields>; reply: Song }
  'DELETE /songbook/songs/:id': { reply: Song }
  'POST /songbook/songs/delete': { body: imports.SongDeletion; reply: { deleted: number } }
  'GET /songbook/deletions': { reply: List<imports.PastDeletion> }
  'POST /songbook/deletions/:id/undo': {}
  'POST /songbook/import': { query: imports.ImportQuery; body: string; reply: imports.ImportSummary }
  'GET /songbook/last-import': { reply: imports.LastImport }
  'POST /songbook/imports/:id/undo': {}
  'GET /songbook/uploads': { reply: Uploads }
  'PATCH /songbook/uploads': { body: UploadSettings }
  'DELETE /songbook/uploads/:id': {}
  'GET /songbook/upload-review': { reply: UploadReview }
  'GET /songbook/makers': { reply: { makers: string[] } }
  'PUT /songbook/makers': { body: { makers: string[] } }
  'GET /songbook/export': { reply: string }
  'PUT /songbook/songs/:id/pick': {}
  'DELETE /songbook/songs/:id/pick': {}
  'POST /venues/:id/wishes': { body: WishInput; defaults: 'artist' }
  'GET /songbook/wishes': { reply: List<Wish> }
  'DELETE /songbook/wishes/:id': {}
  'POST /songbook/tidyings': { body: Tidying; reply: TidyingCounts }
  'GET /songbook/tidyings': { reply: List<PastTidying> }
  'POST /songbook/tidyings/:id/undo': {}
  'GET /venues/:id/hidden': { reply: HiddenList }
  'PATCH /venues/:id/hidden': { body: HiddenListChange; reply: HiddenList }
  'GET /favourites': { reply: List<Favourite> }
  'PUT /favourites/:id': { body: Omit<Favourite, 'songId'> }
  'DELETE /favourites/:id': {}

  'GET /venues/:id/tonight': { reply: venue.Tonight }
  'POST /venues/:id/sessions': { reply: venue.Session }
  'POST /sessions/:id/open': { reply: venue.Session }
  'POST /sessions/:id/close': { reply: venue.Session }
  'POST /sessions/:id/extend': { query: { from?: Instant }; reply: venue.Session }
  'PUT /sessions/:id/break': { body: { endsAt: Instant }; reply: venue.Session }
  'DELETE /sessions/:id/break': { reply: venue.Session }
  'PATCH /sessions/:id': { body: { lastCall: boolean }; reply: venue.Session }

  'POST /requests': { body: request.CheckedRequest; reply: SongRequest }
  'PATCH /requests/:id': { body: request.RequestChange; reply: SongRequest }
  'POST /requests/swap': { body: request.SwapInput; reply: List<SongRequest> }
  'GET /requests': { query: Mine & Partial<SessionId>; reply: List<SongRequest> }
  'GET /requests/history': { reply: List<request.PastSong> }
  'GET /sessions/:id/repeats': { reply: List<request.SongRepeat> }
  'POST /requests/:id/partner-link': { reply: { secret: string } }
  'GET /partner-links/:id': { reply: PartnerInvitation }
  'POST /partner-links/:id/join': { reply: SongRequest }
  'POST /partner-links/:id/decline': {}

  'POST /queue/reorder': { body: SessionId & { requestIds: string[] }; reply: List<SongRequest> }
  'POST /queue/fair-order': { body: SessionId; reply: List<SongRequest> }
  'POST /queue/restore': { body: SessionId; reply: List<SongRequest> }
  'POST /queue/start-afresh': { body: SessionId; reply: List<SongRequest> }
  'GET /sessions/:id/restore-offer': { reply: RestoreOffer }
  'POST /queue/notify-next': { body: request.NotifyNextInput; reply: SongRequest }
  'DELETE /requests/:id/on-stage': { reply: SongRequest }
  'POST /queue/walk-up': { body: request.WalkUpInput; reply: SongRequest }
  'PUT /queue/walk-up': { body: request.WalkUpInput; reply: SongRequest }
  'POST /requests/:id/move': { body: Move; reply: SongRequest }
  'POST /requests/:id/put-back': { body: request.PutBackInput; reply: SongRequest }
  'GET /singers': { query: SessionId; reply: List<request.Singer> }

  'POST /requests/:id/later': { body: LaterInput; reply: SongRequest }
  'POST /requests/:id/step-back': { body: StepBackInput; reply: SongRequest }
  'POST /requests/:id/skip': { body: SkipInput; reply: Skipped }
  'PUT /sessions/:id/away/:patronId': {}
  'DELETE /sessions/:id/away/:patronId': {}
  'POST /sessions/:id/left/:patronId': { reply: { cancelled: number } }

  'POST /queue/accept': { body: BulkAcceptance; reply: { accepted: number } }
  'GET /sessions/:id/queue': { reply: List<ShownTurn> }
  'GET /sessions/:id/wait': { reply: Wait }
  'POST /requests/:id/hand-over': { reply: HandOverCode }
  'POST /hand-overs/accept': { body: { code: string }; reply: List<SongRequest> }

  'GET /blocks': { reply: List<request.BlockedPatron> }
  'PUT /blocks/:id': {}
  'DELETE /blocks/:id': {}
  'GET /sessions/:id/newcomer-pause': { reply: NewcomerPause }
  'PUT /sessions/:id/newcomer-pause': { reply: NewcomerPause }
  'DELETE /sessions/:id/newcomer-pause': { reply: NewcomerPause }
  'POST /queue/reject': { body: BulkRejection; reply: { rejected: number } }

  'POST /requests/:id/delivered': { body: { calledAt: Instant } }
  'POST /requests/:id/answer': { body: { answer: request.CallAnswer } }
  'POST /requests/:id/call-again': {}
  'GET /sessions/:id/reach': { reply: List<call.SingerReach> }
  'GET /sessions/:id/messages': { reply: List<call.SentMessage> }
  'POST /sessions/:id/messages': { body: call.MessageInput; reply: call.MessageReceipt }

  'GET /venues/:id/sessions': { query: { next: number }; defaults: 'next'; reply: List<PastNight> }
  'GET /sessions/:id/record': { reply: NightRecord }
  'GET /sessions/:id/export': { reply: string }
  'GET /sessions/:id/regulars': { reply: List<Regular> }

  'GET /sessions/:id/current-turns': { reply: CurrentTurns }
  'GET /me/openkj-key': { reply: openkj.OpenkjStatus }
  'POST /me/openkj-key': { reply: openkj.NewOpenkjKey }
  'DELETE /me/openkj-key': {}
  'POST /openkj': { body: openkj.OpenkjBody; reply: openkj.OpenkjReply }
  'GET /sessions/:id/in-openkj': { reply: List<openkj.TakenRequest> }
  'DELETE /requests/:id/in-openkj': {}

  'GET /stage/:id': { reply: Stage }
  'GET /venues/:id/stage-link': { reply: StageLink }
  'POST /venues/:id/stage-link': { reply: StageLink }
  'DELETE /venues/:id/stage-link': { reply: StageLink }
}

export type Endpoint = keyof Endpoints

export type PartOf<E extends Endpoint, Part extends string, Otherwise = undefined> =
  Endpoints[E] extends Record<Part, infer Value> ? Value : Otherwise

type ParamNames<Path> = Path extends `${string}/:${infer Name}/${infer Rest}`
  ? Name | ParamNames<`/${Rest}`>
  : Path extends `${string}/:${infer Name}`
    ? Name
    : never

type WithOptional<Fields, Names> = [Names] extends [never]
  ? Fields
  : Omit<Fields, Names & string> & Partial<Fields>

export type ParamsOf<E extends Endpoint> = [ParamNames<E>] extends [never]
  ? undefined
  : Record<ParamNames<E>, string>
export type QueryOf<E extends Endpoint> = WithOptional<
  PartOf<E, 'query'>,
  PartOf<E, 'defaults', never>
>
export type BodyOf<E extends Endpoint> = PartOf<E, 'body'>
export type ReplyOf<E extends Endpoint> = PartOf<E, 'reply', Done>
