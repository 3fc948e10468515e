import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { incomingFileStore } from '@/services/sharing/incomingFile';

/** Opens the import screen for a file that the system hands over, as soon as `canNavigate`. */
export function useIncomingFile(canNavigate: boolean): void {
  const uri = useStore(incomingFileStore, (state) => state.uri);
  useEffect(() => {
    if (uri === null || !canNavigate) return;
    incomingFileStore.setState({ uri: null });
    router.push({ pathname: '/project/import', params: { uri } });
  }, [uri, canNavigate]);
}
