import { createStore } from 'zustand/vanilla';

/** The file that the system asked Pegwise to open. It waits here until an account is open. */
export const incomingFileStore = createStore<{ uri: string | null }>(() => ({ uri: null }));
