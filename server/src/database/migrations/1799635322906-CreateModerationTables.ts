import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateModerationTables1799635322906 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE TABLE "suspended_addresses" ("email_hash" text NOT NULL, CONSTRAINT "PK_acd362bf915497adca4747bad34" PRIMARY KEY ("email_hash"))`,
        );
        await queryRunner.query(
            `CREATE TYPE "public"."moderation_actions_type_enum" AS ENUM('hide', 'dismiss', 'suspend')`,
        );
        await queryRunner.query(
            `CREATE TABLE "moderation_actions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "case_id" uuid NOT NULL, "type" "public"."moderation_actions_type_enum" NOT NULL, "moderator_id" uuid, "suspension_reason" text, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "undone_by_id" uuid, "undone_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "PK_d259906fb4d2a5ef718f1f66e35" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "moderation_actions_undone_by_idx" ON "moderation_actions"  ("undone_by_id") `,
        );
        await queryRunner.query(
            `CREATE INDEX "moderation_actions_moderator_idx" ON "moderation_actions"  ("moderator_id") `,
        );
        await queryRunner.query(`CREATE INDEX "moderation_actions_case_idx" ON "moderation_actions"  ("case_id") `);
        await queryRunner.query(
            `CREATE INDEX "moderation_actions_recent_idx" ON "moderation_actions"  ("created_at", "id") `,
        );
        await queryRunner.query(
            `CREATE TYPE "public"."moderation_cases_target_type_enum" AS ENUM('dish', 'user', 'message')`,
        );
        await queryRunner.query(
            `CREATE TABLE "moderation_cases" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "target_type" "public"."moderation_cases_target_type_enum" NOT NULL, "target_id" uuid NOT NULL, "owner_id" uuid NOT NULL, "message_body" text, "opened_at" TIMESTAMP(3) WITH TIME ZONE, "priority" integer NOT NULL DEFAULT '1', CONSTRAINT "PK_459740d91f1b96e6cc910ad29e1" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "moderation_cases_queue_idx" ON "moderation_cases"  ("priority", "opened_at", "id") WHERE opened_at IS NOT NULL`,
        );
        await queryRunner.query(`CREATE INDEX "moderation_cases_owner_idx" ON "moderation_cases"  ("owner_id") `);
        await queryRunner.query(
            `CREATE UNIQUE INDEX "moderation_cases_target_key" ON "moderation_cases"  ("target_type", "target_id") `,
        );
        await queryRunner.query(
            `CREATE TYPE "public"."reports_reason_enum" AS ENUM('spam', 'offensive', 'not_homemade', 'other', 'abusive_text', 'duplicate_photo')`,
        );
        await queryRunner.query(`CREATE TYPE "public"."reports_state_enum" AS ENUM('open', 'actioned', 'dismissed')`);
        await queryRunner.query(
            `CREATE TABLE "reports" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "case_id" uuid NOT NULL, "reporter_id" uuid, "is_automatic" boolean NOT NULL DEFAULT false, "reason" "public"."reports_reason_enum" NOT NULL, "note" text NOT NULL, "matched_dish_id" uuid, "state" "public"."reports_state_enum" NOT NULL DEFAULT 'open', "action_id" uuid, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_d9013193989303580053c0b5ef6" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "reports_matched_dish_idx" ON "reports"  ("matched_dish_id") WHERE matched_dish_id IS NOT NULL`,
        );
        await queryRunner.query(`CREATE INDEX "reports_action_idx" ON "reports"  ("action_id") `);
        await queryRunner.query(`CREATE INDEX "reports_case_idx" ON "reports"  ("case_id", "state", "created_at") `);
        await queryRunner.query(
            `CREATE UNIQUE INDEX "reports_flag_key" ON "reports"  ("case_id", "reason", "note") WHERE is_automatic`,
        );
        await queryRunner.query(
            `CREATE UNIQUE INDEX "reports_reporter_case_key" ON "reports"  ("reporter_id", "case_id") `,
        );
        await queryRunner.query(
            `ALTER TABLE "moderation_actions" ADD CONSTRAINT "FK_6403804f5eb029bf85b08ff2797" FOREIGN KEY ("case_id") REFERENCES "moderation_cases"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "moderation_actions" ADD CONSTRAINT "FK_d891b13e150f7bf62e48f349d82" FOREIGN KEY ("moderator_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "moderation_actions" ADD CONSTRAINT "FK_ab5a8a956a052c552070cacfb2f" FOREIGN KEY ("undone_by_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "moderation_cases" ADD CONSTRAINT "FK_f9b8c01f3ce5e38e6bae861f854" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "reports" ADD CONSTRAINT "FK_a682c128870ee570acccda5abef" FOREIGN KEY ("case_id") REFERENCES "moderation_cases"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "reports" ADD CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead" FOREIGN KEY ("reporter_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "reports" ADD CONSTRAINT "FK_91a101fe7b815997107d50b07ba" FOREIGN KEY ("matched_dish_id") REFERENCES "dishes"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "reports" ADD CONSTRAINT "FK_3ecb2775f4ba36e8230548a6c2a" FOREIGN KEY ("action_id") REFERENCES "moderation_actions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "reports" DROP CONSTRAINT "FK_3ecb2775f4ba36e8230548a6c2a"`);
        await queryRunner.query(`ALTER TABLE "reports" DROP CONSTRAINT "FK_91a101fe7b815997107d50b07ba"`);
        await queryRunner.query(`ALTER TABLE "reports" DROP CONSTRAINT "FK_9459b9bf907a3807ef7143d2ead"`);
        await queryRunner.query(`ALTER TABLE "reports" DROP CONSTRAINT "FK_a682c128870ee570acccda5abef"`);
        await queryRunner.query(`ALTER TABLE "moderation_cases" DROP CONSTRAINT "FK_f9b8c01f3ce5e38e6bae861f854"`);
        await queryRunner.query(`ALTER TABLE "moderation_actions" DROP CONSTRAINT "FK_ab5a8a956a052c552070cacfb2f"`);
        await queryRunner.query(`ALTER TABLE "moderation_actions" DROP CONSTRAINT "FK_d891b13e150f7bf62e48f349d82"`);
        await queryRunner.query(`ALTER TABLE "moderation_actions" DROP CONSTRAINT "FK_6403804f5eb029bf85b08ff2797"`);
        await queryRunner.query(`DROP INDEX "public"."reports_reporter_case_key"`);
        await queryRunner.query(`DROP INDEX "public"."reports_flag_key"`);
        await queryRunner.query(`DROP INDEX "public"."reports_case_idx"`);
        await queryRunner.query(`DROP INDEX "public"."reports_action_idx"`);
        await queryRunner.query(`DROP INDEX "public"."reports_matched_dish_idx"`);
        await queryRunner.query(`DROP TABLE "reports"`);
        await queryRunner.query(`DROP TYPE "public"."reports_state_enum"`);
        await queryRunner.query(`DROP TYPE "public"."reports_reason_enum"`);
        await queryRunner.query(`DROP INDEX "public"."moderation_cases_target_key"`);
        await queryRunner.query(`DROP INDEX "public"."moderation_cases_owner_idx"`);
        await queryRunner.query(`DROP INDEX "public"."moderation_cases_queue_idx"`);
        await queryRunner.query(`DROP TABLE "moderation_cases"`);
        await queryRunner.query(`DROP TYPE "public"."moderation_cases_target_type_enum"`);
        await queryRunner.query(`DROP INDEX "public"."moderation_actions_recent_idx"`);
        await queryRunner.query(`DROP INDEX "public"."moderation_actions_case_idx"`);
        await queryRunner.query(`DROP INDEX "public"."moderation_actions_moderator_idx"`);
        await queryRunner.query(`DROP INDEX "public"."moderation_actions_undone_by_idx"`);
        await queryRunner.query(`DROP TABLE "moderation_actions"`);
        await queryRunner.query(`DROP TYPE "public"."moderation_actions_type_enum"`);
        await queryRunner.query(`DROP TABLE "suspended_addresses"`);
    }
}
