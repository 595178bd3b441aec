// Every screen and the main sheets, as each kind of user reaches them on the sample night.
import { addSampleNight, SAMPLE_HOST, SAMPLE_PATRON } from '../../stand-in/sample-night'
import { see } from './browser'
import { frontLayer, settled } from './layout'
import { clientFor, openNight } from './scene'
import { startServer } from './server'

/** `[route, path, what shows once it has loaded, ...the buttons that open a sheet]` */
export const TOUR = {
  visitor: [
    ['Welcome', 'welcome', 'Create account'],
    ['SignIn', 'sign-in', 'Password'],
    ['SignUp', 'sign-up', 'Password'],
    ['ResetPassword', 'reset', 'Reset code'],
    ['Federated', 'federated', 'You are not signed in'],
    ['SongbookBrowser', 'v/:venueId', 'Blue Mic'],
    ['HelperInvitation', 'helper/a-code', 'Run the night'],
    ['Stage', 'stage/:stageKey', 'Jules'],
    ['Partner', 'together/:secret', 'wants to sing with you'],
  ],
  patron: [
    ['Map', 'map', 'Blue Mic'],
    ['HostPhone', 'phone/:venueId/a-code', 'That code no longer works'],
    ['VenueDetail', 'venue/:venueId', 'Karaoke hours'],
    ['SongbookBrowser', 'v/:venueId', 'by artist'],
    ['SongbookBrowser', 'v/:venueId', 'by artist', /Request$/],
    ['MyRequests', 'requests', 'Danny Boy'],
    ['MyRequests', 'requests', 'Danny Boy', 'Change'],
    ['MyRequests', 'requests', 'Danny Boy', 'Change', 'Change song'],
    ['MyRequests', 'requests', 'Danny Boy', 'Invite Sam to get the call'],
    ['MyRequests', 'requests', 'Danny Boy', 'I have a code from the host'],
    ['MyRequests', 'requests', 'Danny Boy', /^Heads-up/],
    ['ShownQueue', 'queue/:venueId', 'songs waiting'],
    ['Waiting', 'waiting', 'Danny Boy'],
    ['Settings', 'settings', 'Theme'],
    ['Settings', 'settings', 'Theme', 'Send a test alert'],
    ['Settings', 'settings', 'Theme', /^Display name/],
    ['Settings', 'settings', 'Theme', /^Change password/],
    ['Settings', 'settings', 'Theme', /^Delete account/],
    ['Diagnostics', 'settings/log', 'Share log'],
  ],
  'host at work': [
    ['Dashboard', 'host', 'Go to the queue'],
    ['Dashboard', 'host', 'Go to the queue', 'Menu'],
    ['Queue', 'host/queue/:venueId', 'Noor'],
    ['Queue', 'host/queue/:venueId', 'Noor', 'Reject'],
    ['Queue', 'host/queue/:venueId', 'Noor', /^More for Priya/],
    ['Queue', 'host/queue/:venueId', 'Noor', /^More for Priya/, /^Change .*key or name/],
    ['Queue', 'host/queue/:venueId', 'Noor', /^More for Priya/, 'Move to a phone'],
    ['Queue', 'host/queue/:venueId', 'Noor', 'Walk-up'],
    ['Queue', 'host/queue/:venueId', 'Noor', 'Finished'],
    ['Queue', 'host/queue/:venueId', 'Noor', 'Find a singer'],
    ['Dashboard', 'host', 'Go to the queue', 'Take a break'],
    ['Dashboard', 'host', 'Go to the queue', 'Close requests'],
    ['Singers', 'host/singers/:venueId', 'Marco'],
    ['Singers', 'host/singers/:venueId', 'Marco', 'Message everyone'],
  ],
  'host setting up': [
    ['Venues', 'host/venues', 'Blue Mic'],
    ['Venues', 'host/venues', 'Blue Mic', /^Nights/],
    ['VenueForm', 'host/venue/:venueId', 'Weekly hours'],
    ['VenueForm', 'host/venue/:venueId', 'Weekly hours', /^Copy to other days/],
    ['VenueForm', 'host/venue/:venueId', 'Weekly hours', /^Every week/],
    ['VenueForm', 'host/venue/:venueId', 'Weekly hours', 'Change time zone'],
    ['Calendar', 'host/calendar', 'Next week'],
    ['Calendar', 'host/calendar', 'Next week', 'Add a night'],
    ['Poster', 'host/poster/:venueId', 'Blue Mic'],
    ['ConnectPhones', 'host/phones', 'Scan this with a phone'],
    ['PhoneCheck', 'check/old', 'out of date'],
    ['ShortCode', 'code/22222222', 'No venue has that code'],
    ['Songbook', 'host/songbook', 'by artist'],
    ['Songbook', 'host/songbook', 'by artist', 'Add a song'],
    ['Songbook', 'host/songbook', 'by artist', 'Your picks'],
    ['Songbook', 'host/songbook', 'by artist', 'Select, export or undo'],
    ['Tidy', 'host/tidy', 'No likely twins'],
    ['HiddenSongs', 'host/hidden/:venueId', 'Nothing is hidden'],
    ['Import', 'host/import', 'Choose a file'],
    ['Subscription', 'host/subscription', 'Restore'],
    ['Subscription', 'host/subscription', 'Restore', 'Manage'],
    ['Openkj', 'host/openkj', 'Stop retyping requests'],
  ],
  'host after the night': [
    ['PastNights', 'host/past/:venueId', 'still waiting at the close'],
    ['PastNight', 'host/past/:venueId/:sessionId', 'Missed out'],
    ['Helpers', 'host/helpers/:venueId', 'Can run nights here'],
    ['HelperInvitation', 'helper', 'Invitation code'],
    ['Helping', 'helping', 'Go to the queue'],
    ['Openkj', 'host/openkj', 'Server URL'],
    ['UploadReview', 'host/upload', 'were not in OpenKJ'],
  ],
}

const IN_SOHO = { permissions: ['geolocation'], geolocation: { latitude: 51.51, longitude: -0.13 } }

/** Closes the host's night, gives them an OpenKJ key and upload, and has them and another host help each other. */
async function endNight(server, http, venueId) {
  const { session } = await http.get(`/venues/${venueId}`)
  await http.post(`/sessions/${session.id}/close`)
  const { key } = await http.post('/me/openkj-key')
  const songs = [{ artist: '', title: 'Track 01' }]
  await http.post('/openkj', { api_key: key, command: 'addSongs', songs })
  const other = await openNight(server)
  await other.host.http.post('/helpers/accept', await http.post(`/venues/${venueId}/helpers`))
  await http.post(
    '/helpers/accept',
    await other.host.http.post(`/venues/${other.venue.id}/helpers`),
  )
  return session.id
}

export async function startTour(who) {
  const server = await startServer({ time: undefined })
  const venue = await addSampleNight(server)
  const signIn = account => clientFor(server).post('/auth/login', account)
  const host = await signIn(SAMPLE_HOST)
  const { stageKey } = await clientFor(server, host.token).post(`/venues/${venue.id}/stage-link`)
  const patron = await signIn(SAMPLE_PATRON)
  const singer = clientFor(server, patron.token)
  const mine = (await singer.get('/requests', { mine: 1 })).items
  const { id } = mine.find(({ status }) => status === 'pending' || status === 'accepted')
  await singer.patch(`/requests/${id}`, { partnerName: 'Sam' })
  const { secret } = await singer.post(`/requests/${id}/partner-link`)
  await clientFor(server, host.token).patch(`/venues/${venue.id}`, { showQueue: true })
  const sessionId =
    who === 'host after the night' &&
    (await endNight(server, clientFor(server, host.token), venue.id))
  const as = who === 'visitor' ? null : who === 'patron' ? patron : host
  const urlOf = path =>
    `${server.url}/app/${path.replace(':venueId', venue.id).replace(':stageKey', stageKey).replace(':sessionId', sessionId).replace(':secret', secret)}`

  /** Returns the screen or sheet, at rest. */
  async function visit(page, [, path, landmark, ...buttons]) {
    await page.goto(urlOf(path))
    await see(page, landmark)
    for (const name of buttons) {
      await page.getByRole('button', { name, exact: true }).first().press('Enter')
      await page.getByRole('dialog').getByRole('button').first().click({ trial: true })
    }
    const layer = await frontLayer(page)
    await settled(layer)
    return layer
  }
  return { server, options: { as, ...IN_SOHO }, urlOf, visit }
}
