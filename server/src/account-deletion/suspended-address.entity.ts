import {Entity, PrimaryColumn} from 'typeorm';

/** The address of an account that was deleted while suspended. Its next account starts suspended. */
@Entity('suspended_addresses')
export class SuspendedAddress {
    /** Keyed hash, from which the address cannot be recovered without the server's secret. */
    @PrimaryColumn('text')
    emailHash: string;
}
