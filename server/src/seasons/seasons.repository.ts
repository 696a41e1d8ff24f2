import {Injectable} from '@nestjs/common';
import {DateTime} from 'luxon';
import sql from 'sql-template-tag';
import {Database} from '../database/database.js';
import type {Season} from './season.entity.js';

@Injectable()
export class SeasonsRepository {
    constructor(private readonly database: Database) {}

    async findOrCreateSeason(instant: Date): Promise<Season> {
        const start = DateTime.fromJSDate(instant, {zone: 'utc'}).startOf('quarter');
        await this.database.execute(sql`
            INSERT INTO seasons (name, starts_at, ends_at)
            VALUES (${`Q${start.quarter} ${start.year}`}, ${start.toJSDate()}, ${start.plus({quarters: 1}).toJSDate()})
            ON CONFLICT (starts_at) DO NOTHING`);
        return this.database.queryRow(sql`
            SELECT id, name, starts_at, ends_at FROM seasons WHERE starts_at = ${start.toJSDate()}`);
    }
}
