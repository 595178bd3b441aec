const EMPTY: ReadonlySet<never> = new Set()

/** A set for each key: a topic's subscribers, or an address's connections. */
export class SetMap<Member> {
  private readonly byKey = new Map<string, Set<Member>>()

  of(key: string): ReadonlySet<Member> {
    return this.byKey.get(key) ?? EMPTY
  }

  add(key: string, member: Member): void {
    this.byKey.set(key, (this.byKey.get(key) ?? new Set<Member>()).add(member))
  }

  remove(key: string, member: Member): void {
    const members = this.byKey.get(key)
    members?.delete(member)
    if (members?.size === 0) this.byKey.delete(key)
  }
}
