import { foldText } from './search/normalise'
import { piecesOf } from './search/words'

/**
 * Makes a test for text that holds one of these words or phrases, whole, whatever its case, accents
 * and punctuation. An emoji, or a word of a script without spaces, is found anywhere.
 */
export function hiddenWordFinder(words: readonly string[]): (text: string) => boolean {
  const anywhere: string[] = []
  const phrasesByFirstWord = new Map<string, string[][]>()
  for (const word of words.map(each => foldText(each).trim()).filter(Boolean)) {
    const phrase = piecesOf(word)
    if (phrase.length === 0) anywhere.push(word)
    else phrasesByFirstWord.set(phrase[0], [...(phrasesByFirstWord.get(phrase[0]) ?? []), phrase])
  }
  if (anywhere.length + phrasesByFirstWord.size === 0) return () => false

  return text => {
    const folded = foldText(text)
    if (anywhere.some(word => folded.includes(word))) return true
    return piecesOf(folded).some((piece, start, pieces) =>
      phrasesByFirstWord
        .get(piece)
        ?.some(phrase => phrase.every((word, index) => word === pieces[start + index])),
    )
  }
}
