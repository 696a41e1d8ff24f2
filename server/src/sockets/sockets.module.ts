import {Module} from '@nestjs/common';
import {AuthModule} from '../auth/auth.module.js';
import {MessagesModule} from '../messages/messages.module.js';
import {NotificationsModule} from '../notifications/notifications.module.js';
import {SocketEventListener} from './socket-event-listener.js';
import {SocketEventsRepository} from './socket-events.repository.js';
import {SocketFramesService} from './socket-frames.service.js';
import {SocketHub} from './socket-hub.js';
import {SocketServer} from './socket-server.js';
import {SocketsController} from './sockets.controller.js';

@Module({
    imports: [AuthModule, MessagesModule, NotificationsModule],
    controllers: [SocketsController],
    providers: [SocketEventListener, SocketEventsRepository, SocketFramesService, SocketHub, SocketServer],
})
export class SocketsModule {}
