import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateFeedbackTables1799635393642 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE TABLE "reaction_counts" ("dish_id" uuid NOT NULL, "type" text NOT NULL, "count" integer NOT NULL, CONSTRAINT "PK_7877e205b15263df4c3e745a213" PRIMARY KEY ("dish_id", "type"))`,
        );
        await queryRunner.query(
            `CREATE TYPE "public"."reactions_type_enum" AS ENUM('beautiful_plating', 'great_story', 'bold_idea', 'would_cook')`,
        );
        await queryRunner.query(
            `CREATE TABLE "reactions" ("dish_id" uuid NOT NULL, "voter_id" uuid NOT NULL, "type" "public"."reactions_type_enum" NOT NULL, CONSTRAINT "PK_e1ee29032f98e44874408f0c1bd" PRIMARY KEY ("dish_id", "voter_id"))`,
        );
        await queryRunner.query(`CREATE INDEX "reactions_voter_idx" ON "reactions"  ("voter_id") `);
        await queryRunner.query(
            `CREATE TABLE "recipes" ("dish_id" uuid NOT NULL, "ingredients" text array NOT NULL, "steps" text array NOT NULL, CONSTRAINT "PK_79419fe14c32f83cc2a48d7ca27" PRIMARY KEY ("dish_id"))`,
        );
        await queryRunner.query(
            `CREATE TABLE "bookmarks" ("dish_id" uuid NOT NULL, "user_id" uuid NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_0a062968dac8c0baaa90c08571e" PRIMARY KEY ("dish_id", "user_id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "bookmarks_user_idx" ON "bookmarks"  ("user_id", "created_at", "dish_id") `,
        );
        await queryRunner.query(`CREATE INDEX "votes_voter_winner_idx" ON "votes"  ("voter_id", "winner_dish_id") `);
        await queryRunner.query(
            `ALTER TABLE "reaction_counts" ADD CONSTRAINT "FK_eaa8aceba00ee2823d71fe6f076" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "reactions" ADD CONSTRAINT "FK_f58d96938522cf160c8ed3208c9" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "reactions" ADD CONSTRAINT "FK_33f041a0c9b692f1928e88dffdc" FOREIGN KEY ("voter_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "recipes" ADD CONSTRAINT "FK_79419fe14c32f83cc2a48d7ca27" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "bookmarks" ADD CONSTRAINT "FK_a6953f3614758859aa60597b1d0" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "bookmarks" ADD CONSTRAINT "FK_58a0fbaee65cd8959a870ee678c" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "bookmarks" DROP CONSTRAINT "FK_58a0fbaee65cd8959a870ee678c"`);
        await queryRunner.query(`ALTER TABLE "bookmarks" DROP CONSTRAINT "FK_a6953f3614758859aa60597b1d0"`);
        await queryRunner.query(`ALTER TABLE "recipes" DROP CONSTRAINT "FK_79419fe14c32f83cc2a48d7ca27"`);
        await queryRunner.query(`ALTER TABLE "reactions" DROP CONSTRAINT "FK_33f041a0c9b692f1928e88dffdc"`);
        await queryRunner.query(`ALTER TABLE "reactions" DROP CONSTRAINT "FK_f58d96938522cf160c8ed3208c9"`);
        await queryRunner.query(`ALTER TABLE "reaction_counts" DROP CONSTRAINT "FK_eaa8aceba00ee2823d71fe6f076"`);
        await queryRunner.query(`DROP INDEX "public"."votes_voter_winner_idx"`);
        await queryRunner.query(`DROP INDEX "public"."bookmarks_user_idx"`);
        await queryRunner.query(`DROP TABLE "bookmarks"`);
        await queryRunner.query(`DROP TABLE "recipes"`);
        await queryRunner.query(`DROP INDEX "public"."reactions_voter_idx"`);
        await queryRunner.query(`DROP TABLE "reactions"`);
        await queryRunner.query(`DROP TYPE "public"."reactions_type_enum"`);
        await queryRunner.query(`DROP TABLE "reaction_counts"`);
    }
}
