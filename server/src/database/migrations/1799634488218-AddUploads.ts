import type {MigrationInterface, QueryRunner} from 'typeorm';

export class AddUploads1799634488218 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`CREATE TYPE "public"."uploads_media_type_enum" AS ENUM('photo', 'video')`);
        await queryRunner.query(`CREATE TYPE "public"."uploads_purpose_enum" AS ENUM('dish', 'avatar')`);
        await queryRunner.query(
            `CREATE TABLE "uploads" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "owner_id" uuid NOT NULL, "media_type" "public"."uploads_media_type_enum" NOT NULL, "byte_length" integer NOT NULL, "stored_offset" integer NOT NULL DEFAULT '0', "chunk_ids" uuid array NOT NULL DEFAULT '{}', "media_key" text, "purpose" "public"."uploads_purpose_enum", "refusal_code" text, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_d1781d1eedd7459314f60f39bd3" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(`CREATE INDEX "uploads_media_idx" ON "uploads"  ("media_key") `);
        await queryRunner.query(`CREATE INDEX "uploads_expiry_idx" ON "uploads"  ("expires_at") `);
        await queryRunner.query(`CREATE INDEX "uploads_owner_idx" ON "uploads"  ("owner_id") `);
        await queryRunner.query(`ALTER TABLE "dishes" ADD "failure_code" text`);
        await queryRunner.query(
            `ALTER TABLE "uploads" ADD CONSTRAINT "FK_0dc7adf328ead56356cee0fa71b" FOREIGN KEY ("media_key") REFERENCES "media"("key") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "uploads" DROP CONSTRAINT "FK_0dc7adf328ead56356cee0fa71b"`);
        await queryRunner.query(`ALTER TABLE "dishes" DROP COLUMN "failure_code"`);
        await queryRunner.query(`DROP INDEX "public"."uploads_owner_idx"`);
        await queryRunner.query(`DROP INDEX "public"."uploads_expiry_idx"`);
        await queryRunner.query(`DROP INDEX "public"."uploads_media_idx"`);
        await queryRunner.query(`DROP TABLE "uploads"`);
        await queryRunner.query(`DROP TYPE "public"."uploads_purpose_enum"`);
        await queryRunner.query(`DROP TYPE "public"."uploads_media_type_enum"`);
    }
}
