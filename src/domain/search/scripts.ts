// Hiragana and katakana, and simplified and traditional Chinese, write the same words.
import { wordsStartingWith, type WordIndex } from './word-index'
import { HAS_UNSPACED } from './words'

/** Every way to write a character, itself included. */
export type CharacterForms = ReadonlyMap<string, readonly string[]>

export const HAS_CHINESE = /[\u3400-\u9fff\u{20000}-\u{3ffff}]/u

/** Unicode has the two kana in the same order, this far apart. */
const KANA_APART = 0x60
const HIRAGANA = /[\u3041-\u3096]/
const KATAKANA = /[\u30a1-\u30f6]/

function formsOf(character: string, chinese?: CharacterForms): readonly string[] {
  const step = HIRAGANA.test(character) ? KANA_APART : KATAKANA.test(character) ? -KANA_APART : 0
  if (step === 0) return chinese?.get(character) ?? [character]
  return [character, String.fromCharCode(character.charCodeAt(0) + step)]
}

/** The beginnings of the book's words that are `typed`, in whichever script. */
export function inAnyScript(index: WordIndex, typed: string, chinese?: CharacterForms): string[] {
  if (!HAS_UNSPACED.test(typed)) return [typed]
  let starts = ['']
  for (const character of typed) {
    starts = starts
      .flatMap(start => formsOf(character, chinese).map(form => start + form))
      .filter(start => {
        const [from, to] = wordsStartingWith(index, start)
        return from < to
      })
  }
  return starts
}
