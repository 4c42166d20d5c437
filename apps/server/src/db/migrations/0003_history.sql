-- A report of the first release begins its history with the states that it had reached.
INSERT INTO history (report_id, at, event)
SELECT reports.id, value ->> 'at', 'state: ' || (value ->> 'state') FROM reports, json_each(timeline);
--> statement-breakpoint
CREATE TRIGGER history_is_not_changed BEFORE UPDATE ON history
BEGIN SELECT RAISE(ABORT, 'A history is only added to.'); END;
--> statement-breakpoint
CREATE TRIGGER history_goes_only_with_its_report BEFORE DELETE ON history
WHEN EXISTS (SELECT 1 FROM reports WHERE id = OLD.report_id)
BEGIN SELECT RAISE(ABORT, 'A history is only added to.'); END;
