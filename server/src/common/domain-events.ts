import {Injectable} from '@nestjs/common';

interface DomainEventPayloads {
    userCreated: {userId: string; email: string};
    profileUpdated: {userId: string};
    sessionEnded: {userId: string; sessionId: string};
    /** A moderator suspended the user or hid their content, or undid either. */
    userModerated: {userId: string};
    userDeleted: {userId: string};
    userFollowed: {followerId: string; followeeId: string};
    blockChanged: {blockerId: string; blockedId: string};
    dishPosted: {dishId: string; ownerId: string; competitionIds: string[]};
    dishFailed: {dishId: string; ownerId: string};
    dishPublished: {dishId: string; ownerId: string};
    dishEdited: {dishId: string; ownerId: string};
    dishDeleted: {dishId: string; ownerId: string};
    dishFirstVoted: {dishId: string; ownerId: string};
    dishAutoHidden: {dishId: string; ownerId: string};
    competitionOpened: {competitionId: string};
    competitionClosed: {competitionId: string};
    entryRankChanged: {competitionId: string; dishId: string; ownerId: string; previousRank: number; rank: number};
    entryDisqualified: {competitionId: string; dishId: string; ownerId: string};
}

type EventName = keyof DomainEventPayloads;
export type DomainEvent<Name extends EventName> = DomainEventPayloads[Name];
type Listener<Name extends EventName> = (event: DomainEvent<Name>) => Promise<void>;

/**
 * Lets a feature react to another without an import between them. Listeners run in sequence inside the emitter's
 * transaction, so their writes commit or roll back with it. A listener with slow work enqueues a job.
 */
@Injectable()
export class DomainEvents {
    private readonly listeners: {[Name in EventName]?: Listener<Name>[]} = {};

    addListener<Name extends EventName>(name: Name, listener: Listener<Name>): void {
        const listeners: Listener<Name>[] = (this.listeners[name] ??= []);
        listeners.push(listener);
    }

    async emit<Name extends EventName>(name: Name, event: DomainEvent<Name>): Promise<void> {
        for (const listener of this.listeners[name] ?? []) {
            await listener(event);
        }
    }
}
