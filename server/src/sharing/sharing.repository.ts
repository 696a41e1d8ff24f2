import {Injectable} from '@nestjs/common';
import sql from 'sql-template-tag';
import {isDishListed} from '../common/visibility.js';
import {Database} from '../database/database.js';

@Injectable()
export class SharingRepository {
    constructor(private readonly database: Database) {}

    findListedDish(dishId: string): Promise<{title: string; mediaKey: string} | undefined> {
        return this.database.queryOptionalRow(sql`
            SELECT title, media_key FROM dishes WHERE id = ${dishId} AND ${isDishListed('dishes')}`);
    }
}
