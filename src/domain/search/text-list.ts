/** Many texts as one. It takes a third of an array's memory, and is stored or posted in one copy. */
export interface TextList {
  text: string
  /** Where each ends in `text`. */
  ends: Int32Array
}

export function textListOf(texts: readonly string[]): TextList {
  const ends = new Int32Array(texts.length)
  for (let index = 0, end = 0; index < texts.length; index++) {
    ends[index] = end += texts[index].length
  }
  return { text: texts.join(''), ends }
}

const TEXTS_A_PIECE = 1000

/** Joins texts as they come, so that the garbage collector never has to move them one by one. */
export class TextListBuilder {
  private readonly pieces: string[] = []
  private waiting: string[] = []
  private readonly ends: number[] = []
  private end = 0

  add(text: string): void {
    this.ends.push((this.end += text.length))
    if (text === '' || this.waiting.push(text) < TEXTS_A_PIECE) return
    this.pieces.push(this.waiting.join(''))
    this.waiting = []
  }

  finish(): TextList {
    return { text: [...this.pieces, ...this.waiting].join(''), ends: new Int32Array(this.ends) }
  }
}

/** Empty past the last. */
export const textAt = ({ text, ends }: TextList, index: number): string =>
  index < ends.length ? text.slice(index > 0 ? ends[index - 1] : 0, ends[index]) : ''

/** 0 if the text at `index` starts with `prefix`, and otherwise below 0 if it sorts before it. */
export function compareStart({ text, ends }: TextList, index: number, prefix: string): number {
  const start = index > 0 ? ends[index - 1] : 0
  const end = start + prefix.length
  const beginning = text.slice(start, end < ends[index] ? end : ends[index])
  return beginning === prefix ? 0 : beginning < prefix ? -1 : 1
}

export function textsOf(list: TextList): string[] {
  const texts = new Array<string>(list.ends.length)
  for (let index = 0; index < texts.length; index++) texts[index] = textAt(list, index)
  return texts
}
