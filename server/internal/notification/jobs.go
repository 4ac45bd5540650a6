package notification

import (
	"context"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/postgres"
)

const (
	reminderWorkingDayCount = 3
	// firstReminderHour is in the company's time zone.
	firstReminderHour = 8
	retentionDays     = 90
)

// deliverBatches deletes each batch in the transaction that delivers it, so that it is delivered once.
func (h *Handler) deliverBatches(ctx context.Context) error {
	for {
		var batch db.TakeNotificationBatchRow
		err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) (err error) {
			if batch, err = queries.TakeNotificationBatch(ctx); err != nil {
				return err
			}
			return queries.DeliverNotices(ctx, db.DeliverNoticesParams{CompanyID: batch.CompanyID, Notices: batch.Notices, Now: h.now()})
		})
		if postgres.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("deliver notification batch: %w", err)
		}
		var notices []Notice
		if err := json.Unmarshal(batch.Notices, &notices); err != nil {
			return fmt.Errorf("decode notification batch: %w", err)
		}
		h.publisher.Publish(ctx, batch.CompanyID, buildAudience(notices), Topic)
	}
}

// buildAudience addresses the whole company for a long batch too, because apps spread only those refetches.
func buildAudience(notices []Notice) events.Audience {
	const maxRecipientCount = 100
	var audience events.Audience
	for _, notice := range notices {
		if notice.RecipientID == uuid.Nil || len(notices) > maxRecipientCount {
			return events.Audience{Everyone: true}
		}
		audience.EmployeeIDs = append(audience.EmployeeIDs, notice.RecipientID)
	}
	return audience
}

func (h *Handler) sendReminders(ctx context.Context) error {
	noticesByCompany := map[uuid.UUID][]Notice{}
	err := postgres.RunInTransaction(ctx, h.pool, func(queries *db.Queries) error {
		requests, err := queries.ClaimRequestReminders(ctx, db.ClaimRequestRemindersParams{
			Now: h.now(), FirstHour: firstReminderHour, WorkingDayCount: reminderWorkingDayCount,
			CreatedBefore: h.now().AddDate(0, 0, -reminderWorkingDayCount),
		})
		if err != nil {
			return fmt.Errorf("claim request reminders: %w", err)
		}
		tasks, err := queries.ClaimTaskReminders(ctx, db.ClaimTaskRemindersParams{Now: h.now(), FirstHour: firstReminderHour})
		if err != nil {
			return fmt.Errorf("claim task reminders: %w", err)
		}

		for _, request := range requests {
			notice := Notice{Kind: RequestReminder, ItemID: request.ItemID, ActorID: request.RequesterID, RecipientID: request.EmployeeID}
			noticesByCompany[request.CompanyID] = append(noticesByCompany[request.CompanyID], notice)
		}
		for _, task := range tasks {
			noticesByCompany[task.CompanyID] = append(noticesByCompany[task.CompanyID], buildTaskNotice(task))
		}
		for companyID, notices := range noticesByCompany {
			if err := Send(ctx, queries, companyID, h.now(), notices...); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return err
	}
	for companyID, notices := range noticesByCompany {
		h.publisher.Publish(ctx, companyID, buildAudience(notices), Topic)
	}
	return nil
}

func buildTaskNotice(task db.ClaimTaskRemindersRow) Notice {
	notice := Notice{Kind: TaskDue, ItemID: task.ID, RecipientID: task.EmployeeID, Params: map[string]string{"title": task.Title}}
	if task.TaskCount > 1 {
		notice.Kind, notice.Params = TasksDue, map[string]string{"taskCount": strconv.FormatInt(task.TaskCount, 10)}
	}
	return notice
}

func (h *Handler) deleteOldRows(ctx context.Context) error {
	if err := h.queries.DeleteOldNotifications(ctx, h.now().AddDate(0, 0, -retentionDays)); err != nil {
		return fmt.Errorf("delete old notifications: %w", err)
	}
	if err := h.queries.DeleteSettledReminders(ctx); err != nil {
		return fmt.Errorf("delete settled reminders: %w", err)
	}
	return nil
}
