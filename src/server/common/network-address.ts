// Which of this machine's addresses a phone on the same Wi-Fi can reach.
import { isIPv6, type AddressInfo } from 'node:net'
import type { NetworkInterfaceInfo } from 'node:os'
import ipaddr from 'ipaddr.js'

export type Interfaces = NodeJS.Dict<NetworkInterfaceInfo[]>

/** Tunnels, containers and virtual machines, as Linux, macOS and Windows name them. */
const VIRTUAL_NAME =
  /^(docker|br-|veth(?!ernet)|virbr|lx[cd]br|incus|podman|cni|flannel|vboxnet|vmnet|vmenet|vnic|u?tun|tap|wg|ppp|ipsec|zt|feth|awdl|llw)|vpn|tailscale|zerotier|wireguard|nordlynx|hamachi|virtualbox|vmware|wsl|default switch/i
/** Windows calls these "Ethernet 2": a tunnel, OpenVPN, AnyConnect, VirtualBox and VMware's host side. */
const VIRTUAL_MAC = /^(00:00:00:00:00:00|00:ff:|00:05:9a|0a:00:27|00:50:56:c0)/i
const WIRELESS_NAME = /^(wl|wi-?fi|en0$)/i
const WIRED_NAME = /^(en|eth)/i

/** `private`, `loopback`, `linkLocal` and so on; `unicast` is the public internet. */
export const rangeOf = (address: string): string | null =>
  ipaddr.isValid(address) ? ipaddr.process(address).range() : null

const reachesPhones = (name: string, { family, address, mac }: NetworkInterfaceInfo): boolean =>
  family === 'IPv4' &&
  !['loopback', 'linkLocal'].includes(rangeOf(address)!) &&
  !VIRTUAL_NAME.test(name) &&
  !VIRTUAL_MAC.test(mac)

/** Phones are on Wi-Fi, so that comes before a cable, which may lead to a mixing desk. */
const rankOf = (name: string, address: string): number =>
  (rangeOf(address) === 'private' ? 0 : 3) +
  (WIRELESS_NAME.test(name) ? 0 : WIRED_NAME.test(name) ? 1 : 2)

/** The likeliest first. */
export const networkAddresses = (interfaces: Interfaces): string[] =>
  Object.entries(interfaces)
    .flatMap(([name, infos = []]) =>
      infos
        .filter(info => reachesPhones(name, info))
        .map(({ address }) => ({ address, rank: rankOf(name, address) })),
    )
    .sort((one, other) => one.rank - other.rank)
    .map(({ address }) => address)

export interface Listener extends Pick<AddressInfo, 'address' | 'port'> {
  isHttps: boolean
}

export const urlOf = ({ address, port, isHttps }: Listener): string =>
  `${isHttps ? 'https' : 'http'}://${isIPv6(address) ? `[${address}]` : address}:${port}`

export const isLoopbackOnly = ({ address }: Listener): boolean => rangeOf(address) === 'loopback'

/** Where other devices can reach a listening server, the likeliest first. */
export function networkUrls(listener: Listener, interfaces: Interfaces): string[] {
  if (isLoopbackOnly(listener)) return []
  const isEverywhere = rangeOf(listener.address) === 'unspecified'
  return (isEverywhere ? networkAddresses(interfaces) : [listener.address]).map(
    address => new URL(urlOf({ ...listener, address })).origin,
  )
}
