import {Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** A single-use code that only the app which holds the PKCE verifier can exchange for a session. */
@Entity('oidc_grants')
export class OidcGrant {
    @PrimaryColumn('text')
    codeHash: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    userId: string;

    @Column('text')
    appCodeChallenge: string;

    @InstantColumn()
    expiresAt: Date;
}
