import type {MigrationInterface, QueryRunner} from 'typeorm';

export class IndexNotificationsByAge1799637600000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE INDEX "notifications_created_at_idx" ON "notifications" ("created_at") WHERE type <> 'new_follower'`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`DROP INDEX "public"."notifications_created_at_idx"`);
    }
}
