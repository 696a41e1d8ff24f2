import type {MigrationInterface, QueryRunner} from 'typeorm';

export class MaintainRatingCounts1799634128000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            -- Rounds halves up, as Math.round does. round() on float8 rounds them to even.
            CREATE FUNCTION round_rating(rating float8) RETURNS int LANGUAGE sql IMMUTABLE PARALLEL SAFE
            RETURN floor(rating + 0.5)::int;

            CREATE FUNCTION get_league_keys(region_id text, season_id uuid) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
            RETURN array_remove(ARRAY['worldwide', 'region:' || region_id, 'season:' || season_id::text], NULL);

            -- Moves one subject from its old leagues and rating to its new ones. Null keys mean "not ranked".
            CREATE FUNCTION move_rating_count(
                subject text, old_keys text[], old_rating float8, new_keys text[], new_rating float8
            ) RETURNS void LANGUAGE plpgsql AS $$
            DECLARE
                free_shard int := 0;
            BEGIN
                IF old_keys IS NOT DISTINCT FROM new_keys AND round_rating(old_rating) = round_rating(new_rating) THEN
                    RETURN;
                END IF;
                -- The transaction owns the shard until it ends, so writers neither wait nor deadlock.
                WHILE NOT pg_try_advisory_xact_lock(1, free_shard) LOOP
                    free_shard := free_shard + 1;
                END LOOP;
                INSERT INTO rating_counts (subject_type, league_key, rounded_rating, shard, count)
                SELECT subject, league_key, rounded_rating, free_shard, sum(change)
                FROM (
                    SELECT unnest(old_keys), round_rating(old_rating), -1
                    UNION ALL
                    SELECT unnest(new_keys), round_rating(new_rating), 1
                ) changes (league_key, rounded_rating, change)
                GROUP BY league_key, rounded_rating
                ON CONFLICT (subject_type, league_key, rounded_rating, shard)
                DO UPDATE SET count = rating_counts.count + excluded.count;
            END $$;

            CREATE FUNCTION count_dish_rating() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                PERFORM move_rating_count(
                    'dish',
                    CASE WHEN OLD.status = 'live' AND OLD.is_owner_active THEN get_league_keys(OLD.region_id, OLD.season_id) END,
                    OLD.rating,
                    CASE WHEN NEW.status = 'live' AND NEW.is_owner_active THEN get_league_keys(NEW.region_id, NEW.season_id) END,
                    NEW.rating
                );
                RETURN NULL;
            END $$;

            CREATE TRIGGER count_dish_rating
            AFTER INSERT OR DELETE OR UPDATE OF rating, status, is_owner_active, region_id, season_id ON dishes
            FOR EACH ROW EXECUTE FUNCTION count_dish_rating();

            CREATE FUNCTION count_chef_rating() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                PERFORM move_rating_count(
                    'chef',
                    CASE WHEN TG_OP <> 'INSERT' THEN ARRAY[OLD.league_key] END,
                    OLD.rating,
                    CASE WHEN TG_OP <> 'DELETE' THEN ARRAY[NEW.league_key] END,
                    NEW.rating
                );
                RETURN NULL;
            END $$;

            CREATE TRIGGER count_chef_rating AFTER INSERT OR DELETE OR UPDATE ON chef_ratings
            FOR EACH ROW EXECUTE FUNCTION count_chef_rating();
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            'DROP FUNCTION count_chef_rating, count_dish_rating, move_rating_count, get_league_keys, round_rating CASCADE',
        );
    }
}
