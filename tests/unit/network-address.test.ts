import { describe, expect, test } from 'vitest'
import { greeting } from '../../src/server/cli/greeting'
import { networkAddresses, type Interfaces } from '../../src/server/common/network-address'
import { addressFor } from '../../src/server/connect/address'

/** Each is "name=address", and may end in "=mac". */
const machine = (...cards: string[]) =>
  Object.fromEntries(
    ['lo=127.0.0.1', ...cards].map(card => {
      const [name, address, mac = 'a4:83:e7:12:34:56'] = card.split('=')
      return [name, [{ address, mac, family: address.includes(':') ? 'IPv6' : 'IPv4' }]]
    }),
  ) as Interfaces

const LAPTOP = machine('docker0=172.17.0.1', 'tailscale0=100.101.1.2', 'wlp2s0=192.168.1.20')
const EVERYWHERE = { address: '0.0.0.0', port: 8080, isHttps: false }
const LOOPBACK = { ...EVERYWHERE, address: '127.0.0.1' }

test.each([
  ['Linux', ['br-1f2e=172.18.0.1', 'virbr0=192.168.122.1', 'wg0=10.2.0.2', 'enp3s0=10.0.0.7']],
  ['macOS', ['utun4=10.8.0.2', 'en5=169.254.7.7', 'en1=fe80::1', 'en0=10.0.0.7']],
  [
    'Windows',
    [
      'vEthernet (WSL)=172.20.0.1',
      'Ethernet 2=192.168.56.1=0a:00:27:00:00:05',
      'Local Area Connection=10.8.0.6=00:ff:3a:00:00:05',
      'vEthernet (External)=10.0.0.7',
    ],
  ],
])('on %s, tunnels, containers and link-local addresses are passed over', (_system, cards) =>
  expect(networkAddresses(machine(...cards))).toEqual(['10.0.0.7']),
)

test('Wi-Fi comes before a cable, and a private address before a public one', () =>
  expect(
    networkAddresses(machine('eth1=203.0.113.9', 'eth0=192.168.0.2', 'wlan0=10.0.0.7')),
  ).toEqual(['10.0.0.7', '192.168.0.2', '203.0.113.9']))

describe('who is told the network address', () => {
  const asker = (peer: string, host: string, headers = {}, httpVersion = '1.1') => ({
    peer,
    httpVersion,
    headers: { host, ...headers },
  })
  const here = asker('127.0.0.1', 'localhost:8080')

  test.each([
    ['the machine itself', here],
    ['the machine itself, over IPv6', asker('::1', '[::1]:8080')],
    ['the machine itself, by its name', asker('192.168.1.20', 'laptop.local:8080')],
    ['the machine itself, under localhost', asker('127.0.0.1', 'songs.localhost:8080')],
    ['a device that came by a VPN', asker('100.101.1.3', '100.101.1.2:8080')],
  ])('%s is', (_who, who) =>
    expect(addressFor(who, EVERYWHERE, LAPTOP)).toEqual({ url: 'http://192.168.1.20:8080' }),
  )

  test.each([
    ['a stranger', asker('8.8.8.8', 'karaoke.example.com')],
    ['a stranger who names loopback', asker('8.8.8.8', 'localhost')],
    ['a stranger who names a bridge', asker('8.8.8.8', '172.17.0.1')],
    ['one behind a proxy', asker('127.0.0.1', 'localhost', { 'x-forwarded-for': '8.8.8.8' })],
    ['one behind nginx at its defaults', asker('127.0.0.1', '127.0.0.1:8080', {}, '1.0')],
    ['one at a published port', asker('172.18.0.1', 'localhost:8080')],
    ['one at a published port, by name', asker('192.168.1.33', 'nas.local:8080')],
    ['a phone that has it', asker('192.168.1.33', '192.168.1.20:8080')],
  ])('%s is not', (_who, who) =>
    expect(addressFor(who, EVERYWHERE, LAPTOP)).toEqual({ reason: 'use_own' }),
  )

  test('with none to give, the machine itself is told why', () => {
    expect(addressFor(here, LOOPBACK, LAPTOP)).toEqual({ reason: 'loopback_only' })
    expect(addressFor(here, EVERYWHERE, machine('docker0=172.17.0.1'))).toEqual({
      reason: 'no_network',
    })
  })
})

test('the greeting gives the address for phones with its code, or the command that lets them in', () => {
  const start = { interfaces: LAPTOP, publicUrl: null, isWatched: true, isTerminal: false }
  expect(greeting({ ...start, listener: EVERYWHERE })).toMatch(
    /at http:\/\/127\.0\.0\.1:8080\/app\/\n.* http:\/\/192\.168\.1\.20:8080\/app\/\n[█▀▄ \n]+$/,
  )
  expect(greeting({ ...start, listener: LOOPBACK })).toContain('npm run lan')
  expect(greeting({ ...start, listener: EVERYWHERE, isWatched: false })).not.toContain('\n')
})
