export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Returns the file's URI. */
  close(): Promise<string>;
}

/** A `path` is relative to the app's private documents. A `uri` may also come from a picker. */
export interface FileService {
  findUri(path: string): Promise<string | null>;
  /** Leaves the whole file or none of it, and returns its URI. */
  write(path: string, bytes: Uint8Array): Promise<string>;
  removeDirectory(path: string): Promise<void>;
  /** Removes the files of a directory, except those named in `keptNames`. */
  pruneDirectory(path: string, keptNames: ReadonlySet<string>): Promise<void>;
  getSize(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates a file that the system may delete later. */
  createTemporaryFile(fileName: string): Promise<FileWriter>;
  /** Removes every temporary file, those that pickers and image editing left included. */
  removeTemporaryFiles(): Promise<void>;
  /** Returns the file as a value for `FormData.append`. */
  createFormPart(uri: string): Promise<Blob>;
}

export type PermissionName = 'camera' | 'photos';

export interface PermissionService {
  isGranted(name: PermissionName): Promise<boolean>;
  /** Asks the user if the system still allows that, and returns whether access is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface PdfDocument {
  html: string;
  fileName: string;
  /** In points, 72 to the inch. */
  pageSize: { width: number; height: number };
}

/** Each method opens the system share sheet. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
  sharePdf(pdf: PdfDocument): Promise<void>;
}
