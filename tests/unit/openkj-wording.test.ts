import { expect, test } from 'vitest'
import { describeContact, describeTaken } from '@app/openkj/wording'

const song = { artist: 'Traditional', title: 'Scarborough Fair' }
const request = { songSnapshot: song, keyChange: 2, status: 'accepted', cancelledBy: null }

test.each([
  [{}, {}, 'In OpenKJ'],
  [{ status: 'upnext' }, { keyChange: 1 }, 'OpenKJ has key +1'],
  [{}, { keyChange: 0 }, 'OpenKJ has the original key'],
  [{}, { title: 'Greensleeves' }, 'OpenKJ has the old song'],
  [{ status: 'cancelled', cancelledBy: 'patron' }, {}, 'Remove it in OpenKJ too'],
  [{ status: 'cancelled', cancelledBy: 'close' }, {}, undefined],
  [{ status: 'sung' }, {}, undefined],
])('a request that is now %j and was taken as %j says %s', (now, then, label) => {
  const mark = describeTaken({ ...request, ...now }, { ...song, keyChange: 2, ...then })
  expect(mark?.label).toBe(label)
})

test('OpenKJ counts as connected for three minutes after its last call', () => {
  const lastCalledAt = '2027-01-08T20:30:00.000Z'
  const after = seconds =>
    describeContact({ lastCalledAt }, Date.parse(lastCalledAt) + seconds * 1000)
  expect(after(-1).detail).toBe('OpenKJ last checked for requests less than a minute ago.')
  expect(after(120)).toMatchObject({
    label: 'Connected',
    detail: 'OpenKJ last checked for requests 2 minutes ago.',
  })
  expect(after(180).label).toBe('Not connected')
})
