import {Injectable, type OnModuleInit} from '@nestjs/common';
import {DomainEvents} from '../common/domain-events.js';
import {UsersRepository} from './users.repository.js';

/** Makes devices drop cached responses that their user may no longer see, even devices that are offline right now. */
@Injectable()
export class CacheVersionsService implements OnModuleInit {
    constructor(
        private readonly events: DomainEvents,
        private readonly usersRepository: UsersRepository,
    ) {}

    onModuleInit(): void {
        this.events.addListener('blockChanged', ({blockerId, blockedId}) =>
            this.usersRepository.incrementCacheVersions([blockerId, blockedId]),
        );
        for (const name of ['userModerated', 'userDeleted'] as const) {
            this.events.addListener(name, async ({userId}) =>
                this.usersRepository.incrementCacheVersions(await this.usersRepository.lockThreadPeers(userId)),
            );
        }
    }
}
