/** The memory that one body or one reply takes. */
export interface Holding {
  account: string
  bytes: number
  /** Ends its connection. Null while ending it would free nothing. */
  cutOff: (() => void) | null
}

/** Memory that accounts share. When it runs out, the account that holds most gives way. */
export class ByteBudget {
  private readonly holdings = new Set<Holding>()
  private readonly heldBy = new Map<string, number>()
  private heldInAll = 0

  constructor(private readonly limits: { perAccount: number; perServer: number }) {}

  isWithinShare(account: string, bytes: number): boolean {
    return this.totalOf(account) + bytes <= this.limits.perAccount
  }

  /** Whether the account may hold this much more, once larger holders have been cut off. */
  makeRoom(account: string, bytes: number): boolean {
    if (!this.isWithinShare(account, bytes)) return false
    while (this.heldInAll + bytes > this.limits.perServer) {
      const largest = this.largestAbove(this.totalOf(account) + bytes)
      if (!largest) return false
      this.release(largest)
      largest.cutOff?.()
    }
    return true
  }

  hold(holding: Holding, bytes: number): void {
    this.holdings.add(holding)
    holding.bytes += bytes
    this.heldBy.set(holding.account, this.totalOf(holding.account) + bytes)
    this.heldInAll += bytes
  }

  release(holding: Holding): void {
    this.hold(holding, -holding.bytes)
    this.holdings.delete(holding)
    if (this.totalOf(holding.account) === 0) this.heldBy.delete(holding.account)
  }

  private totalOf(account: string): number {
    return this.heldBy.get(account) ?? 0
  }

  /** The oldest holding of the account that holds most, if that is more than `total`. */
  private largestAbove(total: number): Holding | undefined {
    let largest: Holding | undefined
    for (const holding of this.holdings) {
      const toBeat = largest ? this.totalOf(largest.account) : total
      if (holding.cutOff && this.totalOf(holding.account) > toBeat) largest = holding
    }
    return largest
  }
}
