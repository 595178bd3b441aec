import { expect, test } from 'vitest'
import { isOnLocalNetwork } from '@domain/address'
import { shortAddress, wifiCode } from '@domain/poster'

test.each([
  [{ name: 'Blue Mic', password: 'sing loud' }, 'WIFI:T:WPA;S:Blue Mic;P:sing loud;;'],
  [{ name: 'Café 🎤', password: '' }, 'WIFI:T:nopass;S:Café 🎤;;'],
  [{ name: 'Back', password: '', isHidden: true }, 'WIFI:T:nopass;S:Back;H:true;;'],
  [
    { name: '"a;b",c:d', password: 'x\\;P:other' },
    String.raw`WIFI:T:WPA;S:\"a\;b\"\,c\:d;P:x\\\;P\:other;;`,
  ],
])('the Wi-Fi code of %o', (wifi, code) =>
  expect(wifiCode({ isHidden: false, ...wifi })).toBe(code),
)

test.each([
  ['http://192.168.1.20:8080', '192.168.1.20:8080/j/k7m2-9qxd'],
  ['https://bar.example/Karaoke', 'bar.example/Karaoke/j/k7m2-9qxd'],
  ['https://bar.example:8443', 'https://bar.example:8443/j/k7m2-9qxd'],
])('the short address at %s', (url, typed) => expect(shortAddress(url, 'k7m29qxd')).toBe(typed))

test.each([
  ['http://192.168.1.20:8080', true],
  ['http://172.20.10.2', true],
  ['http://laptop.local:8080', true],
  ['http://172.32.0.1', false],
  ['https://10.0.0.1.example.com', false],
])('whether %s needs the venue’s Wi-Fi', (url, isLocal) =>
  expect(isOnLocalNetwork(url)).toBe(isLocal),
)
