import type {MigrationInterface, QueryRunner} from 'typeorm';

export class IndexPerceptualHashes1799635324036 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            -- The four 16-bit segments of a hash, each prefixed with its index.
            CREATE FUNCTION get_hash_segments(hash bigint) RETURNS int[] LANGUAGE sql IMMUTABLE PARALLEL SAFE
            RETURN ARRAY[
                (hash & 65535)::int,
                ((1 << 16) | ((hash >> 16) & 65535))::int,
                ((2 << 16) | ((hash >> 32) & 65535))::int,
                ((3 << 16) | ((hash >> 48) & 65535))::int
            ];

            CREATE INDEX media_hash_segments_idx ON media USING gin (get_hash_segments(perceptual_hash))
            WITH (fastupdate = off);
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP FUNCTION get_hash_segments CASCADE');
    }
}
