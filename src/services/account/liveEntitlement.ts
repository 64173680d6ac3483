/** The WebSocket on which the server pushes entitlement changes. */
import * as v from 'valibot';

import { entitlementSchema } from '../../types/records';
import type { LiveEntitlementService } from '../../types/services/account';

const CLOSE_CODE_UNAUTHORIZED = 4401;

const messageSchema = v.pipe(v.string(), v.parseJson(), entitlementSchema);

export function createLiveEntitlementService(serverUrl: string): LiveEntitlementService {
  return {
    connect(token, { onEntitlement, onClose }) {
      const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/entitlement/live`);
      // The token is a message because proxies log URLs.
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => {
        const message = v.safeParse(messageSchema, data);
        if (message.success) onEntitlement(message.output);
      };
      // A close event follows every error event.
      socket.onclose = ({ code }) =>
        onClose(code === CLOSE_CODE_UNAUTHORIZED ? 'unauthorized' : 'disconnected');

      return () => {
        // Android ignores close() on a socket that is still connecting, and opens it later.
        socket.onopen = () => socket.close();
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
