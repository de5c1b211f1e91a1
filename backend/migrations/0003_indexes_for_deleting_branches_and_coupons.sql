DROP INDEX "bills_branch_id_business_date_visited_at_index";--> statement-breakpoint
CREATE INDEX "coupon_grants_coupon_id_index" ON "coupon_grants" USING btree ("coupon_id");--> statement-breakpoint
CREATE INDEX "bills_branch_id_business_date_visited_at_index" ON "bills" USING btree ("branch_id","business_date","visited_at");