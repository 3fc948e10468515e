import { CUSTOM_COLOUR } from '@test/factories';

import { BUILT_IN_COLOURS } from '../../catalogue';
import { createCustomColour } from '../../colour';
import { DEFAULT_SETTINGS } from '../../settings';
import { formatListLine } from '../formatColourList';
import { MAX_LIST_BYTES, MAX_LIST_ROW_COUNT } from '../limits';
import { parseColourList } from '../parseColourList';

const COLOURS = [...BUILT_IN_COLOURS.values()];

function parseText(text: string, options = {}) {
  return parseColourList(text, {
    colours: COLOURS,
    defaultBrand: 'MARD',
    settings: DEFAULT_SETTINGS,
    ...options,
  });
}

/** Returns each entry as `brand code count`, then each problem as `lineNumber cause`. */
function summariseText(text: string, options = {}) {
  const { entries, problems } = parseText(text, options);
  return [
    ...entries.map(({ colour, count }) => `${colour.brand} ${colour.code} ${count}`),
    ...problems.map(({ lineNumber, cause }) => `${lineNumber} ${cause}`),
  ];
}

test.each([
  ['a plain table', 'code,count\nC3,750\nF10,2400'],
  ['Windows line ends and a byte order mark', '\uFEFFCode,Qty\r\nc03,750\r\nf10,"2,400"\r\n'],
  [
    'a title, empty rows and a total',
    'Drawer 2;\n;\nColour code;Amount\nC3;750\n;\nF10;2.400\nTOTAL;3.150',
  ],
  ['Chinese headers', '备注,库存,色号\n,750颗,Ｃ３\n快用完,2400,F10'],
  ['Japanese headers', 'メーカー\t色番号\t個数\nMARD\tC3\t750個\nMARD\tF10\t2400'],
  ['Korean headers', '색상 번호,수량\nC3,750개\nF10,2400'],
  ['a unit in the header', 'code,Quantity (g)\nC3,7.5\nF10,24'],
  ['a column of kilograms', 'code,kg\nC3,0.0075\nF10,0.024'],
  ['a column of packets', '色番号,パック\nC3,0.75\nF10,2.4'],
  ['a description that repeats the brand', 'C3 MARD blue 750\nF10 beads 2400'],
  ['a unit column', 'code,amount,unit\nC3,750,pcs\nF10,24,g'],
  ['tables side by side', '色号,数量,,色号,数量\nC3,750,,F10,2400'],
  ['a repeated header', 'code,count\nC3,750\ncode,count\nF10,2400'],
  ['a Markdown table', '| Code | Count |\n| --- | ---: |\n| C3 | 750 |\n| F10 | 2400 |'],
  ['pasted cells', 'C3\t750\nF10\t2\u00A0400'],
  ['CSV without a header', 'MARD,C3,Sky blue,750\nMARD,F10,,"2,400"'],
  ['typed separators', 'c3=750\nF10×400\nF10x1000\nF10 - 500\nF10-250\nF10 (250)'],
  ['typed units', 'C3：7.5克\nF10 2 bags\nF10，400'],
  ['a typed heading with a unit', '色号 克数\nC3 7.5\nF10 24'],
  ['list markers', '- C3 750\n2. F10 2400'],
  ['counts before codes', '750 x C3\n2400\tF10'],
  ['several entries on a line', 'C3*750、F10*2000, F10 400'],
])('reads %s', (_, text) => {
  expect(summariseText(text)).toEqual(['MARD C3 750', 'MARD F10 2400']);
});

describe('brands', () => {
  test('finds colours by name and by a code without its prefix', () => {
    expect(
      summariseText('Perler light gray 30\nperler 19001 x 5\nHama 18 40\nArtkal C2 7'),
    ).toEqual(['Perler 80-15181 30', 'Perler 80-19001 5', 'Hama H18 40', 'Artkal C C02 7']);
  });

  test('a code without a brand belongs to the chosen brand', () => {
    expect(summariseText('H7 10', { defaultBrand: 'Hama' })).toEqual(['Hama H07 10']);
  });

  test.each([
    ['a line of its own', 'Hama:\nH1 10\nH2 20'],
    ['the start of a line', 'Hama H1 10, H2 20'],
    ['a heading with a bead size', '【Hama 5 mm】\nH1 10\nH2 20'],
    ['a longer title', 'My Hama stock\ncode,count\nH1,10\nH2,20'],
    ['a heading row', '色号,数量\nHama库存,\nH1,10\nH2,20'],
    ['a merged cell', 'brand,code,count\nHama,H1,10\n,H2,20'],
    ['a title', 'Hama\ncode,count\nH1,10\nH2,20'],
  ])('a brand in %s applies to the codes after it', (_, text) => {
    expect(summariseText(text)).toEqual(['Hama H01 10', 'Hama H02 20']);
  });

  test('the brand of an unreadable entry does not apply to the codes after it', () => {
    expect(summariseText('Hama Moss\nH1 10')).toEqual(['MARD H1 10', '1 unknownColour']);
  });

  test('converts bags and grams with the settings of the brand', () => {
    const settings = {
      ...DEFAULT_SETTINGS,
      brands: [{ brand: 'mard', bagSize: 600, beadsPerGram: 90 }],
    };
    expect(summariseText('C3 2 bags\nC4 10g\nHama H1 10g', { settings })).toEqual([
      'MARD C3 1200',
      'MARD C4 900',
      'Hama H01 170',
    ]);
  });
});

describe('problems', () => {
  test('lists each unreadable line with its number and cause, and keeps the rest', () => {
    const text = 'code,count,note\nC3,750,"two\nlines"\nK77,5\n\nC4,-1\nC5,some\nC6\n,30\nC7,1e+9';
    expect(summariseText(text)).toEqual([
      'MARD C3 750',
      '4 unknownColour',
      '6 negativeCount',
      '7 invalidCount',
      '8 missingCount',
      '9 missingColour',
      '10 countTooLarge',
    ]);
  });

  test.each([
    ['C3 750 100', '1 ambiguousCount'],
    ['C3,2,400', '1 ambiguousCount'],
    ['C3 4.000', '1 ambiguousCount'],
    ['C3 -5', '1 negativeCount'],
    ['C3 bags: 2', '1 invalidCount'],
    ['H2 Hama Cream 500', '1 invalidCount'],
    ['C3 COCO 500', '1 invalidCount'],
    ['COCO\nC3 500', '2 unknownColour'],
    ['C3 5 boxes', '1 invalidCount'],
    ['C3', '1 missingCount'],
    ['C3 C4 20', '1 missingCount'],
    ['C3 5, Hama H1 6', '1 invalidCount'],
    ['code,count\nC3,2,400', '2 extraCells'],
    ['code;count\nC3;4,000', '2 ambiguousCount'],
    ['code,count\nC3,"750\nC4,20', '2 unbalancedQuote'],
  ])('does not guess at %j', (text, expectedProblem) => {
    expect(summariseText(text)).toEqual([expectedProblem]);
  });

  test('another count of the list settles what a separator means', () => {
    expect(summariseText('code,count\nC3,4.000\nC4,2.400')).toEqual([
      'MARD C3 4000',
      'MARD C4 2400',
    ]);
  });
});

describe('custom colours', () => {
  test('an unknown code with a hex value defines one', () => {
    const { entries, newColours } = parseText(
      'brand,code,name,count,hex\nhama,K7,Moss,40,5a7\nHAMA,k07,,2,',
    );
    expect(newColours).toMatchObject([
      { brand: 'Hama', code: 'K7', name: 'Moss', hex: '#55AA77', beadSizeMm: 5 },
    ]);
    expect(entries).toEqual([{ colour: newColours[0], count: 42 }]);
  });

  test('a hex value does not redefine a known colour', () => {
    expect(parseText('code,count,hex\nC3,1,#000000').newColours).toEqual([]);
  });

  test.each(['K7,1,green,', `${'K'.repeat(21)},1,#112233,`, 'K7,1,#112233,50'])(
    'rejects the row %s',
    (row) => {
      expect(summariseText(`code,count,hex,size\n${row}`)).toEqual(['2 invalidCustomColour']);
    },
  );
});

describe('refusals', () => {
  test('accepts the greatest number of rows', () => {
    expect(summariseText(`code,count\n${'C3,1\n'.repeat(MAX_LIST_ROW_COUNT)}`)).toEqual([
      `MARD C3 ${MAX_LIST_ROW_COUNT}`,
    ]);
  });

  test.each([
    ['tooManyRows', 'C3 1\n'.repeat(MAX_LIST_ROW_COUNT + 1)],
    ['tooLarge', '豆'.repeat(MAX_LIST_BYTES / 2)],
    ['notUtf8', new TextDecoder().decode(Buffer.from('code,count\nCafé,1', 'latin1'))],
    ['unknownUnit', 'code,Weight (oz)\nC3,2'],
    ['duplicateColumn', 'code,quantity,stock\nC3,1,2'],
  ])('refuses the whole list as %s', (refusal, text) => {
    expect(parseText(text)).toMatchObject({ refusal, entries: [] });
  });
});

test('reads back the formatted line of every colour', () => {
  const customColours = ['7', 'No. 5', 'A1 B2', 'Red (matt)', 'X-1'].map((code) =>
    createCustomColour({ ...COLOURS[0], brand: 'Corner Shop', code }, code),
  );
  const colours = [...COLOURS, ...customColours];
  const entries = colours.map((colour, index) => ({ colour, count: index + 1 }));
  const text = entries.map((entry) => formatListLine(entry, 'MARD')).join('\n');
  expect(parseText(text, { colours })).toMatchObject({ problems: [], entries });
});

describe('a custom code without its brand', () => {
  function summariseWithCustomColours(text: string, labels: string[]) {
    const customColours = labels.map((label) => {
      const [brand, code] = label.split(' ');
      return createCustomColour({ ...CUSTOM_COLOUR, brand, code }, label);
    });
    return summariseText(text, { colours: [...COLOURS, ...customColours], defaultBrand: 'Hama' });
  }

  test.each(['K2 30', '30 x k02', 'code,count\nK2,30'])('is found in %j', (text) => {
    expect(summariseWithCustomColours(text, ['Shop K2'])).toEqual(['Shop K2 30']);
  });

  test.each([
    'Perler K2 30',
    'Perler\nK2 30',
    'Perler K2 30, K2 5',
    'brand,code,count\nPerler,K2,30',
    'Perler\ncode,count\nK2,30',
  ])('is unknown under the other brand of %j', (text) => {
    expect(summariseWithCustomColours(text, ['Shop K2'])).toEqual([
      expect.stringContaining('unknownColour'),
    ]);
  });

  test('is unknown if two custom colours share it', () => {
    expect(summariseWithCustomColours('K2 30', ['Shop K2', 'Market K2'])).toEqual([
      '1 unknownColour',
    ]);
  });

  test('has lower priority than a code of the default brand', () => {
    expect(summariseWithCustomColours('H18 30', ['Shop H18'])).toEqual(['Hama H18 30']);
  });

  test('never matches a built-in colour of another brand', () => {
    expect(summariseWithCustomColours('A1 30', ['Shop K2'])).toEqual(['1 unknownColour']);
  });
});
