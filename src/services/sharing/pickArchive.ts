import { getDocumentAsync } from 'expo-document-picker';

/** Returns the URI of a copy of the chosen file, or null if the user cancels. */
export async function pickArchive(): Promise<string | null> {
  // No type filter: chat apps and Android's file providers label zip files inconsistently.
  const { assets } = await getDocumentAsync();
  return assets?.[0].uri ?? null;
}
