import type {MigrationInterface, QueryRunner} from 'typeorm';

/** A competition's entry count becomes one row per shard, instead of a sum over all of its ratings. */
export class CountEntries1799644900000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        // CREATE TRIGGER blocks writes to `entries` until the commit, so the INSERT misses none.
        await queryRunner.query(`
            CREATE FUNCTION count_entry() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                PERFORM move_rating_count(
                    'entry_total',
                    CASE WHEN OLD.status = 'active' THEN ARRAY['competition:' || OLD.competition_id] END,
                    0,
                    CASE WHEN NEW.status = 'active' THEN ARRAY['competition:' || NEW.competition_id] END,
                    0
                );
                RETURN NULL;
            END $$;

            CREATE TRIGGER count_entry AFTER INSERT OR DELETE OR UPDATE OF status ON entries
            FOR EACH ROW EXECUTE FUNCTION count_entry();

            INSERT INTO rating_counts (subject_type, league_key, rounded_rating, shard, count)
            SELECT 'entry_total', 'competition:' || competition_id, 0, 0, count(*)
            FROM entries WHERE status = 'active' GROUP BY competition_id;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP FUNCTION count_entry CASCADE;
            DELETE FROM rating_counts WHERE subject_type = 'entry_total';
        `);
    }
}
