import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { renderHook, waitFor } from '@testing-library/react-native'
import { runAtOnce } from '@domain/job'
import { Songbook } from '@domain/search/songbook'
import { buildWordIndex } from '@domain/search/word-index'
import { songIdOf } from '@domain/song'
import { http } from '@app/api/client'
import { useSongSearch } from '@app/songbook/list/use-song-search'

jest.mock('@app/api/client', () => ({ http: { get: jest.fn() } }))

const pack = {
  songbookId: '6353c652-7ace-4661-9e5f-769b00000000',
  edition: '1',
  artists: ['Harry Dacre', 'Traditional'],
  artistRuns: [1, 2],
  titles: ['Daisy Bell', 'Scarborough Fair', 'Shenandoah'],
  codes: ['', '', ''],
  numberSteps: [1, 1, 1],
  dateNumbers: [1],
  dates: [0],
}

test('the server answers a search until the device has its index, and never after', async () => {
  const song = { id: songIdOf(pack.songbookId, 3), artist: 'Traditional', title: 'Shenandoah' }
  const search = jest.fn(async () => ({ items: [song], total: 1 }))
  http.get.mockImplementation(async path =>
    path.endsWith('/highlights') ? { sung: [] } : search(),
  )
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  const unindexed = Songbook.of(pack)
  const { result, rerender } = renderHook(
    ({ book, query }) => useSongSearch(book, query, undefined, 'venue'),
    {
      initialProps: { book: unindexed, query: 'shen' },
      wrapper: props => <QueryClientProvider client={client} {...props} />,
    },
  )
  const first = () => unindexed.songAt(result.current.selection.placeAt(0)).title
  await waitFor(() => expect(first()).toBe('Shenandoah'))

  rerender({ book: unindexed.withIndex(runAtOnce(buildWordIndex(unindexed.pack))), query: 'daisy' })
  expect(first()).toBe('Daisy Bell')
  expect(search).toHaveBeenCalledTimes(1)
})
