import { createLiveEntitlementService } from '../../services/account/liveEntitlement';

const ENTITLEMENT = {
  userId: 'user-1',
  active: false,
  plan: 'free',
  expiresAt: null,
  checkedAt: '2027-03-10T10:00:00.000Z',
};

interface MockSocket {
  send: jest.Mock;
  close: jest.Mock;
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;
}

function connect() {
  const socket: MockSocket = { send: jest.fn(), close: jest.fn() };
  const createSocket = jest.fn(() => socket);
  Object.assign(globalThis, { WebSocket: createSocket });
  const listener = { onEntitlement: jest.fn(), onClose: jest.fn() };
  const service = createLiveEntitlementService('https://api.example.com');
  return { socket, createSocket, listener, disconnect: service.connect('secret', listener) };
}

it('sends the token as the first message and not in the URL', () => {
  const { socket, createSocket } = connect();

  socket.onopen?.();

  expect(createSocket).toHaveBeenCalledWith('wss://api.example.com/entitlement/live');
  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it('reports a pushed entitlement', () => {
  const { socket, listener } = connect();

  socket.onmessage?.({ data: JSON.stringify(ENTITLEMENT) });

  expect(listener.onEntitlement).toHaveBeenCalledWith(ENTITLEMENT);
});

it.each(['{"active":true}', 'not json'])('ignores the message %s', (data) => {
  const { socket, listener } = connect();

  socket.onmessage?.({ data });

  expect(listener.onEntitlement).not.toHaveBeenCalled();
});

it.each([
  [4401, 'unauthorized'],
  [4408, 'disconnected'],
  [1006, 'disconnected'],
  [1012, 'disconnected'],
])('reports close code %i as %s', (code, expectedReason) => {
  const { socket, listener } = connect();

  socket.onclose?.({ code });

  expect(listener.onClose).toHaveBeenCalledWith(expectedReason);
});

it('reports nothing after disconnecting', () => {
  const { socket, listener, disconnect } = connect();

  disconnect();
  socket.onmessage?.({ data: JSON.stringify(ENTITLEMENT) });
  socket.onclose?.({ code: 1000 });

  expect(listener.onEntitlement).not.toHaveBeenCalled();
  expect(listener.onClose).not.toHaveBeenCalled();
});

it('closes a socket that Android opens after the disconnect, without sending the token', () => {
  const { socket, disconnect } = connect();

  disconnect();
  socket.onopen?.();

  expect(socket.close).toHaveBeenCalledTimes(2);
  expect(socket.send).not.toHaveBeenCalled();
});
