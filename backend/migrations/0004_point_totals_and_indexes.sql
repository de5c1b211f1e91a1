-- All at once and before the slow part, so that this cannot deadlock halfway with servers that are still running.
LOCK TABLE point_accounts, card_tokens, favourites, staff_log, idempotency_records;
--> statement-breakpoint
CREATE TABLE "account_changes" (
	"sign" integer NOT NULL,
	"balance" bigint,
	"lots" jsonb
);
--> statement-breakpoint
CREATE TABLE "point_totals" (
	"month" text PRIMARY KEY NOT NULL,
	"points" bigint NOT NULL,
	"members" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "card_tokens_issued_at_index";--> statement-breakpoint
DROP INDEX "idempotency_records_at_index";--> statement-breakpoint
CREATE INDEX "favourites_branch_id_index" ON "favourites" USING btree ("branch_id");--> statement-breakpoint
CREATE INDEX "staff_log_login_id_index" ON "staff_log" USING btree ("login","id");--> statement-breakpoint
CREATE INDEX "staff_log_subject_index" ON "staff_log" USING btree (split_part("action", '.', 1),"id");--> statement-breakpoint
CREATE INDEX "card_tokens_issued_at_index" ON "card_tokens" USING btree ("issued_at");--> statement-breakpoint
CREATE INDEX "idempotency_records_at_index" ON "idempotency_records" USING btree ("at");--> statement-breakpoint
-- What one account holds, by month, in the lots that last until `since` or later.
CREATE FUNCTION holdings_of(balance bigint, lots jsonb, since text DEFAULT '')
RETURNS TABLE (month text, points numeric) LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT left("lastDay", 7), sum(unspent)
  FROM jsonb_to_recordset(lots) AS lot("lastDay" text, unspent bigint)
  WHERE unspent > 0 AND "lastDay" >= since GROUP BY 1
  UNION ALL SELECT 'owed', balance WHERE balance < 0
$$;
--> statement-breakpoint
CREATE VIEW recounted_point_totals AS
  SELECT month, sum(points) AS points, count(*) AS members
  FROM point_accounts, holdings_of(balance, lots) GROUP BY month;
--> statement-breakpoint
INSERT INTO point_totals TABLE recounted_point_totals;
--> statement-breakpoint
-- Giving its empty pages back would lock out every claim for a moment.
ALTER TABLE account_changes SET (vacuum_truncate = false);
--> statement-breakpoint
CREATE FUNCTION note_account_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO account_changes VALUES (-1, OLD.balance, OLD.lots), (1, NEW.balance, NEW.lots);
  RETURN NULL;
END $$;
--> statement-breakpoint
-- A trigger, so that the totals also follow what an older server writes during an upgrade.
CREATE TRIGGER note_account_change AFTER INSERT OR UPDATE OR DELETE ON point_accounts
  FOR EACH ROW EXECUTE FUNCTION note_account_change();
