import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import {publishSocketEvent} from './socket-events.js';

@Injectable()
export class SocketEventsRepository {
    constructor(private readonly database: Database) {}

    async publishSync(userIds: string[]): Promise<void> {
        await this.database.execute(sql`
            SELECT ${publishSocketEvent('sync', sql`user_id`)} FROM unnest(${userIds}::uuid[]) user_id`);
    }
}
