import { io } from 'socket.io-client';

import type { TokenSource } from '../api/client';

export interface ChangeSocket {
  /** Does nothing while connected or reconnecting. */
  connect(): void;
  disconnect(): void;
}

/** Listens for the server's `changed` event, which carries the account's latest cursor. */
export function createChangeSocket(
  apiUrl: string,
  tokens: TokenSource,
  onChanged: (cursor: number) => void,
): ChangeSocket {
  // Long polling would need sticky sessions across server processes.
  const socket = io(apiUrl, { transports: ['websocket'], autoConnect: false, forceNew: true });
  socket.on('changed', (event: { cursor: number }) => onChanged(event.cursor));
  // Events sent while disconnected are lost, so any revision may be new.
  socket.on('connect', () => onChanged(Infinity));
  return {
    connect() {
      socket.auth = { token: tokens.getAccessToken() };
      if (!socket.active) socket.connect();
    },
    disconnect: () => void socket.disconnect(),
  };
}
