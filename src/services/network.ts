import axios, {type AxiosInstance} from 'axios';
import {io} from 'socket.io-client';
import type {SocketEventName, SocketPayloads} from '../../domain/socketEvents';
import {SECOND_MS} from '../../domain/time';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type SocketEvent = {
  [Name in SocketEventName]: {name: Name; payload: SocketPayloads[Name]};
}[SocketEventName];

interface SocketOptions {
  getToken: () => string;
  onConnectionChange: () => void;
  onEvent: (event: SocketEvent) => void;
}

interface ServerSocket {
  isConnected: () => boolean;
  /**
   * The socket reconnects by itself after a network error, but not after the
   * server refused or closed it. This restarts it in that case.
   */
  resumeConnecting: () => void;
  closeSocket: () => void;
}

/** The two transports to one server. */
export interface Network {
  httpClient: AxiosInstance;
  openSocket: (options: SocketOptions) => ServerSocket;
}

function openSocket(
  apiUrl: string,
  {getToken, onConnectionChange, onEvent}: SocketOptions,
): ServerSocket {
  // Socket.IO would read a path in the URL as a namespace.
  const {origin, pathname} = new URL(apiUrl);
  const socket = io(origin, {
    path: pathname.replace(/\/*$/, '/socket.io'),
    transports: ['websocket'],
    timeout: REQUEST_TIMEOUT_MS,
    forceNew: true,
    auth: sendAuth => sendAuth({token: getToken()}),
  });
  socket.on('connect', onConnectionChange);
  socket.on('disconnect', onConnectionChange);
  socket.onAny((name: unknown, payload: unknown) =>
    onEvent({name, payload} as SocketEvent),
  );
  return {
    isConnected: () => socket.connected,
    resumeConnecting: () => {
      if (!socket.active) {
        socket.connect();
      }
    },
    closeSocket: () => void socket.off().offAny().disconnect(),
  };
}

export function createNetwork(apiUrl: string): Network {
  return {
    httpClient: axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS}),
    openSocket: options => openSocket(apiUrl, options),
  };
}
