import sql, {raw, type Sql} from 'sql-template-tag';

/** True while the competition is open or voting. */
export function isCompetitionRunning(alias: string, now: Date): Sql {
    const competition = raw(alias);
    return sql`(
        ${competition}.opens_at <= ${now} AND ${competition}.voting_ends_at > ${now} AND ${competition}.finalized_at IS NULL
    )`;
}

export function isCompetitionClosed(alias: string, now: Date): Sql {
    const competition = raw(alias);
    return sql`(${competition}.voting_ends_at <= ${now} OR ${competition}.finalized_at IS NOT NULL)`;
}
