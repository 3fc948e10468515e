export const sharing = {
  title: 'Share or print',
  format: 'Format',
  sourceImage: 'Original image',
  checking: 'Checking the file…',
  swapCount_one: '{{count, number}} colour swap',
  swapCount_other: '{{count, number}} colour swaps',
  photoCount_one: '{{count, number}} photo',
  photoCount_other: '{{count, number}} photos',
  package: {
    label: 'Package',
    description: 'Send a copy that opens in Pegwise. It includes:',
    locked: 'Sending packages comes with VIP. Printing a pattern is free.',
    pattern: 'Pattern and colours',
    sourceImageHint: 'The picture the pattern was made from',
    photos: 'Photos',
    privacy: 'Your account, stock, progress and time are never included.',
    action: 'Share package',
    progress: 'Packing your project…',
  },
  print: {
    label: 'Printable PDF',
    description: 'An overview, then each board with its codes, coordinates and bead counts.',
    boardsHint: 'You can change the boards in the pattern',
    tiled: 'A board is larger than the paper, so the pattern prints in {{total, number}} parts',
    paper: 'Paper',
    papers: {
      a4: 'A4',
      letter: 'Letter',
    },
    trueSize: 'True size',
    trueSizeHint: 'To lay under a clear pegboard for {{pitch, number}} mm beads',
    trueSizeAdvice: 'Print at 100%, not “Fit to page”, then check the scale bar with a ruler.',
    noBeads: 'This pattern has no beads to print yet. Add some in the pattern first.',
    tooManyBoards: 'That is too many boards to print. Choose a larger board in the pattern.',
    action: 'Create PDF',
    failed: 'The PDF could not be created. Try again.',
  },
  pdf: {
    boards_one: '{{count, number}} board of {{size}} × {{size}}',
    boards_other: '{{count, number}} boards of {{size}} × {{size}}',
    board: 'Board {{number}} of {{total}}',
    part: 'Part {{number}} of {{total}}',
    cols: 'Columns {{first}}–{{last}}',
    rows: 'Rows {{first}}–{{last}}',
    scale: '{{length}} mm when printed at 100% · Pegs {{pitch, number}} mm apart',
  },
  import: {
    title: 'Open a shared project',
    message:
      'Choose the file you were sent. Its name ends in .pegwise.zip. You will see the project, and whether you have the beads, before anything is added.',
    pick: 'Choose a file',
    pickAnother: 'Choose another file',
    addedColours_one: 'Adds {{count, number}} colour to your list: {{names}}',
    addedColours_other: 'Adds {{count, number}} colours to your list: {{names}}',
    action: 'Add to my projects',
    progress: 'Unpacking the project…',
    added: 'Added to your projects',
  },
  counts: {
    projects: 'Projects',
    stockChanges: 'Stock changes',
    images: 'Images',
  },
  export: {
    title: 'Keep your own copy',
    message:
      'One zip file with your stock, projects, patterns, photos and settings. Anyone who has the file can read it, so keep it somewhere private.',
    action: 'Export all data',
    progress: 'Exporting your data…',
  },
  restore: {
    title: 'Restore an export',
    message: 'Adds what this account is missing. Nothing is doubled, and newer changes are kept.',
    pick: 'Choose an export',
    exportedAt: 'Exported {{date}}',
    hasNewData:
      'Restoring adds what this account is missing and updates what is older here. Your newer changes are kept.',
    nothingNew: 'Nothing in this export is newer than your account.',
    omittedImages_one:
      '{{count, number}} image was not available when this export was made, so it is not in the file.',
    omittedImages_other:
      '{{count, number}} images were not available when this export was made, so they are not in the file.',
    invalidRecords_one:
      '{{count, number}} entry cannot be read and will be left out. If a newer Pegwise made it, update the app and restore again.',
    invalidRecords_other:
      '{{count, number}} entries cannot be read and will be left out. If a newer Pegwise made them, update the app and restore again.',
    deletedProjects_one:
      'You have deleted {{count, number}} project that is in this export. It stays deleted unless you switch it on below.',
    deletedProjects_other:
      'You have deleted {{count, number}} projects that are in this export. They stay deleted unless you switch them on below.',
    recover: 'Bring back',
    action: 'Restore',
    progress: 'Restoring your data…',
    wait: 'Stay here until the restore has finished',
    done: 'Your data has been restored',
  },
  unavailableImages: {
    title_one: '{{count, number}} image is not on this device',
    title_other: '{{count, number}} images are not on this device',
    message_one:
      'It could not be downloaded. To include it, go online, open Pegwise on the device that added it, and try again.',
    message_other:
      'They could not be downloaded. To include them, go online, open Pegwise on the device that added them, and try again.',
    confirm_one: 'Continue without it',
    confirm_other: 'Continue without them',
  },
  problems: {
    failed: 'That did not finish. Check that this device has free space, then try again.',
    unreadable: 'That file could not be opened. Save it to this device, then choose it here.',
    unrecognised:
      'That file was not made by Pegwise. Choose a zip file that Pegwise shared or exported.',
    damaged: 'That file is damaged or incomplete. Download it again, or get a new copy.',
    tooLarge:
      'That file is too large. A package can unpack to {{packageMb}} MB, and one image to {{imageMb}} MB.',
    unknownVersion:
      'That file comes from a version of Pegwise that this one cannot read. Update the app, then try again.',
    unexpectedPackage:
      'That is a shared project, not an export. Open it from Projects › New project › Import a package.',
    unexpectedExport:
      'That is an export of a whole account, not a shared project. Restore it from Settings › Export and restore.',
    invalidData:
      'Some details in that file are not valid. It may have been edited, so get a new copy.',
    cellOutsidePalette:
      'The pattern in that file uses a colour that the file does not list. Ask for it to be shared again.',
    missingImage: 'One of the images is missing from that file. Get a new copy.',
    damagedImage: 'One of the images in that file is damaged or has been changed. Get a new copy.',
    tooLargeToShare:
      'This package would be over {{packageMb}} MB. Leave out the photos and try again.',
    notSynced:
      'Part of this project has not reached this device yet. Go online, let it sync, then try again.',
  },
};
