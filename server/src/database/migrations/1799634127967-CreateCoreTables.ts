import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateCoreTables1799634127967 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            `CREATE TABLE "email_codes" ("email" text NOT NULL, "code_hash" text NOT NULL, "attempt_count" integer NOT NULL DEFAULT '0', "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_7f04654f5cfac4e128544497541" PRIMARY KEY ("email"))`,
        );
        await queryRunner.query(
            `CREATE TABLE "sessions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "user_id" uuid NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(`CREATE INDEX "sessions_user_idx" ON "sessions"  ("user_id") `);
        await queryRunner.query(
            `CREATE TABLE "blocks" ("blocker_id" uuid NOT NULL, "blocked_id" uuid NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "blocks_distinct_users" CHECK (blocker_id <> blocked_id), CONSTRAINT "PK_806f6a5d38d031cdd868fd5e37e" PRIMARY KEY ("blocker_id", "blocked_id"))`,
        );
        await queryRunner.query(`CREATE INDEX "blocks_blocked_idx" ON "blocks"  ("blocked_id", "blocker_id") `);
        await queryRunner.query(`CREATE TYPE "public"."competitions_scope_enum" AS ENUM('worldwide', 'regional')`);
        await queryRunner.query(
            `CREATE TABLE "competitions" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "title" text NOT NULL, "theme" text NOT NULL, "rules" text NOT NULL DEFAULT '', "prize_text" text NOT NULL, "scope" "public"."competitions_scope_enum" NOT NULL, "region_ids" text array NOT NULL, "opens_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "voting_ends_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "season_id" uuid NOT NULL, "finalized_at" TIMESTAMP(3) WITH TIME ZONE, CONSTRAINT "PK_ef273910798c3a542b475e75c7d" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "competitions_voting_ends_at_idx" ON "competitions"  ("voting_ends_at", "id") `,
        );
        await queryRunner.query(
            `CREATE TABLE "follows" ("follower_id" uuid NOT NULL, "followee_id" uuid NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "follows_distinct_users" CHECK (follower_id <> followee_id), CONSTRAINT "PK_f9294bbb1517cfd99f06f534fe7" PRIMARY KEY ("follower_id", "followee_id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "follows_followee_idx" ON "follows"  ("followee_id", "created_at", "follower_id") `,
        );
        await queryRunner.query(
            `CREATE INDEX "follows_follower_idx" ON "follows"  ("follower_id", "created_at", "followee_id") `,
        );
        await queryRunner.query(
            `CREATE TABLE "cities" ("id" integer NOT NULL, "name" text NOT NULL, "region_id" text NOT NULL, "lat" double precision NOT NULL, "lng" double precision NOT NULL, CONSTRAINT "PK_4762ffb6e5d198cfec5606bc11e" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(`CREATE INDEX "cities_lat_idx" ON "cities"  ("lat") `);
        await queryRunner.query(
            `CREATE TABLE "regions" ("id" text NOT NULL, "name" text NOT NULL, "country" text NOT NULL, "min_members" integer NOT NULL DEFAULT '20', CONSTRAINT "PK_4fcd12ed6a046276e2deb08801c" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(`CREATE TYPE "public"."media_type_enum" AS ENUM('photo', 'video')`);
        await queryRunner.query(
            `CREATE TABLE "media" ("key" text NOT NULL, "owner_id" uuid NOT NULL, "type" "public"."media_type_enum" NOT NULL, "width" integer NOT NULL, "height" integer NOT NULL, "dominant_color" text NOT NULL, "duration_sec" integer, "perceptual_hash" bigint, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_b305063b0a030ab458c128078c7" PRIMARY KEY ("key"))`,
        );
        await queryRunner.query(`CREATE INDEX "media_owner_idx" ON "media"  ("owner_id") `);
        await queryRunner.query(
            `CREATE TABLE "rate_limit_windows" ("key" text NOT NULL, "request_count" integer NOT NULL, "expires_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_9417b505596cea358b6bb991dd3" PRIMARY KEY ("key"))`,
        );
        await queryRunner.query(
            `CREATE TABLE "chef_ratings" ("user_id" uuid NOT NULL, "league_key" text NOT NULL, "rating" double precision NOT NULL, CONSTRAINT "PK_6c47df0672d30a72567265d0488" PRIMARY KEY ("user_id", "league_key"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "chef_ratings_league_idx" ON "chef_ratings"  ("league_key", "rating", "user_id") `,
        );
        await queryRunner.query(
            `CREATE TABLE "rating_counts" ("subject_type" text NOT NULL, "league_key" text NOT NULL, "rounded_rating" integer NOT NULL, "shard" integer NOT NULL, "count" integer NOT NULL, CONSTRAINT "PK_88854893eefb6dbeb33404dcc36" PRIMARY KEY ("subject_type", "league_key", "rounded_rating", "shard"))`,
        );
        await queryRunner.query(
            `CREATE TABLE "seasons" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "name" text NOT NULL, "starts_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "ends_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_cb8ed53b5fe109dcd4a4449ec9d" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(`CREATE UNIQUE INDEX "seasons_starts_at_key" ON "seasons"  ("starts_at") `);
        await queryRunner.query(`CREATE TYPE "public"."users_role_enum" AS ENUM('member', 'moderator', 'admin')`);
        await queryRunner.query(`CREATE TYPE "public"."users_status_enum" AS ENUM('active', 'suspended', 'deleted')`);
        await queryRunner.query(
            `CREATE TABLE "users" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "email" text, "display_name" text, "normalized_display_name" text, "bio" text NOT NULL DEFAULT '', "avatar_key" text, "city_id" integer, "region_id" text, "role" "public"."users_role_enum" NOT NULL DEFAULT 'member', "status" "public"."users_status_enum" NOT NULL DEFAULT 'active', "suspension_reason" text, "is_profile_hidden" boolean NOT NULL DEFAULT false, "rules_accepted_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "users_avatar_idx" ON "users"  ("avatar_key") WHERE avatar_key IS NOT NULL`,
        );
        await queryRunner.query(
            `CREATE INDEX "users_active_region_idx" ON "users"  ("region_id") WHERE status = 'active'`,
        );
        await queryRunner.query(
            `CREATE UNIQUE INDEX "users_display_name_key" ON "users"  ("normalized_display_name") `,
        );
        await queryRunner.query(`CREATE UNIQUE INDEX "users_email_key" ON "users"  ("email") `);
        await queryRunner.query(`CREATE TYPE "public"."matchups_status_enum" AS ENUM('pending', 'answered', 'voided')`);
        await queryRunner.query(
            `CREATE TABLE "matchups" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "voter_id" uuid, "pool_key" text, "competition_id" uuid, "left_dish_id" uuid NOT NULL, "right_dish_id" uuid NOT NULL, "status" "public"."matchups_status_enum" NOT NULL DEFAULT 'pending', "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_4bf86f9ee5ad86f8e54078a0897" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(`CREATE INDEX "matchups_voter_idx" ON "matchups"  ("voter_id", "created_at") `);
        await queryRunner.query(
            `CREATE UNIQUE INDEX "matchups_pending_key" ON "matchups"  ("voter_id", "pool_key") WHERE status = 'pending'`,
        );
        await queryRunner.query(
            `CREATE TABLE "votes" ("matchup_id" uuid NOT NULL, "voter_id" uuid, "winner_dish_id" uuid NOT NULL, "loser_dish_id" uuid NOT NULL, "region_id" text, "rating_delta" double precision NOT NULL, "winner_record" json NOT NULL, "loser_record" json NOT NULL, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_f4849081a20f06f16da8551c5d2" PRIMARY KEY ("matchup_id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "votes_region_idx" ON "votes"  ("region_id", "created_at") WHERE region_id IS NOT NULL`,
        );
        await queryRunner.query(
            `CREATE INDEX "votes_loser_idx" ON "votes"  ("loser_dish_id", "created_at", "matchup_id") `,
        );
        await queryRunner.query(
            `CREATE INDEX "votes_winner_idx" ON "votes"  ("winner_dish_id", "created_at", "matchup_id") `,
        );
        await queryRunner.query(`CREATE INDEX "votes_voter_idx" ON "votes"  ("voter_id", "created_at", "matchup_id") `);
        await queryRunner.query(
            `CREATE TYPE "public"."entries_status_enum" AS ENUM('active', 'withdrawn', 'disqualified')`,
        );
        await queryRunner.query(
            `CREATE TABLE "entries" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "competition_id" uuid NOT NULL, "dish_id" uuid NOT NULL, "owner_id" uuid NOT NULL, "status" "public"."entries_status_enum" NOT NULL DEFAULT 'active', "rating" double precision NOT NULL DEFAULT '1500', "wins" integer NOT NULL DEFAULT '0', "losses" integer NOT NULL DEFAULT '0', "serve_count" integer NOT NULL DEFAULT '0', "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_23d4e7e9b58d9939f113832915b" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "entries_serve_count_idx" ON "entries"  ("competition_id", "serve_count", "dish_id") `,
        );
        await queryRunner.query(
            `CREATE INDEX "entries_rating_idx" ON "entries"  ("competition_id", "rating", "dish_id") `,
        );
        await queryRunner.query(`CREATE INDEX "entries_dish_idx" ON "entries"  ("dish_id") `);
        await queryRunner.query(
            `CREATE UNIQUE INDEX "entries_owner_competition_key" ON "entries"  ("owner_id", "competition_id") `,
        );
        await queryRunner.query(
            `CREATE TYPE "public"."dishes_status_enum" AS ENUM('processing', 'failed', 'live', 'hidden', 'deleted')`,
        );
        await queryRunner.query(
            `CREATE TABLE "dishes" ("id" uuid NOT NULL DEFAULT gen_random_uuid(), "owner_id" uuid NOT NULL, "title" text NOT NULL, "story" text NOT NULL, "tags" text array NOT NULL, "media_key" text, "status" "public"."dishes_status_enum" NOT NULL, "is_under_review" boolean NOT NULL DEFAULT false, "region_id" text, "is_owner_active" boolean NOT NULL DEFAULT true, "season_id" uuid NOT NULL, "rating" double precision NOT NULL DEFAULT '1500', "wins" integer NOT NULL DEFAULT '0', "losses" integer NOT NULL DEFAULT '0', "serve_count" integer NOT NULL DEFAULT '0', "first_vote_at" TIMESTAMP(3) WITH TIME ZONE, "created_at" TIMESTAMP(3) WITH TIME ZONE NOT NULL, CONSTRAINT "PK_f4748c8e8382ad34ef517520b7b" PRIMARY KEY ("id"))`,
        );
        await queryRunner.query(
            `CREATE INDEX "dishes_region_serve_count_idx" ON "dishes"  ("region_id", "serve_count", "id") WHERE status = 'live' AND is_owner_active`,
        );
        await queryRunner.query(
            `CREATE INDEX "dishes_serve_count_idx" ON "dishes"  ("serve_count", "id") WHERE status = 'live' AND is_owner_active`,
        );
        await queryRunner.query(
            `CREATE INDEX "dishes_season_rating_idx" ON "dishes"  ("season_id", "rating", "id") WHERE status = 'live' AND is_owner_active`,
        );
        await queryRunner.query(
            `CREATE INDEX "dishes_region_rating_idx" ON "dishes"  ("region_id", "rating", "id") WHERE status = 'live' AND is_owner_active`,
        );
        await queryRunner.query(
            `CREATE INDEX "dishes_rating_idx" ON "dishes"  ("rating", "id") WHERE status = 'live' AND is_owner_active`,
        );
        await queryRunner.query(`CREATE INDEX "dishes_media_idx" ON "dishes"  ("media_key") `);
        await queryRunner.query(`CREATE INDEX "dishes_owner_idx" ON "dishes"  ("owner_id", "created_at", "id") `);
        await queryRunner.query(
            `ALTER TABLE "sessions" ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "blocks" ADD CONSTRAINT "FK_74f530c6fbffc357047b263818d" FOREIGN KEY ("blocker_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "blocks" ADD CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0" FOREIGN KEY ("blocked_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "competitions" ADD CONSTRAINT "FK_005fff4d292eddcd9d7aa2821c6" FOREIGN KEY ("season_id") REFERENCES "seasons"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "follows" ADD CONSTRAINT "FK_54b5dc2739f2dea57900933db66" FOREIGN KEY ("follower_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "follows" ADD CONSTRAINT "FK_1984b177379388946c21afcdaa9" FOREIGN KEY ("followee_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "cities" ADD CONSTRAINT "FK_42a294591feef6af3d96d60132a" FOREIGN KEY ("region_id") REFERENCES "regions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "chef_ratings" ADD CONSTRAINT "FK_524cba5b15760827a60c1b17cf2" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "users" ADD CONSTRAINT "FK_5fc0efca18fa02e859d876a2ee5" FOREIGN KEY ("avatar_key") REFERENCES "media"("key") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "users" ADD CONSTRAINT "FK_03934bca2709003c5f08fd436d2" FOREIGN KEY ("city_id") REFERENCES "cities"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "users" ADD CONSTRAINT "FK_1901e9aae03c8897b7dd460c27f" FOREIGN KEY ("region_id") REFERENCES "regions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "matchups" ADD CONSTRAINT "FK_8efb1d1a6a704f030031dec42d8" FOREIGN KEY ("voter_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "matchups" ADD CONSTRAINT "FK_54636356aef27de1da822c00f14" FOREIGN KEY ("competition_id") REFERENCES "competitions"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "votes" ADD CONSTRAINT "FK_f4849081a20f06f16da8551c5d2" FOREIGN KEY ("matchup_id") REFERENCES "matchups"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "votes" ADD CONSTRAINT "FK_907ed58b724f8debe4200e51af3" FOREIGN KEY ("voter_id") REFERENCES "users"("id") ON DELETE SET NULL ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "entries" ADD CONSTRAINT "FK_5b9329c7bdb39df12f552eb615c" FOREIGN KEY ("competition_id") REFERENCES "competitions"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "entries" ADD CONSTRAINT "FK_3b33273756bec42b0f3da1c204f" FOREIGN KEY ("dish_id") REFERENCES "dishes"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "entries" ADD CONSTRAINT "FK_828014a96481ebcaca82d4db146" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "dishes" ADD CONSTRAINT "FK_488239ee9bd16698bcc7d367aa7" FOREIGN KEY ("owner_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "dishes" ADD CONSTRAINT "FK_e461065082f3f3684d4fd5606b5" FOREIGN KEY ("media_key") REFERENCES "media"("key") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `ALTER TABLE "dishes" ADD CONSTRAINT "FK_986fe952c2cb5520be6a583c821" FOREIGN KEY ("season_id") REFERENCES "seasons"("id") ON DELETE NO ACTION ON UPDATE NO ACTION`,
        );
        await queryRunner.query(
            `CREATE UNIQUE INDEX matchups_voter_pair_key ON matchups (voter_id, least(left_dish_id, right_dish_id), greatest(left_dish_id, right_dish_id))`,
        );
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`ALTER TABLE "dishes" DROP CONSTRAINT "FK_986fe952c2cb5520be6a583c821"`);
        await queryRunner.query(`ALTER TABLE "dishes" DROP CONSTRAINT "FK_e461065082f3f3684d4fd5606b5"`);
        await queryRunner.query(`ALTER TABLE "dishes" DROP CONSTRAINT "FK_488239ee9bd16698bcc7d367aa7"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP CONSTRAINT "FK_828014a96481ebcaca82d4db146"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP CONSTRAINT "FK_3b33273756bec42b0f3da1c204f"`);
        await queryRunner.query(`ALTER TABLE "entries" DROP CONSTRAINT "FK_5b9329c7bdb39df12f552eb615c"`);
        await queryRunner.query(`ALTER TABLE "votes" DROP CONSTRAINT "FK_907ed58b724f8debe4200e51af3"`);
        await queryRunner.query(`ALTER TABLE "votes" DROP CONSTRAINT "FK_f4849081a20f06f16da8551c5d2"`);
        await queryRunner.query(`ALTER TABLE "matchups" DROP CONSTRAINT "FK_54636356aef27de1da822c00f14"`);
        await queryRunner.query(`ALTER TABLE "matchups" DROP CONSTRAINT "FK_8efb1d1a6a704f030031dec42d8"`);
        await queryRunner.query(`ALTER TABLE "users" DROP CONSTRAINT "FK_1901e9aae03c8897b7dd460c27f"`);
        await queryRunner.query(`ALTER TABLE "users" DROP CONSTRAINT "FK_03934bca2709003c5f08fd436d2"`);
        await queryRunner.query(`ALTER TABLE "users" DROP CONSTRAINT "FK_5fc0efca18fa02e859d876a2ee5"`);
        await queryRunner.query(`ALTER TABLE "chef_ratings" DROP CONSTRAINT "FK_524cba5b15760827a60c1b17cf2"`);
        await queryRunner.query(`ALTER TABLE "cities" DROP CONSTRAINT "FK_42a294591feef6af3d96d60132a"`);
        await queryRunner.query(`ALTER TABLE "follows" DROP CONSTRAINT "FK_1984b177379388946c21afcdaa9"`);
        await queryRunner.query(`ALTER TABLE "follows" DROP CONSTRAINT "FK_54b5dc2739f2dea57900933db66"`);
        await queryRunner.query(`ALTER TABLE "competitions" DROP CONSTRAINT "FK_005fff4d292eddcd9d7aa2821c6"`);
        await queryRunner.query(`ALTER TABLE "blocks" DROP CONSTRAINT "FK_8aa6c887bed61ad10829450f2f0"`);
        await queryRunner.query(`ALTER TABLE "blocks" DROP CONSTRAINT "FK_74f530c6fbffc357047b263818d"`);
        await queryRunner.query(`ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"`);
        await queryRunner.query(`DROP INDEX "public"."dishes_owner_idx"`);
        await queryRunner.query(`DROP INDEX "public"."dishes_media_idx"`);
        await queryRunner.query(`DROP INDEX "public"."dishes_rating_idx"`);
        await queryRunner.query(`DROP INDEX "public"."dishes_region_rating_idx"`);
        await queryRunner.query(`DROP INDEX "public"."dishes_season_rating_idx"`);
        await queryRunner.query(`DROP INDEX "public"."dishes_serve_count_idx"`);
        await queryRunner.query(`DROP INDEX "public"."dishes_region_serve_count_idx"`);
        await queryRunner.query(`DROP TABLE "dishes"`);
        await queryRunner.query(`DROP TYPE "public"."dishes_status_enum"`);
        await queryRunner.query(`DROP INDEX "public"."entries_owner_competition_key"`);
        await queryRunner.query(`DROP INDEX "public"."entries_dish_idx"`);
        await queryRunner.query(`DROP INDEX "public"."entries_rating_idx"`);
        await queryRunner.query(`DROP INDEX "public"."entries_serve_count_idx"`);
        await queryRunner.query(`DROP TABLE "entries"`);
        await queryRunner.query(`DROP TYPE "public"."entries_status_enum"`);
        await queryRunner.query(`DROP INDEX "public"."votes_voter_idx"`);
        await queryRunner.query(`DROP INDEX "public"."votes_winner_idx"`);
        await queryRunner.query(`DROP INDEX "public"."votes_loser_idx"`);
        await queryRunner.query(`DROP INDEX "public"."votes_region_idx"`);
        await queryRunner.query(`DROP TABLE "votes"`);
        await queryRunner.query(`DROP INDEX "public"."matchups_pending_key"`);
        await queryRunner.query(`DROP INDEX "public"."matchups_voter_idx"`);
        await queryRunner.query(`DROP TABLE "matchups"`);
        await queryRunner.query(`DROP TYPE "public"."matchups_status_enum"`);
        await queryRunner.query(`DROP INDEX "public"."users_email_key"`);
        await queryRunner.query(`DROP INDEX "public"."users_display_name_key"`);
        await queryRunner.query(`DROP INDEX "public"."users_active_region_idx"`);
        await queryRunner.query(`DROP INDEX "public"."users_avatar_idx"`);
        await queryRunner.query(`DROP TABLE "users"`);
        await queryRunner.query(`DROP TYPE "public"."users_status_enum"`);
        await queryRunner.query(`DROP TYPE "public"."users_role_enum"`);
        await queryRunner.query(`DROP INDEX "public"."seasons_starts_at_key"`);
        await queryRunner.query(`DROP TABLE "seasons"`);
        await queryRunner.query(`DROP TABLE "rating_counts"`);
        await queryRunner.query(`DROP INDEX "public"."chef_ratings_league_idx"`);
        await queryRunner.query(`DROP TABLE "chef_ratings"`);
        await queryRunner.query(`DROP TABLE "rate_limit_windows"`);
        await queryRunner.query(`DROP INDEX "public"."media_owner_idx"`);
        await queryRunner.query(`DROP TABLE "media"`);
        await queryRunner.query(`DROP TYPE "public"."media_type_enum"`);
        await queryRunner.query(`DROP TABLE "regions"`);
        await queryRunner.query(`DROP INDEX "public"."cities_lat_idx"`);
        await queryRunner.query(`DROP TABLE "cities"`);
        await queryRunner.query(`DROP INDEX "public"."follows_follower_idx"`);
        await queryRunner.query(`DROP INDEX "public"."follows_followee_idx"`);
        await queryRunner.query(`DROP TABLE "follows"`);
        await queryRunner.query(`DROP INDEX "public"."competitions_voting_ends_at_idx"`);
        await queryRunner.query(`DROP TABLE "competitions"`);
        await queryRunner.query(`DROP TYPE "public"."competitions_scope_enum"`);
        await queryRunner.query(`DROP INDEX "public"."blocks_blocked_idx"`);
        await queryRunner.query(`DROP TABLE "blocks"`);
        await queryRunner.query(`DROP INDEX "public"."sessions_user_idx"`);
        await queryRunner.query(`DROP TABLE "sessions"`);
        await queryRunner.query(`DROP TABLE "email_codes"`);
    }
}
