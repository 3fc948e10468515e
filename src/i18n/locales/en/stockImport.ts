export const stockImport = {
  title: 'Import stock',
  defaultBrand: 'Brand for lines without one',
  chooseFile: 'Choose CSV file',
  removeFile: 'Remove file',
  paste: 'Paste',
  clipboardEmpty: 'There is no text to paste. Copy your list first.',
  fileFailed: 'That file could not be opened. Try again.',
  text: 'Your list',
  textHint: 'One colour on each line: its code or name, then beads, bags or grams.',
  placeholder: '{{first}} 500\n{{second}} 2 bags\n{{third}} 15 g',
  noRows: 'No colours were found in this list.',
  newColour: 'New colour',
  countChange: '{{before, number}} → {{after, number}}',
  submitEmpty: 'Import',
  submit_one: 'Import {{count, number}} colour',
  submit_other: 'Import {{count, number}} colours',
  imported_one: 'Imported {{count, number}} colour',
  imported_other: 'Imported {{count, number}} colours',
  problemCount_one: '{{count, number}} line could not be read',
  problemCount_other: '{{count, number}} lines could not be read',
  line: 'Line {{lineNumber}}: {{text}}',
  problems: {
    missingCount: 'The count is missing.',
    invalidCount: '“{{value}}” is not an amount. Write it like 500, 2 bags or 15 g.',
    negativeCount: '“{{value}}” is below zero.',
    fractionalCount:
      '“{{value}}” is not a whole number of beads. Add a unit if you mean bags or grams.',
    ambiguousCount:
      '“{{value}}” can be read in two ways. Write one plain number, such as 1200 or 1.2.',
    countTooLarge: 'This takes the colour past {{max, number}} beads.',
    missingColour: 'The colour code is missing.',
    unknownColour: '“{{value}}” is not a known colour. Check the brand and the code.',
    invalidCustomColour:
      'A new colour cannot use “{{value}}”: it is too long, or is not a hex value, finish or bead size.',
    extraCells: 'This line has more cells than the header. Write 1200 without a comma.',
    unbalancedQuote: 'A quotation mark is not closed, so the lines after it may be missing too.',
  },
  refusals: {
    tooLarge: 'This list is larger than {{megabytes, number}} MB. Split it into smaller ones.',
    tooManyRows: 'This list has more than {{rows, number}} rows. Split it into smaller ones.',
    notUtf8:
      'This is not UTF-8 text. In your spreadsheet app, save the file as “CSV UTF-8”, then choose it again.',
    unknownUnit:
      'The count column’s heading has something in brackets that is not beads, grams or bags. Change or remove it.',
    duplicateColumn:
      'Two columns mean the same thing, such as two counts. Remove or rename one of them.',
  },
};
