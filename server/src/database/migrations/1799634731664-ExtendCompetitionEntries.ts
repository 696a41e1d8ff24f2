import type {MigrationInterface, QueryRunner} from 'typeorm';

export class ExtendCompetitionEntries1799634731664 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "entries" DROP CONSTRAINT "FK_3b33273756bec42b0f3da1c204f"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP CONSTRAINT "FK_828014a96481ebcaca82d4db146"`);
        await queryRunner.query(
            `CREATE TABLE "entry_refusals" ("dish_id" uuid NOT NULL, "competition_id" uuid NOT NULL, "code" text NOT NULL, CONSTRAINT "PK_300c6bad0f04041ec3fd8185ecf" PRIMARY KEY ("dish_id", "competition_id"))`,
        );
        await queryRunner.query(`ALTER TABLE "competitions" ADD "announced_at" TIMESTAMP(3) WITH TIME ZONE`);
        await queryRunner.query(`ALTER TABLE "entries" ADD "region_id" text`);
        await queryRunner.query(`ALTER TABLE "entries" ADD "disqualification_reason" text`);
        await queryRunner.query(`ALTER TABLE "entries" ADD "previous_rank" integer`);
        await queryRunner.query(`ALTER TABLE "entries" ADD "rank_alerted_at" TIMESTAMP(3) WITH TIME ZONE`);
        await queryRunner.query(`ALTER TABLE "entries" ALTER COLUMN "dish_id" DROP NOT NULL`);
        await queryRunner.query(`ALTER TABLE "entries" ALTER COLUMN "owner_id" DROP NOT NULL`);
        await queryRunner.query(`ALTER TYPE "public"."entries_status_enum" ADD VALUE 'pending'`);
        await queryRunner.query(
            `CREATE INDEX "entries_created_at_idx" ON "entries"  ("competition_id", "status", "created_at", "id") `,
        );
        await queryRunner.query(
            `ALTER TABLE "entry_refusals" ADD CONSTRAINT "FK_fb2817a0138ac43d68677a384a1" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "entries" ADD CONSTRAINT "FK_3b33273756bec42b0f3da1c204f" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "entries" ADD CONSTRAINT "FK_828014a96481ebcaca82d4db146" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "entries" DROP CONSTRAINT "FK_828014a96481ebcaca82d4db146"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP CONSTRAINT "FK_3b33273756bec42b0f3da1c204f"`);
        await queryRunner.query(`ALTER TABLE "entry_refusals" DROP CONSTRAINT "FK_fb2817a0138ac43d68677a384a1"`);
        await queryRunner.query(`DROP INDEX "public"."entries_created_at_idx"`);
        await queryRunner.query(
            `CREATE TYPE "public"."entries_status_enum_old" AS ENUM('active', 'withdrawn', 'disqualified')`,
        );
        await queryRunner.query(
            `ALTER TABLE "entries" ALTER COLUMN "status" TYPE "public"."entries_status_enum_old" USING "status"::"text"::"public"."entries_status_enum_old"`,
        );
        await queryRunner.query(`DROP TYPE "public"."entries_status_enum"`);
        await queryRunner.query(`ALTER TYPE "public"."entries_status_enum_old" RENAME TO "entries_status_enum"`);
        await queryRunner.query(`ALTER TABLE "entries" ALTER COLUMN "owner_id" SET NOT NULL`);
        await queryRunner.query(`ALTER TABLE "entries" ALTER COLUMN "dish_id" SET NOT NULL`);
        await queryRunner.query(`ALTER TABLE "entries" DROP COLUMN "rank_alerted_at"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP COLUMN "previous_rank"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP COLUMN "disqualification_reason"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP COLUMN "region_id"`);
        await queryRunner.query(`ALTER TABLE "competitions" DROP COLUMN "announced_at"`);
        await queryRunner.query(`DROP TABLE "entry_refusals"`);
        await queryRunner.query(
            `ALTER TABLE "entries" ADD CONSTRAINT "FK_828014a96481ebcaca82d4db146" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "entries" ADD CONSTRAINT "FK_3b33273756bec42b0f3da1c204f" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
    }
}
