import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateOidcAndDiscoverTables1799634751228 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE TABLE "search_terms" ("subject_type" text NOT NULL, "tier" integer NOT NULL, "term" text COLLATE "C" NOT NULL, "subject_id" uuid NOT NULL, CONSTRAINT "PK_7dc36ce149d27c3cc3edaa573d2" PRIMARY KEY ("subject_type", "tier", "term", "subject_id"))`,
        );
        await queryRunner.query(`CREATE INDEX "search_terms_subject_idx" ON "search_terms"  ("subject_id") `);
        await queryRunner.query(
            `CREATE TABLE "oidc_identities" ("issuer" text NOT NULL, "subject" text NOT NULL, "user_id" uuid NOT NULL, CONSTRAINT "PK_d91d9bc006dcaa641a1ea5c53be" PRIMARY KEY ("issuer", "subject"))`,
        );
        await queryRunner.query(`CREATE INDEX "oidc_identities_user_idx" ON "oidc_identities"  ("user_id") `);
        await queryRunner.query(
            `CREATE TABLE "dish_locations" ("dish_id" uuid NOT NULL, "city_id" integer, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_b148b42ba52df159639f82d74f6" PRIMARY KEY ("dish_id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "dish_locations_city_idx" ON "dish_locations"  ("city_id", "created_at", "dish_id") `,
        );
        await queryRunner.query(
            `CREATE TABLE "oidc_flows" ("state" text NOT NULL, "provider_id" text NOT NULL, "nonce" text NOT NULL, "code_verifier" text NOT NULL, "app_redirect_uri" text NOT NULL, "app_state" text NOT NULL, "app_code_challenge" text NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_cafc92313466b1fc51d82ecebe9" PRIMARY KEY ("state"))`,
        );
        await queryRunner.query(
            `CREATE TABLE "oidc_grants" ("code_hash" text NOT NULL, "user_id" uuid NOT NULL, "app_code_challenge" text NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_c4641a9a1d32dfdee9bf405d6fd" PRIMARY KEY ("code_hash"))`,
        );
        await queryRunner.query(`CREATE INDEX "users_city_idx" ON "users"  ("city_id", "created_at", "id") `);
        await queryRunner.query(
            `ALTER TABLE "oidc_identities" ADD CONSTRAINT "FK_9fe6252422ff84d3a961b11b930" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "dish_locations" ADD CONSTRAINT "FK_b148b42ba52df159639f82d74f6" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "oidc_grants" ADD CONSTRAINT "FK_6b63efe4a8492f638c170c73213" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "oidc_grants" DROP CONSTRAINT "FK_6b63efe4a8492f638c170c73213"`);
        await queryRunner.query(`ALTER TABLE "dish_locations" DROP CONSTRAINT "FK_b148b42ba52df159639f82d74f6"`);
        await queryRunner.query(`ALTER TABLE "oidc_identities" DROP CONSTRAINT "FK_9fe6252422ff84d3a961b11b930"`);
        await queryRunner.query(`DROP INDEX "public"."users_city_idx"`);
        await queryRunner.query(`DROP TABLE "oidc_grants"`);
        await queryRunner.query(`DROP TABLE "oidc_flows"`);
        await queryRunner.query(`DROP INDEX "public"."dish_locations_city_idx"`);
        await queryRunner.query(`DROP TABLE "dish_locations"`);
        await queryRunner.query(`DROP INDEX "public"."oidc_identities_user_idx"`);
        await queryRunner.query(`DROP TABLE "oidc_identities"`);
        await queryRunner.query(`DROP INDEX "public"."search_terms_subject_idx"`);
        await queryRunner.query(`DROP TABLE "search_terms"`);
    }
}
