import {z} from 'zod';
import {apiErrorSchema} from '../common/api-error.js';
import {messageSchema, newMessageSchema} from '../messages/messages.schemas.js';
import {notificationSchema} from '../notifications/notifications.schemas.js';

export const clientFrameSchema = newMessageSchema.extend({type: z.literal('message.send')}).meta({id: 'ClientFrame'});

export const serverFrameSchema = z
    .discriminatedUnion('type', [
        z.object({type: z.literal('ack'), clientId: z.string(), message: messageSchema}),
        z.object({type: z.literal('error'), clientId: z.string().nullable(), error: apiErrorSchema}),
        z.object({type: z.literal('message.new'), message: messageSchema}),
        z.object({type: z.literal('notification.new'), notification: notificationSchema}),
        z.object({type: z.literal('sync')}),
        z.object({type: z.literal('heartbeat')}),
    ])
    .meta({id: 'ServerFrame'});
export type ServerFrame = z.input<typeof serverFrameSchema>;

export const socketFramesSchema = z.object({client: clientFrameSchema, server: serverFrameSchema});
