import {io} from 'socket.io-client';
import type {NotificationMessage} from 'types/generated/api';

export interface ConnectionOptions {
  readToken: () => Promise<string | null>;
  /** Called for the first connection and for each reconnection. */
  onConnect: () => void;
  onFlightChange: (flightId: string) => void;
  onNotification: (message: NotificationMessage) => void;
}

export interface LiveConnection {
  isConnected: () => boolean;
  disconnect: () => void;
}

/** The server's events for the signed-in account. */
export interface LiveUpdates {
  connect: (options: ConnectionOptions) => LiveConnection;
}

export function createSocketLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    connect({readToken, onConnect, onFlightChange, onNotification}) {
      const socket = io(apiUrl, {
        transports: ['websocket'],
        forceNew: true,
        auth: sendAuth => void readToken().then(token => sendAuth({token})),
      });
      socket.on('connect', onConnect);
      socket.on('flightChanged', ({flightId}: {flightId: string}) => onFlightChange(flightId));
      socket.on('notification', onNotification);
      return {isConnected: () => socket.connected, disconnect: () => socket.disconnect()};
    },
  };
}
