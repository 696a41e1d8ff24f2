import type {MigrationInterface, QueryRunner} from 'typeorm';

export class StoreStandings1799634909950 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE TABLE "season_standings" ("season_id" uuid NOT NULL, "subject_id" uuid NOT NULL, "subject_type" text NOT NULL, "rank" integer NOT NULL, "rating" double precision NOT NULL, "wins" integer, "losses" integer, CONSTRAINT "PK_8dccf52168444c92ecaf481ee2c" PRIMARY KEY ("season_id", "subject_id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "season_standings_rating_idx" ON "season_standings"  ("season_id", "subject_type", "rating", "subject_id") `,
        );
        await queryRunner.query(
            `CREATE TABLE "snapshots" ("week_of" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_676702785f75a6c2572c2ef5ca7" PRIMARY KEY ("week_of"))`,
        );
        await queryRunner.query(
            `CREATE TABLE "weekly_standings" ("week_of" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "subject_id" uuid NOT NULL, "worldwide_rank" integer NOT NULL, "region_id" text, "regional_rank" integer, "season_id" uuid, "season_rank" integer, CONSTRAINT "PK_f223bc207d18d7109b9ee0c0903" PRIMARY KEY ("week_of", "subject_id"))`,
        );
        await queryRunner.query(`ALTER TABLE "seasons" ADD "is_final" boolean NOT NULL DEFAULT false`);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "seasons" DROP COLUMN "is_final"`);
        await queryRunner.query(`DROP TABLE "weekly_standings"`);
        await queryRunner.query(`DROP TABLE "snapshots"`);
        await queryRunner.query(`DROP INDEX "public"."season_standings_rating_idx"`);
        await queryRunner.query(`DROP TABLE "season_standings"`);
    }
}
