import type { AxiosAdapter } from 'axios';

import type { SocketFactory } from '@/realtime/socket';

/** How the app reaches its server. An entry point builds one and passes it to `App`. */
export interface ServerConnection {
  baseUrl: string;
  /** Replaces axios's network transport. */
  adapter?: AxiosAdapter;
  createSocket: SocketFactory;
}
