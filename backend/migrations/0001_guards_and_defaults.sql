CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE room_holds ADD CONSTRAINT room_holds_no_overlap
  EXCLUDE USING gist (branch_id WITH =, room_id WITH =, tstzrange(start_at, end_at) WITH &&);
--> statement-breakpoint
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER point_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON point_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Room on each page lets the rows that every visit rewrites be updated without touching their indexes.
ALTER TABLE point_accounts SET (fillfactor = 85);
--> statement-breakpoint
INSERT INTO catalog_version VALUES (gen_random_uuid());
--> statement-breakpoint
INSERT INTO chain_settings (name, registration_no, limit_claims) VALUES ('Karaoke', '', true);
--> statement-breakpoint
INSERT INTO ranks (id, name, min_lifetime_points, multiplier_hundredths, perk_coupon_ids) VALUES
  ('regular', 'Regular', 0, 100, '[]'),
  ('silver', 'Silver', 1000, 120, '[]'),
  ('gold', 'Gold', 3000, 150, '[]'),
  ('platinum', 'Platinum', 6000, 200, '[]');
--> statement-breakpoint
CREATE FUNCTION renew_catalog_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalog_version SET version = gen_random_uuid();
  RETURN NULL;
END $$;
--> statement-breakpoint
DO $$
DECLARE
  catalog_table text;
BEGIN
  FOREACH catalog_table IN ARRAY ARRAY['chain_settings', 'ranks', 'extra_holidays', 'coupons', 'branches'] LOOP
    EXECUTE format(
      'CREATE TRIGGER renew_catalog_version AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I
         FOR EACH STATEMENT EXECUTE FUNCTION renew_catalog_version()',
      catalog_table
    );
  END LOOP;
END $$;
