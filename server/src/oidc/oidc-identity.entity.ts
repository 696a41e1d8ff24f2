import {Column, Entity, ForeignKey, Index, PrimaryColumn} from 'typeorm';

/** Links an account at a provider to a user, so that signing in survives a change of email at the provider. */
@Entity('oidc_identities')
@Index('oidc_identities_user_idx', ['userId'])
export class OidcIdentity {
    @PrimaryColumn('text')
    issuer: string;

    @PrimaryColumn('text')
    subject: string;

    @Column('uuid')
    @ForeignKey('users', {onDelete: 'CASCADE'})
    userId: string;
}
