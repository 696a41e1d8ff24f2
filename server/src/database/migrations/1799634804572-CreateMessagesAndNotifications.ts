import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateMessagesAndNotifications1799634804572 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE TABLE "thread_members" ("thread_id" uuid NOT NULL, "user_id" uuid NOT NULL, "peer_id" uuid NOT NULL, "last_message_at" TIMESTAMP(3) WITH TIME ZONE, "last_received_sequence" integer NOT NULL DEFAULT '0', "last_read_sequence" integer NOT NULL DEFAULT '0', CONSTRAINT "PK_e2774580e55a56b19269179856a" PRIMARY KEY ("thread_id", "user_id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "thread_members_unread_idx" ON "thread_members"  ("user_id") WHERE last_received_sequence > last_read_sequence`,
        );
        await queryRunner.query(
            `CREATE INDEX "thread_members_recent_idx" ON "thread_members"  ("user_id", "last_message_at", "thread_id") `,
        );
        await queryRunner.query(
            `CREATE TABLE "messages" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "thread_id" uuid NOT NULL, "sequence" integer NOT NULL, "sender_id" uuid NOT NULL, "client_id" uuid NOT NULL, "body" text NOT NULL, "is_hidden" boolean NOT NULL DEFAULT false, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_18325f38ae6de43878487eff986" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE UNIQUE INDEX "messages_sender_client_key" ON "messages"  ("sender_id", "client_id") `,
        );
        await queryRunner.query(
            `CREATE UNIQUE INDEX "messages_thread_sequence_key" ON "messages"  ("thread_id", "sequence") `,
        );
        await queryRunner.query(
            `CREATE TABLE "threads" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "first_user_id" uuid NOT NULL, "second_user_id" uuid NOT NULL, "last_sequence" integer NOT NULL DEFAULT '0', CONSTRAINT "threads_ordered_users" CHECK (first_user_id < second_user_id), CONSTRAINT "PK_d8a74804c34fc3900502cd27275" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(`CREATE INDEX "threads_second_user_idx" ON "threads"  ("second_user_id") `);
        await queryRunner.query(
            `CREATE UNIQUE INDEX "threads_users_key" ON "threads"  ("first_user_id", "second_user_id") `,
        );
        await queryRunner.query(
            `CREATE TABLE "notification_preferences" ("user_id" uuid NOT NULL, "first_vote" boolean NOT NULL DEFAULT true, "rank_change" boolean NOT NULL DEFAULT true, "follower" boolean NOT NULL DEFAULT true, "message" boolean NOT NULL DEFAULT true, "competition" boolean NOT NULL DEFAULT true, "update_reminder" boolean NOT NULL DEFAULT true, "push_token" text, "push_session_id" uuid, CONSTRAINT "PK_64c90edc7310c6be7c10c96f675" PRIMARY KEY ("user_id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "notification_preferences_push_token_idx" ON "notification_preferences"  ("push_token") WHERE push_token IS NOT NULL`,
        );
        await queryRunner.query(
            `CREATE TYPE "public"."notifications_type_enum" AS ENUM('first_vote', 'rank_change', 'new_follower', 'new_message', 'competition_opened', 'competition_closed', 'entry_disqualified', 'dish_under_review')`,
        );
        await queryRunner.query(
            `CREATE TABLE "notifications" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "type" "public"."notifications_type_enum" NOT NULL, "occurrence_key" text NOT NULL, "actor_id" uuid, "dish_id" uuid, "competition_id" uuid, "rank" integer, "previous_rank" integer, "is_read" boolean NOT NULL DEFAULT false, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_6a72c3c0f683f6462415e653c3a" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "notifications_competition_idx" ON "notifications"  ("competition_id") WHERE competition_id IS NOT NULL`,
        );
        await queryRunner.query(
            `CREATE INDEX "notifications_dish_idx" ON "notifications"  ("dish_id") WHERE dish_id IS NOT NULL`,
        );
        await queryRunner.query(
            `CREATE INDEX "notifications_actor_idx" ON "notifications"  ("actor_id") WHERE actor_id IS NOT NULL`,
        );
        await queryRunner.query(
            `CREATE INDEX "notifications_unread_idx" ON "notifications"  ("user_id") WHERE NOT is_read`,
        );
        await queryRunner.query(
            `CREATE INDEX "notifications_recent_idx" ON "notifications"  ("user_id", "created_at", "id") `,
        );
        await queryRunner.query(
            `CREATE UNIQUE INDEX "notifications_occurrence_key" ON "notifications"  ("user_id", "type", "occurrence_key") `,
        );
        await queryRunner.query(
            `ALTER TABLE "thread_members" ADD CONSTRAINT "FK_33943cc5429c74f55f06b42eea2" FOREIGN KEY ("thread_id") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "messages" ADD CONSTRAINT "FK_bb3af7f695d50083e6523290d41" FOREIGN KEY ("thread_id") REFERENCES "threads"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "messages" ADD CONSTRAINT "FK_22133395bd13b970ccd0c34ab22" FOREIGN KEY ("sender_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "threads" ADD CONSTRAINT "FK_5dc9fecca4e2b8d31642000d03f" FOREIGN KEY ("first_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "threads" ADD CONSTRAINT "FK_38e1c99a3d9fcdf2808c93b2ff2" FOREIGN KEY ("second_user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "notification_preferences" ADD CONSTRAINT "FK_64c90edc7310c6be7c10c96f675" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "notifications" ADD CONSTRAINT "FK_9a8a82462cab47c73d25f49261f" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "notifications" ADD CONSTRAINT "FK_20f8b51fd9655c0b69feed5efc6" FOREIGN KEY ("actor_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "notifications" ADD CONSTRAINT "FK_9eadefe04607126ab0d8afcdbb5" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "notifications" ADD CONSTRAINT "FK_ca2555b909321a98198e3fd2a93" FOREIGN KEY ("competition_id") REFERENCES "competitions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_ca2555b909321a98198e3fd2a93"`);
        await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_9eadefe04607126ab0d8afcdbb5"`);
        await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_20f8b51fd9655c0b69feed5efc6"`);
        await queryRunner.query(`ALTER TABLE "notifications" DROP CONSTRAINT "FK_9a8a82462cab47c73d25f49261f"`);
        await queryRunner.query(
            `ALTER TABLE "notification_preferences" DROP CONSTRAINT "FK_64c90edc7310c6be7c10c96f675"`,
        );
        await queryRunner.query(`ALTER TABLE "threads" DROP CONSTRAINT "FK_38e1c99a3d9fcdf2808c93b2ff2"`);
        await queryRunner.query(`ALTER TABLE "threads" DROP CONSTRAINT "FK_5dc9fecca4e2b8d31642000d03f"`);
        await queryRunner.query(`ALTER TABLE "messages" DROP CONSTRAINT "FK_22133395bd13b970ccd0c34ab22"`);
        await queryRunner.query(`ALTER TABLE "messages" DROP CONSTRAINT "FK_bb3af7f695d50083e6523290d41"`);
        await queryRunner.query(`ALTER TABLE "thread_members" DROP CONSTRAINT "FK_33943cc5429c74f55f06b42eea2"`);
        await queryRunner.query(`DROP INDEX "public"."notifications_occurrence_key"`);
        await queryRunner.query(`DROP INDEX "public"."notifications_recent_idx"`);
        await queryRunner.query(`DROP INDEX "public"."notifications_unread_idx"`);
        await queryRunner.query(`DROP INDEX "public"."notifications_actor_idx"`);
        await queryRunner.query(`DROP INDEX "public"."notifications_dish_idx"`);
        await queryRunner.query(`DROP INDEX "public"."notifications_competition_idx"`);
        await queryRunner.query(`DROP TABLE "notifications"`);
        await queryRunner.query(`DROP TYPE "public"."notifications_type_enum"`);
        await queryRunner.query(`DROP INDEX "public"."notification_preferences_push_token_idx"`);
        await queryRunner.query(`DROP TABLE "notification_preferences"`);
        await queryRunner.query(`DROP INDEX "public"."threads_users_key"`);
        await queryRunner.query(`DROP INDEX "public"."threads_second_user_idx"`);
        await queryRunner.query(`DROP TABLE "threads"`);
        await queryRunner.query(`DROP INDEX "public"."messages_thread_sequence_key"`);
        await queryRunner.query(`DROP INDEX "public"."messages_sender_client_key"`);
        await queryRunner.query(`DROP TABLE "messages"`);
        await queryRunner.query(`DROP INDEX "public"."thread_members_recent_idx"`);
        await queryRunner.query(`DROP INDEX "public"."thread_members_unread_idx"`);
        await queryRunner.query(`DROP TABLE "thread_members"`);
    }
}
