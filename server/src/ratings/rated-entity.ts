import {Column} from 'typeorm';
import {INITIAL_RATING} from './elo.js';

/** The columns that pairing and voting maintain, for a dish and for an entry alike. */
export abstract class RatedEntity {
    @Column('float8', {default: INITIAL_RATING})
    rating: number;

    @Column('int', {default: 0})
    wins: number;

    @Column('int', {default: 0})
    losses: number;

    /** Matchups served, answered or not. An entry counts only those from its competition's pool. */
    @Column('int', {default: 0})
    serveCount: number;
}
