package seed

import "context"

type notificationsEntry struct {
	// UnreadDayCount is the age in days up to which a notification is unread.
	UnreadDayCount int `json:"unreadDayCount"`
}

// insertNotifications writes what the seeded records would have caused in the last 30 days, without mail.
// MATERIALIZED runs approver_ids once for each cause, and not again for each employee.
func (s *seeder) insertNotifications(ctx context.Context, entry notificationsEntry) error {
	return s.exec(ctx, `
		WITH leave AS (
			SELECT *, jsonb_build_object('startDate', start_date, 'endDate', end_date) AS params
			FROM leave_requests WHERE company_id = $1
		), claims AS (
			SELECT *, jsonb_build_object('title', description) AS params FROM expense_claims WHERE company_id = $1
		), causes (kind, item_id, params, actor_id, recipient_ids, created_at) AS MATERIALIZED (
			SELECT 'leave_requested', id, params, employee_id, approver_ids(employee_id), created_at
			FROM leave WHERE status = 'pending'
			UNION ALL
			SELECT 'leave_' || status, id, params, decided_by, ARRAY[employee_id], decided_at
			FROM leave WHERE status IN ('approved', 'rejected')
			UNION ALL
			SELECT 'claim_submitted', id, params, employee_id, approver_ids(employee_id), submitted_at
			FROM claims WHERE status = 'submitted'
			UNION ALL
			SELECT 'claim_' || status, id, params, decided_by, ARRAY[employee_id], coalesce(paid_at, decided_at)
			FROM claims WHERE decided_by IS NOT NULL
			UNION ALL
			SELECT 'payslip_published', id, jsonb_build_object('startDate', period_start, 'endDate', period_end),
			       NULL, ARRAY[employee_id], pay_date + interval '9 hours'
			FROM payslips WHERE company_id = $1
			UNION ALL
			SELECT 'survey_opened', id, jsonb_build_object('title', title), NULL, NULL, opens_at
			FROM surveys WHERE company_id = $1 AND status = 'open'
			UNION ALL
			SELECT 'announcement_posted', id, jsonb_build_object('title', title), author_id, NULL, created_at
			FROM announcements WHERE company_id = $1
		)
		INSERT INTO notifications (company_id, employee_id, kind, item_id, params, is_read, created_at)
		SELECT $1, recipient.id, cause.kind, cause.item_id,
		       cause.params || jsonb_strip_nulls(jsonb_build_object('actor', actor.full_name)),
		       cause.created_at < $2, cause.created_at
		FROM causes cause
		JOIN employees recipient ON recipient.company_id = $1 AND recipient.status = 'active'
		     AND (cause.recipient_ids IS NULL OR recipient.id = ANY (cause.recipient_ids))
		     AND recipient.id IS DISTINCT FROM cause.actor_id
		LEFT JOIN employees actor ON actor.id = cause.actor_id
		WHERE cause.created_at > $3
		ORDER BY cause.created_at`,
		s.ID, s.today.AddDate(0, 0, -entry.UnreadDayCount), s.today.AddDate(0, 0, -30))
}
