import {Body, Controller, Get, Put, Query} from '@nestjs/common';
import {CurrentUser} from '../auth/access.decorators.js';
import type {AuthenticatedUser} from '../auth/authenticated-user.js';
import {IdParam, RespondEmpty, RespondWith} from '../common/http.decorators.js';
import {type NewestFirstQuery, newestFirstQuerySchema, type Page} from '../common/pagination.js';
import {
    notificationPageSchema,
    type NotificationResponse,
    type ReadRange,
    readRangeSchema,
} from './notifications.schemas.js';
import {NotificationsService} from './notifications.service.js';
import {type UnreadCount, unreadCountSchema} from './unread-count.schemas.js';

@Controller('notifications')
export class NotificationsController {
    constructor(private readonly notificationsService: NotificationsService) {}

    @Get()
    @RespondWith(notificationPageSchema)
    listNotifications(
        @CurrentUser() user: AuthenticatedUser,
        @Query({schema: newestFirstQuerySchema}) query: NewestFirstQuery,
    ): Promise<Page<NotificationResponse>> {
        return this.notificationsService.listNotifications(user.id, query);
    }

    @Get('unread-count')
    @RespondWith(unreadCountSchema)
    countUnreadNotifications(@CurrentUser() user: AuthenticatedUser): Promise<UnreadCount> {
        return this.notificationsService.countUnreadNotifications(user.id);
    }

    @Put('read')
    @RespondEmpty()
    markNotificationsRead(
        @CurrentUser() user: AuthenticatedUser,
        @Body({schema: readRangeSchema}) {until}: ReadRange,
    ): Promise<void> {
        return this.notificationsService.markNotificationsRead(user.id, until);
    }

    @Put(':id/read')
    @RespondEmpty()
    markNotificationRead(@CurrentUser() user: AuthenticatedUser, @IdParam() notificationId: string): Promise<void> {
        return this.notificationsService.markNotificationRead(user.id, notificationId);
    }
}
