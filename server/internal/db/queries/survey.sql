-- name: ListSurveys :many
SELECT s.id, s.title, s.anonymous, s.status, s.opens_at, s.closes_at, s.question_count,
       (CASE WHEN c.survey_id IS NULL THEN s.questions ELSE '[]' END)::jsonb AS questions,
       (c.survey_id IS NOT NULL)::boolean AS is_completed
FROM surveys s
LEFT JOIN survey_completions c ON c.survey_id = s.id AND c.employee_id = @employee_id
WHERE s.company_id = @company_id AND (s.status = 'open' OR c.survey_id IS NOT NULL)
  AND (s.closes_at, s.id) < (@cursor_closes_at::timestamptz, @cursor_id::uuid)
ORDER BY s.closes_at DESC, s.id DESC
LIMIT @row_limit;

-- name: ListManagedSurveys :many
SELECT id, title, anonymous, status, opens_at, closes_at, question_count, response_count
FROM surveys
WHERE company_id = @company_id
  AND (status, closes_at, id) < (@cursor_status::survey_status, @cursor_closes_at::timestamptz, @cursor_id::uuid)
ORDER BY status DESC, closes_at DESC, id DESC
LIMIT @row_limit;

-- name: GetSurvey :one
SELECT sqlc.embed(s),
       EXISTS (SELECT FROM survey_completions c WHERE c.survey_id = s.id AND c.employee_id = @employee_id) AS is_completed
FROM surveys s
WHERE s.company_id = @company_id AND s.id = @id;

-- name: GetSurveyWithAudience :one
SELECT sqlc.embed(s), coalesce(s.audience_count, count_active_employees(s.company_id))::integer AS audience_count
FROM surveys s
WHERE s.company_id = @company_id AND s.id = @id;

-- name: LockSurvey :one
SELECT * FROM surveys WHERE company_id = @company_id AND id = @id FOR NO KEY UPDATE;

-- name: CreateSurvey :one
INSERT INTO surveys (company_id, title, anonymous, status, opens_at, closes_at, questions)
VALUES (@company_id, @title, @anonymous, @status, @opens_at, @closes_at, @questions)
RETURNING *;

-- name: UpdateSurvey :one
UPDATE surveys
SET title = @title, anonymous = @anonymous, status = @status, opens_at = @opens_at, closes_at = @closes_at,
    questions = @questions
WHERE company_id = @company_id AND id = @id
RETURNING *;

-- name: DeleteSurvey :exec
DELETE FROM surveys WHERE company_id = @company_id AND id = @id;

-- name: CloseSurvey :exec
UPDATE surveys
SET status = 'closed', closes_at = least(closes_at, @now::timestamptz), audience_count = count_active_employees(company_id)
WHERE company_id = @company_id AND id = @id;

-- name: OpenDueSurveys :many
UPDATE surveys SET status = 'open' WHERE status = 'scheduled' AND opens_at <= @now RETURNING *;

-- name: CloseDueSurveys :many
UPDATE surveys SET status = 'closed', audience_count = count_active_employees(company_id)
WHERE status = 'open' AND closes_at <= @now
RETURNING *;

-- name: CreateSurveyCompletion :execrows
WITH completion AS (
    INSERT INTO survey_completions (company_id, survey_id, employee_id)
    VALUES (@company_id, @survey_id, @employee_id)
    ON CONFLICT DO NOTHING
    RETURNING survey_id
)
UPDATE surveys SET response_count = response_count + 1 WHERE id IN (SELECT survey_id FROM completion);

-- name: CreateNamedSurveyResponse :exec
INSERT INTO survey_responses (company_id, survey_id, employee_id, answers, submitted_at)
VALUES (@company_id, @survey_id, @employee_id::uuid, @answers, @submitted_at::timestamptz);

-- name: CreateAnonymousSurveyResponse :exec
-- A plain INSERT would match its completion by row order and by xmin. So 200 random responses are
-- written again with the new one, in one statement and in the order of new random ids. Since ids are
-- random, the 200 that follow start_id, wrapping around, are a random sample.
WITH removed AS (
    DELETE FROM survey_responses r
    WHERE r.survey_id = @survey_id::uuid AND r.id = ANY (ARRAY(
        (SELECT later.id FROM survey_responses later
         WHERE later.survey_id = @survey_id::uuid AND later.id >= @start_id::uuid ORDER BY later.id LIMIT 200)
        UNION ALL
        (SELECT earlier.id FROM survey_responses earlier
         WHERE earlier.survey_id = @survey_id::uuid AND earlier.id < @start_id::uuid ORDER BY earlier.id LIMIT 200)
        LIMIT 200))
    RETURNING r.answers
)
INSERT INTO survey_responses (id, company_id, survey_id, answers)
SELECT gen_random_uuid(), @company_id::uuid, @survey_id::uuid, batch.answers
FROM (SELECT answers FROM removed UNION ALL SELECT @answers::jsonb) batch
ORDER BY 1;

-- name: ListSurveyTotals :many
SELECT question_id, value, answer_count FROM survey_totals WHERE company_id = @company_id AND survey_id = @survey_id;

-- name: ListSurveyTexts :many
-- Sorted by text and without ids, so that one person's answers to two questions cannot be paired.
SELECT question.id::text AS question_id, page.text,
       coalesce((SELECT e.full_name FROM employees e WHERE e.id = page.employee_id), '')::text AS full_name
FROM unnest(@question_ids::text[]) AS question (id)
CROSS JOIN LATERAL (
    SELECT t.text, t.employee_id
    FROM survey_texts t
    WHERE t.company_id = @company_id AND t.survey_id = @survey_id AND t.question_id = question.id
    ORDER BY left(t.text, 100), t.text, t.employee_id LIMIT @row_limit OFFSET @row_offset
) page
ORDER BY left(page.text, 100), page.text, page.employee_id;

-- name: ListNamedSurveyResponses :many
SELECT e.full_name, e.email, r.submitted_at, r.answers
FROM survey_responses r
JOIN employees e ON e.id = r.employee_id
WHERE r.company_id = @company_id AND r.survey_id = @survey_id
ORDER BY e.full_name, e.id;
