import type {MigrationInterface, QueryRunner} from 'typeorm';

export class MaintainDiscoverTables1799634756000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE EXTENSION IF NOT EXISTS unaccent;

            -- Removes case, diacritics and apostrophes, and turns other ASCII punctuation into single spaces.
            CREATE FUNCTION fold_search_text(value text) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
            RETURN trim(regexp_replace(
                replace(lower(unaccent('unaccent', normalize(value, NFKC))), '''', ''), '[[:space:]!-/:-@[-\`{-~]+', ' ', 'g'
            ));

            -- Scripts from Thai (U+0E00) upward include those without spaces, so each of their characters starts a word.
            CREATE FUNCTION get_search_terms(value text, is_per_character boolean) RETURNS TABLE (tier int, term text)
            LANGUAGE sql STABLE PARALLEL SAFE AS $$
                SELECT DISTINCT least(start - 1, 1), substr(folded, start, 120)
                FROM fold_search_text(value) folded, generate_series(1, least(length(folded), 120)) start
                WHERE substr(folded, start, 1) <> ' ' AND (
                    is_per_character OR start = 1 OR substr(folded, start - 1, 1) = ' ' OR ascii(substr(folded, start, 1)) >= 3584
                )
            $$;

            CREATE FUNCTION index_chef_name() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                DELETE FROM search_terms WHERE subject_id = OLD.id;
                INSERT INTO search_terms (subject_type, tier, term, subject_id)
                SELECT 'chef', tier, term, NEW.id FROM get_search_terms(NEW.display_name, true);
                RETURN NULL;
            END $$;

            CREATE TRIGGER index_chef_name AFTER INSERT OR DELETE OR UPDATE OF display_name ON users
            FOR EACH ROW EXECUTE FUNCTION index_chef_name();

            CREATE FUNCTION index_dish_title() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                DELETE FROM search_terms WHERE subject_id = OLD.id;
                INSERT INTO search_terms (subject_type, tier, term, subject_id)
                SELECT 'dish', tier, term, NEW.id FROM get_search_terms(NEW.title, false);
                RETURN NULL;
            END $$;

            CREATE TRIGGER index_dish_title AFTER INSERT OR DELETE OR UPDATE OF title ON dishes
            FOR EACH ROW EXECUTE FUNCTION index_dish_title();

            CREATE FUNCTION insert_dish_location() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                INSERT INTO dish_locations (dish_id, city_id, created_at)
                SELECT NEW.id, city_id, NEW.created_at FROM users WHERE id = NEW.owner_id;
                RETURN NULL;
            END $$;

            CREATE TRIGGER insert_dish_location AFTER INSERT ON dishes FOR EACH ROW EXECUTE FUNCTION insert_dish_location();

            CREATE FUNCTION move_dish_locations() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                UPDATE dish_locations SET city_id = NEW.city_id WHERE dish_id IN (SELECT id FROM dishes WHERE owner_id = NEW.id);
                RETURN NULL;
            END $$;

            CREATE TRIGGER move_dish_locations AFTER UPDATE OF city_id ON users
            FOR EACH ROW WHEN (OLD.city_id IS DISTINCT FROM NEW.city_id) EXECUTE FUNCTION move_dish_locations();
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP FUNCTION move_dish_locations, insert_dish_location, index_dish_title, index_chef_name,
                get_search_terms, fold_search_text CASCADE`);
    }
}
