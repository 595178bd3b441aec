import { expect, test } from 'vitest'
import { detectLayout } from '@domain/csv/layout'
import { planImport, rowCountOf } from '@domain/csv/plan'
import { suggestColumns } from '@domain/csv/suggest'
import { runAtOnce } from '@domain/job'
import { MAX_IMPORT_ROWS } from '@domain/song'
import { tagsOf } from '@domain/song-tags'

function planOf(text, keepsVersions = false) {
  const layout = detectLayout(text)
  const columns = { ...suggestColumns(layout).columns, tags: true }
  return runAtOnce(planImport(text, layout, columns, keepsVersions))
}

const tagsIn = (header, cells) =>
  tagsOf([...planOf(`artist;title;${header}\nA;One;${cells}`).songs.values()][0])

test.each([
  '1',
  'Yes',
  'YES',
  'y',
  'TRUE',
  'true',
  'x',
  'X',
  ' x ',
  '✓',
  'VRAI',
  'Ja',
  'Sí',
  'Да',
  '1.0',
  '1.00E+00',
  '１',
])('"%s" is a yes', cell => {
  expect(tagsIn('DUET;explicit?', `${cell};${cell}`)).toMatchObject({ duet: true, explicit: true })
})

test.each(['0', '', 'No', 'FALSE', 'n', '-', 'Clean', 'N/A'])('"%s" is a no', cell => {
  expect(tagsIn('Duo;Explicit', `${cell};${cell}`)).toMatchObject({ duet: false, explicit: false })
})

test.each([
  ['1969', 1969],
  ['1969.0', 1969],
  ['1,969', 1969],
  ['1969-05-28', 1969],
  ['28/05/1969', 1969],
  ['28.12.1969', 1969],
  ['１９６９', 1969],
  ['0', null],
  ['unknown', null],
  ['19690', null],
])('the year "%s" is %s, and costs no song', (cell, year) => {
  expect(tagsIn('Year', cell).year).toBe(year)
})

test('styles and languages are lists', () => {
  expect(tagsIn('GENRE;Language(s)', 'Pop, Hard/Metal,,Pop;"French; Latin"')).toMatchObject({
    styles: ['Pop', 'Hard/Metal'],
    languages: ['French', 'Latin'],
  })
})

test.each([
  '№;Название;Исполнитель',
  'Код;Назва пісні;Виконавець',
  '编号;歌名;歌手',
  '曲番号;曲名;アーティスト',
  '곡번호;제목;가수',
  'รหัส;ชื่อเพลง;ศิลปิน',
  'Mã số;Tên bài hát;Ca sĩ',
  'Código;Música;Cantor',
  'Nr.;Tytuł;Wykonawca',
  'Koodi;Kappale;Esittäjä',
])('the header %s is known', header => {
  expect(suggestColumns(detectLayout(`${header}\n71;One;A`))).toEqual({
    columns: { code: 0, title: 1, artist: 2, header: true },
    isCertain: true,
  })
})

test("of several makers' code columns, the fullest is offered", () => {
  expect(suggestColumns(detectLayout('歌名,歌手,甲代號,乙代號\n一,二,,101\n三,四,7,102'))).toEqual({
    columns: { title: 0, artist: 1, code: 3, header: true },
    isCertain: false,
  })
})

test("a song's versions travel in one part, and no part is over the limit", () => {
  const rows = maker =>
    Array.from({ length: MAX_IMPORT_ROWS * 0.6 }, (_row, at) => `A,Song ${at},${maker}${at}`)
  const plan = planOf(['artist,title,code', ...rows('SC'), ...rows('ZM')].join('\n'), true)
  expect(plan.extraCodeCount).toBe(12_000)
  expect(plan.parts.map(songs => songs.reduce((sum, song) => sum + rowCountOf(song), 0))).toEqual([
    20_000, 4000,
  ])
})
