import type { List } from '@domain/api'

export const itemsOf = async <Item>(list: Promise<List<Item>>): Promise<Item[]> =>
  (await list).items
