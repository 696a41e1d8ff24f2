import type {MigrationInterface, QueryRunner} from 'typeorm';

export class RankEntries1799634731700 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE INDEX entries_rank_idx ON entries (competition_id, (-rating), (-wins), created_at, id)
            WHERE status = 'active';

            CREATE INDEX entries_vote_count_idx ON entries (competition_id, (wins + losses), id)
            WHERE status = 'active';

            CREATE FUNCTION count_entry_rating() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                PERFORM move_rating_count(
                    'entry',
                    CASE WHEN OLD.status = 'active' THEN ARRAY['competition:' || OLD.competition_id] END,
                    OLD.rating,
                    CASE WHEN NEW.status = 'active' THEN ARRAY['competition:' || NEW.competition_id] END,
                    NEW.rating
                );
                RETURN NULL;
            END $$;

            CREATE TRIGGER count_entry_rating AFTER INSERT OR DELETE OR UPDATE OF rating, status ON entries
            FOR EACH ROW EXECUTE FUNCTION count_entry_rating();
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP FUNCTION count_entry_rating CASCADE;
            DROP INDEX entries_rank_idx, entries_vote_count_idx;
            DELETE FROM rating_counts WHERE subject_type = 'entry';
        `);
    }
}
