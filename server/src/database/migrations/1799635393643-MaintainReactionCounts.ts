import type {MigrationInterface, QueryRunner} from 'typeorm';

export class MaintainReactionCounts1799635393643 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE FUNCTION update_reaction_counts() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                IF TG_OP <> 'INSERT' THEN
                    UPDATE reaction_counts SET count = count - 1 WHERE dish_id = OLD.dish_id AND type = OLD.type::text;
                END IF;
                IF TG_OP <> 'DELETE' THEN
                    INSERT INTO reaction_counts (dish_id, type, count) VALUES (NEW.dish_id, NEW.type, 1)
                    ON CONFLICT (dish_id, type) DO UPDATE SET count = reaction_counts.count + 1;
                END IF;
                RETURN NULL;
            END $$;

            CREATE TRIGGER update_reaction_counts AFTER INSERT OR UPDATE OR DELETE ON reactions
            FOR EACH ROW EXECUTE FUNCTION update_reaction_counts();
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP FUNCTION update_reaction_counts CASCADE');
    }
}
