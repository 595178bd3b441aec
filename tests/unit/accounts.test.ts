import { describe, expect, test } from 'vitest'
import { readLink, readServerUrl } from '@domain/links'
import { signUpSchema } from '@domain/schemas/account'
import { GRACE_PERIOD, planOffers, subscriptionState } from '@domain/subscription'
import { describeOffer, planStanding, suggestedPlan } from '@app/plans/wording'
import { signOutWarning, switchServerWarning } from '@app/account/wording'
import { errorsByField } from '@app/ui/kit/forms'
import { isSafeIssuer } from '../../src/server/common/settings'

test.each([
  ['karaoke.example', 'https://karaoke.example'],
  [' HTTPS://Karaoke.Example:443/app/v/7 ', 'https://karaoke.example'],
  ['http://karaoke.example:80', 'http://karaoke.example'],
  ['http://192.0.2.7:8080/', 'http://192.0.2.7:8080'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['https://karaoke.example@other.example', null],
  ['https://karaoke.example\\.other.example', null],
  ['ftp://karaoke.example', null],
  ['Bar.example/Karaoke/', 'https://bar.example/Karaoke'],
  ['https://bar.example/a/b/app/v/7?x=/app/', 'https://bar.example/a/b'],
  ['https://bar.example/apples/app', 'https://bar.example/apples'],
  ['two words', null],
  ['', null],
])('the server of %j is %j', (address, serverUrl) => {
  expect(readServerUrl(address)).toBe(serverUrl)
})

test.each([
  [
    'https://karaoke.example/app/v/7#top',
    { serverUrl: 'https://karaoke.example', path: 'app/v/7' },
  ],
  ['karaokerequest://app/federated?code=a', { serverUrl: null, path: 'app/federated?code=a' }],
  [
    'karaokerequest://app/v/7?server=http%3A%2F%2Fbar.example%3A8080',
    {
      serverUrl: 'http://bar.example:8080',
      path: 'app/v/7?server=http%3A%2F%2Fbar.example%3A8080',
    },
  ],
  [
    'https://bar.example/karaoke/app/v/7',
    { serverUrl: 'https://bar.example/karaoke', path: 'app/v/7' },
  ],
  ['karaokerequest://app/v/7?server=not%20one', null],
  ['karaokerequest://app/v/7?server=%E0', null],
  ['https://karaoke.example@other.example/app/v/7', null],
  ['https://karaoke.example/application', null],
  ['mailto:someone@example.com', null],
])('the link %j reads as %j', (link, expected) => {
  expect(readLink(link)).toEqual(expected)
})

test('a provider needs HTTPS anywhere but on loopback', () => {
  const issuers = [
    'https://id.example',
    'http://127.0.0.1:9',
    'http://id.example',
    'http://localhost.example',
  ]
  expect(issuers.map(issuer => isSafeIssuer(new URL(issuer)))).toEqual([true, true, false, false])
})

test('a form shows one plain message for each field', () => {
  expect(
    errorsByField(signUpSchema, {
      email: 'sam',
      password: 'short',
      role: 'host',
      displayName: ' ',
    }),
  ).toEqual({
    email: 'Email should look like name@example.com.',
    password: 'Password needs at least 8 characters.',
    displayName: 'Name is needed.',
  })
})

test('only a guest is warned of a loss, on signing out and on switching server', () => {
  const [guest, member] = [{ signInMethod: 'guest' }, { signInMethod: 'federated' }]
  expect(signOutWarning(member)).toBeUndefined()
  expect(switchServerWarning(guest, 'https://a.example', 'http://b.example')).toMatch(
    /not encrypted.*signs you out.*cannot sign back in/,
  )
  expect(switchServerWarning(null, 'https://a.example', 'https://b.example')).not.toMatch(
    /encrypted|sign/,
  )
})

describe('a subscription', () => {
  test('changes state at the very millisecond', () => {
    const times = [-1, 0, GRACE_PERIOD - 1, GRACE_PERIOD]
    expect(times.map(now => subscriptionState(0, now))).toEqual([
      'active',
      'grace',
      'grace',
      'expired',
    ])
  })

  test('says when its grace ends', () => {
    const expiresAt = new Date(2027, 1, 7, 12).toISOString()
    expect(planStanding({ state: 'active', expiresAt })).toMatchObject({
      expiry: 'Expires on 7 February 2027 at 12:00',
      warning: null,
    })
    expect(planStanding({ state: 'grace', expiresAt }).warning).toContain(
      'until 14 February 2027 at 12:00',
    )
  })

  test('suggests its own plan, or after a trial the smallest that fits', () => {
    const suggested = (productId, activeVenues) => {
      const held = { productId, maxVenues: 1, expiresAt: 0 }
      return suggestedPlan({ ...held, offers: planOffers(held, activeVenues, 0) }).name
    }
    expect(suggested('company', 1)).toBe('Company')
    expect(suggested('trial', 1)).toBe('Solo')
    expect(suggested('trial', 2)).toBe('Circuit')
  })

  test('says when subscribing would take venues away', () => {
    const offer = { maxVenues: 25, expiresAt: null }
    expect(describeOffer(offer, { maxVenues: 40 })).toContain('fewer than the 40')
    expect(describeOffer(offer, { maxVenues: 25 })).not.toContain('fewer')
  })
})
