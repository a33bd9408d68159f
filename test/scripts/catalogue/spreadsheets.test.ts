import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { readPackTables, writePack } from '../../support/catalogue';
import { problemsOf, SMALL_PACK } from './support';

const read = async files => readPackTables(await writePack(files));
const readWith = files => read({ ...SMALL_PACK, ...files });
const clean = await read(SMALL_PACK);

const resaved =
  (options, change = rows => rows) =>
  text =>
    Papa.unparse(change(Papa.parse(text, { delimiter: ',' }).data), options);
const withHeader = change => resaved({}, ([header, ...rows]) => [header.map(change), ...rows]);
const withCells = change => resaved({}, rows => rows.map(row => row.map(change)));

describe('a pack saved by a spreadsheet reads as the clean one', () => {
  const forms = {
    'a byte-order mark': text => `\ufeff${resaved({ quotes: true })(text)}`,
    CRLF: text => text.replaceAll('\n', '\r\n'),
    'CR alone': text => text.replaceAll('\n', '\r'),
    semicolons: resaved({ delimiter: ';' }),
    tabs: resaved({ delimiter: '\t' }),
    'headers in capitals, with spaces': withHeader(
      name => ` ${name.toUpperCase().replace('_', ' ')} `,
    ),
    'codes in another case': text =>
      text
        .replace(/\b(SE|NO|AT)\b/g, code => code.toLowerCase())
        .replace(/final|semi1|yes|music|disqualified/g, code => code.toUpperCase()),
    'shows by their names': text =>
      text.replaceAll('final', 'Grand Final').replaceAll('semi1', 'Semi-final 1'),
    'spaces around cells': withCells(cell => `\u00a0${cell} `),
    'a space before a quoted cell': text => text.replace(',"', ', "'),
    'empty rows': text => `\n${text.replaceAll('\n', '\n,,,\n\n')}\n\n`,
    'empty columns': resaved({}, rows => rows.map(row => ['', ...row, '', ''])),
    'columns in another order': resaved({}, rows => rows.map(row => row.reverse())),
    'a title above the header': text => `Song contest, year by year\nYear,2030\n\n${text}`,
    "Excel's sep line": text => `sep=;\n${resaved({ delimiter: ';' })(text)}`,
    'a repeated header': text => `${text}\n${text.split('\n')[0]}`,
    'a column of notes': resaved({}, rows =>
      rows.map((row, at) => [...row, at ? 'checked' : 'Notes']),
    ),
    'several note columns': resaved({}, ([header, ...rows]) => [
      [...header, 'Note: source', 'Remarks'],
      ...rows.map(row => [...row, 'booklet', 'checked']),
    ]),
    'formatted numbers': withCells(cell =>
      cell.replace(/^(\d+)$/, '$1.00').replace(/^2030\./, '2,030.'),
    ),
    'decomposed accents': text => text.normalize('NFD'),
    'a guard against formulas': resaved({ escapeFormulae: true }),
  };

  test.each(Object.entries(forms))('with %s', async (_name, resave) => {
    const pack = mapValues(SMALL_PACK, text => resave(text));
    expect(pack).not.toEqual(SMALL_PACK);
    expect(await read(pack)).toEqual(clean);
  });

  test.each([
    name => name.toUpperCase().replace('-', ' '),
    name => `Videos 2030 - ${name}`,
    name => name.replace('.csv', '/2030s.csv'),
    name => name.replace('.csv', '.txt'),
  ])('under other file names (%#)', async rename => {
    const litter = { '._entries.csv': '\0', '~$entries.xlsx': '', 'README.txt': 'Hello' };
    expect(await read({ ...mapKeys(SMALL_PACK, (_, name) => rename(name)), ...litter })).toEqual(
      clean,
    );
  });

  test.each([
    'https://www.youtube.com/watch?list=PL1&v=-aaaaaaaaa1&t=20s',
    'youtu.be/-aaaaaaaaa1?si=share',
    'https://m.youtube.com/shorts/-aaaaaaaaa1',
    'https://www.youtube-nocookie.com/embed/-aaaaaaaaa1',
  ])('with the video as %s', async address => {
    const videos = SMALL_PACK['videos.csv'].replace('-aaaaaaaaa1', address);
    expect(await readWith({ 'videos.csv': videos })).toEqual(clean);
  });
});

test('smart quotes are read as straight quotes', async () => {
  const readEntry = (artist, song) =>
    readWith({
      'entries-2031.csv': `year,show,nation,artist,song\n2031,final,NO,${artist},${song}`,
    });
  expect(await readEntry('Saga’s Band', 'Say “Hi”')).toEqual(
    await readEntry("Saga's Band", '"Say ""Hi"""'),
  );
});

test('a parse error is listed before the broken references that it causes', async () => {
  const shows = SMALL_PACK['shows.csv'].replace('2030,final', '2030,fnial');
  const [firstProblem] = await problemsOf(readWith({ 'shows.csv': shows }));
  expect(firstProblem).toBe(
    'shows.csv, line 3, column show: "fnial" is not one of semi1, semi2, final',
  );
});

describe('dates', () => {
  const dated = (semi, final) => ({
    'shows.csv': SMALL_PACK['shows.csv']
      .replace('2030-05-07', `"${semi}"`)
      .replace('2030-05-18', `"${final}"`),
  });

  test.each([
    ['2030/5/7', '20300518'],
    ['07.05.2030', '18.05.2030'],
    ['5/7/30', '5/18/30'],
    ['7 May 2030', 'Saturday, May 18th, 2030'],
    ['07-May-30', '18. Mai 2030'],
    ['7 de mayo de 2030', '18 maja 2030'],
    ['2030-05-07 00:00:00', '2030-05-18T21:00:00+02:00'],
  ])('%s and %s are read', async (semi, final) => {
    expect(await readWith(dated(semi, final))).toEqual(clean);
  });

  test.each(['2030-05-18', '18.05.2030'])('an ambiguous one is refused beside %s', async final => {
    expect(await problemsOf(readWith(dated('07/05/2030', final)))).toEqual([
      'shows.csv, line 2, column date: "07/05/2030" could be 2030-05-07 or 2030-07-05. Write it as YYYY-MM-DD',
    ]);
  });

  test.each(['2030-02-30', '2029-05-07', '47610', 'May 2030'])('%s is refused', async date => {
    expect(await problemsOf(readWith(dated(date, '2030-05-18')))).toEqual([
      `shows.csv, line 2, column date: "${date}" is not a date in 2030. Write it as YYYY-MM-DD`,
    ]);
  });
});

describe('a refusal names the place, the cause and the cure', () => {
  const clubs = 'nation,name\nSE,Fans\nSE,Färjan';
  const video = id => `year,nation,kind,youtube_id\n2030,SE,music,${id}`;

  test.each([
    ['fan-clubs.csv', Buffer.from(clubs, 'latin1'), /line 3: is not UTF-8 text.*"CSV UTF-8"/],
    ['fan-clubs.csv', Buffer.from(clubs, 'utf16le'), /line 1: is not UTF-8 text/],
    ['fan-clubs.csv', 'SE,Fans', /has no header row.*nation, name, url/],
    ['fan-clubs.csv', '', /has no header row/],
    ['fan-clubs.csv', 'nation,name,uri\nSE,Fans,', /line 1, column uri: is not a known column/],
    ['fan-clubs.csv', 'nation,name,Name\nSE,A,B', /line 1, column name: comes twice/],
    ['fan-clubs.csv', 'name,url\nFans,', /line 1, column nation: is missing/],
    ['fan-clubs.csv', 'nation,name\nSE,Fans, Friends', /line 2, column 3: .*quotation marks/],
    ['fan-clubs.csv', 'nation,name\nSE,"Fans\nNO,More', /line 2, column name: .*not closed/],
    ['fan-clubs.csv', 'nation,name\nSE,"Two\nlines"\n\nUK,Fans', /line 5, column nation: .*is GB/],
    ['fan-clubs.csv', 'nation,name\nSE,#NAME?', /column name: .*spreadsheet's error/],
    ['fan-clubs.csv', `nation,name\nSE,${'a'.repeat(301)}`, /longer than 300 characters/],
    [
      'fan-clubs.csv',
      'nation,name,url\nSE,A,javascript:alert(1)',
      /column url: .*not a web address/,
    ],
    ['videos.csv', video('abc</script>'), /column youtube_id: .*Paste the whole address/],
    ['videos.csv', video('https://example.org/watch?v=aaaaaaaaaa1'), /column youtube_id/],
    [
      'videos.csv',
      video('https://www.youtube.com/embed/videoseries?list=PL1'),
      /column youtube_id/,
    ],
    ['results.csv', 'year', /must be named for one of nations, contests/],
    ['photos.xlsx', '', /is a workbook.*"CSV UTF-8"/],
  ])('%s (%#)', async (file, contents, message) => {
    const problems = await problemsOf(readWith({ [file]: contents }));
    expect(problems).toEqual([expect.stringMatching(message)]);
    expect(problems[0].startsWith(file)).toBe(true);
  });
});
