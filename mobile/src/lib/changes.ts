import { replaceEqualDeep } from '@tanstack/react-query'

/** Compares plain objects and arrays by what they hold. */
export const isSame = (one: unknown, other: unknown): boolean =>
  replaceEqualDeep(one, other) === one

/** The fields of `after` that differ from `before`. A save of these leaves other devices' edits. */
export const changesFrom = <Fields extends object>(
  before: Partial<Fields>,
  after: Fields,
): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(([name, value]) => !isSame(before[name as keyof Fields], value)),
  ) as Partial<Fields>

/** Whether a save of `changes` has taken effect. */
export const includesChanges = (saved: object, changes: object): boolean =>
  Object.keys(changesFrom(saved, changes)).length === 0
