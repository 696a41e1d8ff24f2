import type {MigrationInterface, QueryRunner} from 'typeorm';

export class AddCacheVersion1799636600000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "users" ADD "cache_version" integer NOT NULL DEFAULT '0'`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('ALTER TABLE "users" DROP COLUMN "cache_version"');
    }
}
