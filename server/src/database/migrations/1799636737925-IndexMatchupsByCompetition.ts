import type {MigrationInterface, QueryRunner} from 'typeorm';

export class IndexMatchupsByCompetition1799636737925 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE INDEX "matchups_competition_idx" ON "matchups"  ("competition_id") WHERE competition_id IS NOT NULL`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`DROP INDEX "public"."matchups_competition_idx"`);
    }
}
