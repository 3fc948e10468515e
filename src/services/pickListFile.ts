import { getDocumentAsync } from 'expo-document-picker';

import { MAX_LIST_BYTES } from '@/core/colourList/limits';

import type { FileService } from './device/types';

export interface ListFile {
  name: string;
  /** Empty if `isTooLarge`, since such a file is not read. */
  text: string;
  isTooLarge: boolean;
}

/** Returns null if the user cancels. */
export async function pickListFile(files: FileService): Promise<ListFile | null> {
  // No type filter: Android's file providers and chat apps label CSV files inconsistently.
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const [{ uri, name }] = assets;
  const isTooLarge = (await files.getSize(uri)) > MAX_LIST_BYTES;
  const text = isTooLarge ? '' : new TextDecoder().decode(await files.readBytes(uri));
  return { name, text, isTooLarge };
}
