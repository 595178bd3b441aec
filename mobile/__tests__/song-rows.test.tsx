import { fireEvent, render, screen } from '@testing-library/react-native'
import { packSongs } from '@domain/search/packer'
import { selectionOf } from '@domain/search/ranking'
import { Songbook } from '@domain/search/songbook'
import { SongRows } from '@app/songbook/list/SongRows'
import { OwnSongRow } from '@app/songbook/manage/OwnSongRow'

jest.mock('@app/platform/storage', () => ({ storage: { setItem: jest.fn() } }))

const songs = [
  ['Harry Dacre', 'Daisy Bell'],
  ['Traditional', 'Shenandoah'],
].map(([artist, title], at) => ({ number: at + 1, artist, title, code: '', addedAt: 0 }))
const songbookId = '6353c652-7ace-4661-9e5f-769b00000000'
const book = Songbook.of({ ...packSongs(songs), songbookId, edition: '1' })

test("a phone's list shows the book under its letters, and then what a search finds", async () => {
  const opened = jest.fn()
  const list = (subject, places, sections) => (
    <SongRows
      book={book}
      selection={selectionOf(places)}
      sections={sections}
      subject={subject}
      gutter={0}
      renderSong={song => <OwnSongRow song={song} onPress={opened} />}
    />
  )
  await render(list('', [0, 1], book.sections()))
  expect(await screen.findByRole('heading', { name: 'H' })).toBeTruthy()
  expect(screen.getByText('Daisy Bell')).toBeTruthy()

  await screen.rerender(list('shen', [1], []))
  expect(screen.queryByText('Daisy Bell')).toBeNull()
  await fireEvent.press(screen.getByRole('button', { name: /Shenandoah/ }))
  expect(opened.mock.calls[0][0].title).toBe('Shenandoah')
})
