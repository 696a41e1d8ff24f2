import {Entity, Index, PrimaryColumn} from 'typeorm';
import type {SubjectType} from '../common/subject-types.js';

/**
 * A suffix of a folded display name or title, so that a search is one prefix range of the primary key however many
 * rows match. A name has a row for each character and a title for each word. Triggers maintain the table.
 */
@Entity('search_terms')
@Index('search_terms_subject_idx', ['subjectId'])
@Index('search_terms_word_prefixes_idx', {synchronize: false})
export class SearchTerm {
    @PrimaryColumn('text')
    subjectType: SubjectType;

    /** 0 for the whole text and 1 for a later suffix, which sorts after it. */
    @PrimaryColumn('int')
    tier: number;

    @PrimaryColumn('text', {collation: 'C'})
    term: string;

    @PrimaryColumn('uuid')
    subjectId: string;
}
