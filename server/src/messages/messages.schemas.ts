import {z} from 'zod';
import {createPageQuerySchema, createPageSchema} from '../common/pagination.js';
import {createTextSchema, idSchema, instantOutputSchema} from '../common/schemas.js';
import {unreadCountSchema} from '../notifications/unread-count.schemas.js';
import {userSummarySchema} from '../summaries/summaries.schemas.js';

const sequenceSchema = z.int32().min(0);
/** An empty parameter counts as absent. Coercion alone would turn it into sequence 0. */
const sequenceParameterSchema = z.preprocess(
    value => (value === '' ? undefined : value),
    z.coerce.number().pipe(sequenceSchema).optional(),
);

export const newMessageSchema = z.object({
    clientId: idSchema,
    recipientId: idSchema,
    body: createTextSchema({minLength: 1, maxLength: 1000, isMultiline: true}),
});
export type NewMessage = z.output<typeof newMessageSchema>;

export const messageSchema = z
    .object({
        id: z.string(),
        threadId: z.string(),
        sequence: z.int().describe('Counts from 1 within the thread, without gaps'),
        senderId: z.string(),
        recipientId: z.string(),
        clientId: z.string(),
        body: z.string().nullable().describe('Null when a moderator has hidden the message'),
        createdAt: instantOutputSchema,
    })
    .meta({id: 'Message'});
export type MessageResponse = z.input<typeof messageSchema>;

export const messagesQuerySchema = createPageQuerySchema(z.never())
    .pick({limit: true})
    .extend({before: sequenceParameterSchema, after: sequenceParameterSchema})
    .refine(({before, after}) => before === undefined || after === undefined, 'before and after exclude each other');
export type MessagesQuery = z.output<typeof messagesQuerySchema>;

export const messagePageSchema = createPageSchema(messageSchema);

export const threadRequestSchema = z.object({peerId: idSchema});
export type ThreadRequest = z.output<typeof threadRequestSchema>;

export const threadSchema = z.object({id: z.string(), peer: userSummarySchema}).meta({id: 'Thread'});
export type ThreadResponse = z.input<typeof threadSchema>;

const threadSummarySchema = threadSchema
    .extend({
        lastMessage: messageSchema.pick({senderId: true, body: true, createdAt: true}),
        unreadCount: unreadCountSchema.shape.unreadCount,
    })
    .meta({id: 'ThreadSummary'});
export type ThreadSummary = z.input<typeof threadSummarySchema>;

export const threadPageSchema = createPageSchema(threadSummarySchema);

export const readPositionSchema = z.object({sequence: sequenceSchema});
export type ReadPosition = z.output<typeof readPositionSchema>;
