/** Each has its own message for the user. */
export type ArchiveProblem =
  | 'unreadable'
  | 'unrecognised'
  | 'damaged'
  | 'tooLarge'
  | 'unknownVersion'
  | 'unexpectedPackage'
  | 'unexpectedExport'
  | 'invalidData'
  | 'cellOutsidePalette'
  | 'missingImage'
  | 'damagedImage'
  | 'tooLargeToShare'
  | 'notSynced';

export class ArchiveError extends Error {
  readonly problem: ArchiveProblem;

  constructor(problem: ArchiveProblem, message: string) {
    super(message);
    this.problem = problem;
  }
}
