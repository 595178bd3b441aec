/** Joins whole sentences, leaving out those that do not apply. */
export const sentences = (...some: (string | false | null | undefined)[]): string =>
  some.filter(Boolean).join(' ')
