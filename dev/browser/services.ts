import { getApiUrl } from '../apiUrl';
import { createBrowserFiles } from './files';
import { browserSharing } from './sharing';
import { createBrowserStorage } from './storage';

export function createBrowserServices() {
  return {
    apiUrl: getApiUrl(window.location.host),
    storage: createBrowserStorage(),
    files: createBrowserFiles(),
    sharing: browserSharing,
  };
}
