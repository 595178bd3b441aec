import { renderUnicodeCompact } from 'uqr'
import {
  isLoopbackOnly,
  networkUrls,
  rangeOf,
  urlOf,
  type Interfaces,
  type Listener,
} from '../common/network-address'

/** The library draws the light squares, so a light terminal needs its colours set. */
const whiteOnBlack = (line: string): string => `\x1b[97;40m${line}\x1b[0m`

function drawCode(text: string, isTerminal: boolean): string {
  const code = renderUnicodeCompact(text, { ecc: 'M', border: 4 })
  return isTerminal ? code.replace(/^.+$/gm, whiteOnBlack) : code
}

interface Start {
  listener: Listener
  interfaces: Interfaces
  publicUrl: string | null
  /** False where the output is a service's log, which takes the first line alone. */
  isWatched: boolean
  isTerminal: boolean
}

/** What a server prints once it listens. */
export function greeting(start: Start): string {
  const { listener, interfaces, publicUrl, isWatched, isTerminal } = start
  const isEverywhere = rangeOf(listener.address) === 'unspecified'
  const ownUrl = urlOf(isEverywhere ? { ...listener, address: '127.0.0.1' } : listener)
  const running = `Karaoke Request is running at ${ownUrl}/app/`
  if (!isWatched) return running

  const [url, ...others] = publicUrl ? [publicUrl] : networkUrls(listener, interfaces)
  if (!url) {
    return isLoopbackOnly(listener)
      ? `${running}\nOnly this computer can reach it. To let phones in, use "npm run lan" or "karaoke-request serve --lan".`
      : `${running}\nThis computer is on no local network. Join the venue's Wi-Fi, and the app shows the address for phones.`
  }
  return [
    running,
    `Phones${publicUrl ? '' : ' on the same Wi-Fi'} open ${url}/app/`,
    drawCode(`${url}/app/`, isTerminal),
    ...others.map(
      other => `If they are on this computer's other network, add --public-url ${other}`,
    ),
  ].join('\n')
}
