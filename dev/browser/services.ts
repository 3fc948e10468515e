import { getApiUrl } from '../apiUrl';
import { createBrowserFiles } from './files';
import { browserSharing } from './sharing';
import { createBrowserStorage } from './storage';

export function createBrowserServices() {
  // React Native has this function, and Safari does not.
  window.requestIdleCallback ??= (callback) => window.setTimeout(callback);
  return {
    apiUrl: getApiUrl(window.location.host),
    storage: createBrowserStorage(),
    files: createBrowserFiles(),
    sharing: browserSharing,
  };
}
