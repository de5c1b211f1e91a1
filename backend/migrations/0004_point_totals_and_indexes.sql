-- All at once and before the slow part, so that this cannot deadlock halfway with servers that are still running.
LOCK TABLE point_accounts, card_tokens, favourites, staff_log, idempotency_records;
--> statement-breakpoint
CREATE TABLE "point_totals" (
	"writer" integer NOT NULL,
	"month" text NOT NULL,
	"points" bigint NOT NULL,
	"members" integer NOT NULL,
	CONSTRAINT "point_totals_writer_month_pk" PRIMARY KEY("writer","month")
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
INSERT INTO point_totals SELECT 0, * FROM recounted_point_totals;
--> statement-breakpoint
CREATE FUNCTION keep_point_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO point_totals AS total
  SELECT pg_backend_pid(), month, sum(sign * points), sum(sign) FROM (
    SELECT 1 AS sign, * FROM holdings_of(NEW.balance, NEW.lots)
    UNION ALL SELECT -1, * FROM holdings_of(OLD.balance, OLD.lots)
  ) change GROUP BY month HAVING sum(sign * points) <> 0
  ON CONFLICT (writer, month) DO UPDATE
    SET points = total.points + excluded.points, members = total.members + excluded.members;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- A trigger, so that the totals also follow what an older server writes during an upgrade.
CREATE TRIGGER keep_point_totals AFTER INSERT OR UPDATE OR DELETE ON point_accounts
  FOR EACH ROW EXECUTE FUNCTION keep_point_totals();
