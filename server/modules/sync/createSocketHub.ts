import {CHANGE_EVENT_NAME, type ChangeEvent} from '@core/api/schemas/sync';
import type {Change, ServerContext} from '@server/context';
import {createAdapter} from '@socket.io/postgres-adapter';
import type {Server as HttpServer} from 'node:http';
import {Server, type DefaultEventsMap} from 'socket.io';
import {authenticateToken} from '../access/authenticateToken';
import {createAdapterPool} from './createAdapterPool';
import {incrementRevision} from './revisions';

// Clients send nothing but their handshake.
const MAX_CLIENT_MESSAGE_BYTES = 4096;

type EmittedEvents = {[CHANGE_EVENT_NAME]: (event: ChangeEvent) => void};

type SocketHub = {
  broadcastChange(change: Change): Promise<void>;
  /** Closes the member's sockets on every process. The app reconnects with its current access. */
  disconnectMember(memberId: string): void;
  /** Closes this process's sockets, which would otherwise keep the HTTP server open. */
  disconnectAll(): void;
  close(): Promise<void>;
};

function getAdminChannel(facilityId: string): string {
  return `${facilityId}:admins`;
}

export function createSocketHub(
  context: ServerContext,
  httpServer: HttpServer,
): SocketHub {
  const adapterPool = createAdapterPool(context);
  const io = new Server<
    DefaultEventsMap,
    EmittedEvents,
    DefaultEventsMap,
    {channels: string[]}
  >(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
    adapter: createAdapter(adapterPool, {
      errorHandler: error =>
        context.logger.warn({error}, 'Socket adapter error'),
    }),
  });

  io.use((socket, next) => {
    authenticateToken(context, socket.handshake.auth.token).then(
      ({member, facility}) => {
        socket.data.channels = [
          facility.id,
          member.id,
          ...(member.role === 'admin' ? [getAdminChannel(facility.id)] : []),
        ];
        next();
      },
      () => next(new Error('Socket authentication failed')),
    );
  });
  io.on('connection', socket => socket.join(socket.data.channels));

  return {
    async broadcastChange(change): Promise<void> {
      const {facilityId, topic, caseId, memberIds} = change;
      const revision = await incrementRevision(context, change);
      io.to(
        memberIds ? [getAdminChannel(facilityId), ...memberIds] : facilityId,
      ).emit(CHANGE_EVENT_NAME, {topic, revision, caseId});
    },
    disconnectMember: memberId => io.in(memberId).disconnectSockets(true),
    disconnectAll: () => io.engine.close(),
    async close(): Promise<void> {
      await io.close();
      await adapterPool.end();
    },
  };
}
