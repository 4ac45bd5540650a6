// Package survey builds, schedules and answers surveys, and reports their results.
// docs/surveys.md states the rules, and what keeps an anonymous response anonymous.
package survey

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"staffnook/server/internal/api"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/events"
	"staffnook/server/internal/files"
	"staffnook/server/internal/jobs"
)

// Topic is the event topic of every survey query.
const Topic = "surveys"

// Handler implements the operations of openapi/survey.yaml.
type Handler struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	files     *files.Store
	publisher *events.Publisher
	now       func() time.Time
}

// NewHandler returns a Handler that stores surveys in pool, and registers its job with runner.
func NewHandler(pool *pgxpool.Pool, fileStore *files.Store, publisher *events.Publisher, runner *jobs.Runner, now func() time.Time) *Handler {
	h := &Handler{pool: pool, queries: db.New(pool), files: fileStore, publisher: publisher, now: now}
	runner.RunEvery(ScheduleJobName, time.Minute, h.applySchedule)
	return h
}

func hasOpened(status db.SurveyStatus) bool {
	return status == db.SurveyStatusOpen || status == db.SurveyStatusClosed
}

// publishChange announces a committed change to those who can see a survey with this status.
func (h *Handler) publishChange(ctx context.Context, companyID uuid.UUID, status db.SurveyStatus) {
	h.publisher.Publish(ctx, companyID, events.Audience{HRAdmins: true, Everyone: hasOpened(status)}, Topic)
}

// toAPISummary converts everything but the questions and the response count.
func toAPISummary(survey db.Survey, location *time.Location) api.Survey {
	return api.Survey{
		ID:            survey.ID,
		Title:         survey.Title,
		Anonymous:     survey.Anonymous,
		Status:        api.SurveyStatus(survey.Status),
		OpensAt:       survey.OpensAt.UTC(),
		ClosesAt:      survey.ClosesAt.UTC(),
		OpensOn:       dates.ToAPI(dates.FromInstant(survey.OpensAt, location)),
		ClosesOn:      dates.ToAPI(dates.FromInstant(survey.ClosesAt, location)),
		QuestionCount: int(survey.QuestionCount),
	}
}

func toAPISurvey(survey db.Survey, location *time.Location) (api.Survey, error) {
	result := toAPISummary(survey, location)
	var err error
	result.Questions, err = decodeQuestions(survey)
	return result, err
}

func decodeQuestions(survey db.Survey) ([]api.SurveyQuestion, error) {
	var questions []api.SurveyQuestion
	if err := json.Unmarshal(survey.Questions, &questions); err != nil {
		return nil, fmt.Errorf("decode questions of survey %s: %w", survey.ID, err)
	}
	return questions, nil
}
