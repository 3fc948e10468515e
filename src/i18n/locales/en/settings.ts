export const settings = {
  account: 'Account',
  preferences: 'Preferences',
  general: 'General',
  language: 'Language',
  deviceLanguage: 'Same as device',
  boardSize: 'Default board size',
  otherBoardSize: 'Another size…',
  boardSizeHint: 'Pegs along one side of your board.',
  lowThreshold: 'Low-stock threshold',
  lowThresholdHint:
    'A colour is low at this many beads or fewer, unless it has a threshold of its own.',
  bags: 'Bag sizes',
  data: 'Export and restore',
  about: {
    title: 'About and privacy',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    credits: 'Credits',
    brandNotice:
      'Colours on a screen only approximate real beads. Brand names belong to their owners, who have no part in Pegwise.',
  },
  privacy: {
    stored: {
      title: 'What we keep',
      text: 'Your email address or Apple ID reference, your subscription, and the stock, projects, patterns and images that you add. They are on this device and on our server, so that your devices match. Your network address is kept briefly to limit sign-in attempts.',
    },
    images: {
      title: 'Camera and photos',
      text: 'Pegwise uses only the pictures that you take or choose. Charts are read on your device. A picture is uploaded only once it is part of a project.',
    },
    tracking: {
      title: 'No adverts, no tracking',
      text: 'Nothing is sold or sent to advertisers. Other users see a project only if you send it to them.',
    },
    control: {
      title: 'Yours to take or delete',
      text: 'You can export everything at any time. Signing out leaves your data on this device for next time. Deleting your account removes it from our server and this device; remove the app from your other devices to clear those.',
    },
  },
  credits: {
    colours: 'MARD, Perler, Hama and Artkal colours',
    colourValues: 'Artkal C and MARD colour values',
    kits: 'MARD kits',
    typeface: 'Typeface',
    icons: 'Icons',
  },
};
