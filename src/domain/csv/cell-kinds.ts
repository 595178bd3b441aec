// What a column's values look like, where a file does not say what they are.

export const mostly = (values: string[], passes: (value: string) => boolean): boolean =>
  values.filter(passes).length * 2 > values.length

export const isNumber = (value: string): boolean => /^\d+$/.test(value)

export const looksLikeCode = (value: string): boolean =>
  /^[A-Za-z]{0,6}[\s-]?\d[\d-]{2,}$/.test(value)

export const areNames = (values: string[]): boolean =>
  !mostly(values, value => isNumber(value) || looksLikeCode(value))

/** 0, 1, 2 or 1, 2, 3, with perhaps a few missing. */
export const countsRows = (values: string[]): boolean =>
  values.length > 2 &&
  /^[01]$/.test(values[0]) &&
  values.filter((value, at) => Number(value) === Number(values[at - 1]) + 1).length * 2 >
    values.length
