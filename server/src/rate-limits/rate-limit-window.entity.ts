import {Column, Entity, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

@Entity('rate_limit_windows')
export class RateLimitWindow {
    /** Keyed hash of the limit's name and subject, so that the table holds no email or IP address. */
    @PrimaryColumn('text')
    key: string;

    @Column('int')
    requestCount: number;

    @InstantColumn()
    expiresAt: Date;
}
