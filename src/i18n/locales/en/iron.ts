export const iron = {
  title: 'Iron guide',
  summary_one: '{{count, number}} zone · about {{time}}',
  summary_other: '{{count, number}} zones · about {{time}}',
  start: 'Start ironing',
  zonePosition: 'Zone {{number, number}} of {{total, number}}',
  zoneCells: 'Rows {{rows}} · Columns {{cols}}',
  instruction: 'About {{seconds}} seconds here. Small circles, light pressure, paper in between.',
  seconds: '{{seconds}} s',
  timeUp: 'Move on',
  startCountdown: 'Start the countdown',
  restartCountdown: 'Restart the countdown',
  wholePiece: 'The whole piece',
  ironedPercentage: '{{percentage}}% ironed',
  reset: 'Start over',
  wasReset: 'Back at the start',
  finished: 'Every zone is ironed',
  secondSide: 'Second side',
  otherSide: 'Show the other side',
  before: 'Before you start',
  after: 'To finish',
  advice: {
    paper: {
      title: 'Cover it with paper',
      text: 'Ironing or baking paper, flat over every bead.',
    },
    dryIron: {
      title: 'Dry iron, medium heat',
      text: 'No steam. The iron and the beads get hot, so this is a job for an adult.',
    },
    testCorner: {
      title: 'Test a corner first',
      text: 'Irons and brands differ, so the times are suggestions. Stop when the rims join.',
    },
    weight: {
      title: 'Cool it under a weight',
      text: 'A heavy book keeps the piece flat while it cools.',
    },
    peel: {
      title: 'Peel the paper when cool',
      text: 'Go slowly. If a bead is loose, cover it and iron that spot again.',
    },
    secondSide: {
      title: 'Iron the second side',
      text: 'For a stronger piece, take it off the board, turn it over from left to right, and repeat.',
    },
  },
  empty: {
    title: 'Nothing to iron yet',
    message: 'The route is planned from the beads in a pattern, and this project has none yet.',
  },
  locked: {
    title: 'Iron every bead evenly',
    message:
      'SVIP splits your piece into iron-sized zones and leads you through them, with a countdown for each, so no part is missed or melted flat.',
  },
};
