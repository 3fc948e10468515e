import { useEffect, useState } from 'react';

import { useAccount } from '@/providers/accountContext';

/** The other device may still be uploading the image, or this one may be offline. */
const DOWNLOAD_RETRY_DELAY_MS = 5000;

export interface MediaUri {
  uri: string | null;
  /** The image is not on this device and the last download failed. */
  isUnavailable: boolean;
}

const NO_URI: MediaUri = { uri: null, isUnavailable: false };

export function useMediaUri(mediaKey: string | null): MediaUri {
  const { media } = useAccount();
  const [result, setResult] = useState<MediaUri & { mediaKey?: string }>(NO_URI);

  useEffect(() => {
    if (mediaKey === null) return;
    let isCurrent = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;
    const loadUri = async () => {
      const uri = await media.getUri(mediaKey).catch(() => null);
      if (!isCurrent) return;
      setResult({ mediaKey, uri, isUnavailable: uri === null });
      if (uri === null) retryTimeout = setTimeout(loadUri, DOWNLOAD_RETRY_DELAY_MS);
    };
    void loadUri();
    return () => {
      isCurrent = false;
      clearTimeout(retryTimeout);
    };
  }, [media, mediaKey]);

  return result.mediaKey === mediaKey ? result : NO_URI;
}
