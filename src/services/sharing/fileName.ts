/** At four bytes each, this many characters and an extension fit in a 255-byte file name. */
const MAX_STEM_LENGTH = 60;
const DEFAULT_STEM = 'Pegwise';
/** Reserved by a file system or in a URI, or invisible: control and text direction characters. */
const UNSAFE_CHARACTERS = /[\0-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%[\]{}^`]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** Returns a name that is valid on iOS, Android, macOS and Windows. */
export function createFileName(title: string, extension: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const stem = [...safeTitle]
    .slice(0, MAX_STEM_LENGTH)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
  return `${stem || DEFAULT_STEM}.${extension}`;
}
