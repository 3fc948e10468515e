import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImageFile } from './imageFile';

/** A file that has not passed `inspectImage` yet. */
export type PickedFile = Pick<ImageFile, 'uri' | 'fileName'>;

/** Returns null if the user cancels. */
export async function pickLibraryImage(): Promise<PickedFile | null> {
  // With these options the picker copies the original file and never decodes it.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return assets && { uri: assets[0].uri, fileName: assets[0].fileName };
}

/** Returns null if the user cancels. */
export async function pickImageDocument(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ type: 'image/*' });
  return assets && { uri: assets[0].uri, fileName: assets[0].name };
}
