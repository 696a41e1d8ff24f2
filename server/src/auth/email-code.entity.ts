import {Column, Entity, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

@Entity('email_codes')
export class EmailCode {
    @PrimaryColumn('text')
    email: string;

    @Column('text')
    codeHash: string;

    @Column('int', {default: 0})
    attemptCount: number;

    @InstantColumn()
    expiresAt: Date;
}
