// A device fetches this table only once Chinese is typed.
// @ts-expect-error The package has no types for its tables.
import table from 'opencc-js/dict/TSCharacters'
import type { CharacterForms } from './scripts'

const forms = new Map<string, string[]>()
// Each entry is a traditional character and then its simplified forms.
for (const entry of (table as string).split('|')) {
  const characters = entry.split(' ')
  const all = [...new Set(characters.flatMap(character => forms.get(character) ?? character))]
  for (const character of all) forms.set(character, all)
}

export const CHINESE_FORMS: CharacterForms = forms
