// Builds each call of the OpenAPI document from a night of full-night.ts.
import { randomUUID } from 'node:crypto'
import { LONDON, PASSWORD } from './scene'

/** What `{id}` is, by the part of the path before it. */
const pathIds = night => ({
  venues: night.venue.id,
  invitations: night.venue.id,
  sessions: night.session.id,
  requests: night.upNext.id,
  songs: night.songs[1].id,
  favourites: night.songs[1].id,
  wishes: 'a-guess',
  imports: night.importId,
  deletions: night.importId,
  tidyings: night.importId,
  uploads: night.importId,
  blocks: night.prankster.user.id,
  stage: 'a-guess',
  codes: 'a-guess',
  checks: 'a-guess',
  links: 'a-guess',
})

/** A valid value for each input, by its name. */
const inputs = night => ({
  ...LONDON,
  id: randomUUID(),
  sessionId: night.session.id,
  songId: night.songs[5].id,
  ids: [night.songs[1].id],
  requestIds: [night.accepted.id, night.upNext.id],
  requests: [{ id: night.accepted.id }],
  status: 'cancelled',
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  currentPassword: PASSWORD,
  newPassword: `${PASSWORD} staple`,
  name: 'Renamed',
  singerName: 'Sam',
  artist: 'Traditional',
  title: 'Retitled',
  timezone: 'Europe/London',
  requestOpenOffsetMin: 0,
  hours: [],
  makers: ['SC'],
  notNew: true,
  radiusKm: 25,
  q: 'a',
  since: '1',
  date: '2027-01-15',
  start: '19:00',
  end: '23:00',
  lastCall: true,
  endsAt: new Date(Date.parse(night.upNext.updatedAt) + 600_000).toISOString(),
  calledAt: night.upNext.updatedAt,
  answer: 'coming',
  text: 'Hello',
  pushId: 'device-2',
  platform: 'ios',
  printedUrl: 'https://karaoke.example',
  live: 'works',
  notifications: 'works',
  location: 'works',
  productId: 'solo',
  helperId: 'a-guess',
  patronId: night.patron.user.id,
  places: 2,
})

const queryNames = ({ parameters = [] }) =>
  parameters.filter(parameter => parameter.in === 'query').map(parameter => parameter.name)

const bodyNames = ({ requestBody }) =>
  Object.keys(requestBody?.content['application/json'].schema.properties ?? {})

/** Every input of a call. Those in the path keep their braces. */
export const inputNames = ({ name, operation }) => [
  ...(name.match(/\{\w+\}/g) ?? []),
  ...queryNames(operation),
  ...bodyNames(operation),
]

const asUrlText = value => encodeURIComponent(String(value).toWellFormed())

/** A well-formed call about this night, but for what `changes` gives by an input's name. */
export function buildCall({ name, operation }, night, changes = {}) {
  const [method, template] = name.split(' ')
  const values = { ...inputs(night), ...changes }
  const given = names => names.filter(key => key in values).map(key => [key, values[key]])
  const path = template.replace(/(\w+)\/(\{(\w+)\})/g, (_, kind, braced, key) => {
    const usual = key === 'id' ? pathIds(night)[kind] : values[key]
    return `${kind}/${asUrlText(values[braced] ?? usual)}`
  })
  return {
    method,
    path: `${path}?${new URLSearchParams(given(queryNames(operation)))}`,
    body: operation.requestBody && JSON.stringify(Object.fromEntries(given(bodyNames(operation)))),
  }
}

export async function send(server, { method, path, body }, person) {
  const headers = {
    'content-type': 'application/json',
    ...(person && { authorization: `Bearer ${person.token}` }),
  }
  const reply = await fetch(server.url + path, { method, headers, body })
  return { status: reply.status, text: await reply.text() }
}

export async function listCalls(server) {
  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json()
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path}`,
      operation,
    })),
  )
}
