import {Column, Entity, PrimaryColumn} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** A sign-in between the redirect to the provider and the provider's callback. */
@Entity('oidc_flows')
export class OidcFlow {
    @PrimaryColumn('text')
    state: string;

    @Column('text')
    providerId: string;

    @Column('text')
    nonce: string;

    @Column('text')
    codeVerifier: string;

    @Column('text')
    appRedirectUri: string;

    @Column('text')
    appState: string;

    @Column('text')
    appCodeChallenge: string;

    @InstantColumn()
    expiresAt: Date;
}
