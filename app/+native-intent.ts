import { APPLE_RETURN_URL } from '@/services/auth/appleSignIn';
import { incomingFileStore } from '@/services/sharing/incomingFile';

/** iOS hands over a file as a file:// URL, and Android as a content:// URL. */
const FILE_URL = /^(file|content):\/\//i;

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  // Android also hands the router the link that ends Apple sign-in, which no screen shows.
  if (path.startsWith(APPLE_RETURN_URL)) return null;
  if (!FILE_URL.test(path)) return path;
  incomingFileStore.setState({ uri: path });
  // Null leaves a running app on its current screen.
  return initial ? '/' : null;
}
