import type {MigrationInterface, QueryRunner} from 'typeorm';

export class IndexWordPrefixes1799644800000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            -- With each prefix as a key, an unfinished word is one lookup instead of a scan of the words that start with it.
            CREATE FUNCTION get_word_prefixes(term text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE COST 1000
            RETURN ARRAY(
                SELECT left(word, prefix_length)
                FROM string_to_table(term, ' ') word, generate_series(1, length(word)) prefix_length
            );

            -- Every search would have to read the pending list of fastupdate.
            CREATE INDEX search_terms_word_prefixes_idx ON search_terms USING gin (get_word_prefixes(term))
            WITH (fastupdate = off) WHERE subject_type = 'dish' AND tier = 0;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP FUNCTION get_word_prefixes CASCADE');
    }
}
