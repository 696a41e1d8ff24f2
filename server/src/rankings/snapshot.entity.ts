import {Entity} from 'typeorm';
import {InstantColumn} from '../database/columns.js';

/** One row for each week whose standings are stored. Inserting it claims the week for one instance. */
@Entity('snapshots')
export class Snapshot {
    /** Monday at 00:00 UTC. */
    @InstantColumn({primary: true})
    weekOf: Date;
}
