-- name: ListOnboardingTemplates :many
SELECT id, name, jsonb_array_length(tasks)::integer AS task_count
FROM onboarding_templates WHERE company_id = @company_id ORDER BY name COLLATE "und-x-icu";

-- name: GetOnboardingTemplate :one
SELECT * FROM onboarding_templates WHERE id = @id AND company_id = @company_id;

-- name: LockOnboardingTemplate :one
SELECT * FROM onboarding_templates WHERE id = @id AND company_id = @company_id FOR UPDATE;

-- name: CreateOnboardingTemplate :one
-- Returns no row at the limit.
INSERT INTO onboarding_templates (company_id, name, tasks)
SELECT @company_id, @name, @tasks
WHERE (SELECT count(*) FROM onboarding_templates WHERE company_id = @company_id) < @max_count::integer
RETURNING *;

-- name: UpdateOnboardingTemplate :one
UPDATE onboarding_templates SET name = @name, tasks = @tasks, revision = revision + 1
WHERE id = @id AND company_id = @company_id
RETURNING *;

-- name: DeleteOnboardingTemplate :one
DELETE FROM onboarding_templates WHERE id = @id AND company_id = @company_id RETURNING id;

-- name: LockOnboardingTemplateWithDocument :one
-- The lock keeps a reference to the document in place until the caller has committed its own.
SELECT id FROM onboarding_templates
WHERE company_id = @company_id
  AND tasks @> jsonb_build_array(jsonb_build_object('document', jsonb_build_object('id', @document_id::uuid)))
LIMIT 1 FOR KEY SHARE;

-- name: ReleaseUnusedOnboardingDocuments :exec
UPDATE files f SET status = 'released'
WHERE f.purpose = @purpose AND f.status = 'attached'
  AND NOT EXISTS (SELECT FROM onboarding_tasks t WHERE t.document_id = f.id)
  AND NOT EXISTS (SELECT FROM onboarding_templates t
                  WHERE t.company_id = f.company_id
                    AND t.tasks @> jsonb_build_array(jsonb_build_object('document', jsonb_build_object('id', f.id))));

-- name: LockOnboardingJoiner :one
SELECT id FROM employees WHERE id = @id AND company_id = @company_id AND status <> 'left' FOR NO KEY UPDATE;

-- name: CountOnboardingTasks :one
SELECT count(*) AS task_count, count(*) FILTER (WHERE template_id = @template_id) AS template_task_count
FROM onboarding_tasks WHERE employee_id = @employee_id AND company_id = @company_id;

-- name: CopyOnboardingTasks :exec
SELECT copy_onboarding_tasks(@template_id::uuid, @employee_id::uuid, @now::timestamptz);

-- name: GetOnboardingChecklist :one
SELECT e.full_name, e.start_date,
       (SELECT coalesce(json_agg(json_build_object(
                   'id', t.id, 'title', t.title, 'type', t.type, 'dueDate', e.start_date + t.offset_days,
                   'completedAt', t.completed_at, 'sendBackReason', t.send_back_reason
               ) ORDER BY t.offset_days, t.position), '[]')
        FROM onboarding_tasks t WHERE t.employee_id = e.id)::json AS tasks
FROM employees e WHERE e.id = @employee_id AND e.company_id = @company_id;

-- name: ListOnboardingChecklists :many
SELECT c.employee_id, c.task_count, c.done_count, c.assigned_at, e.full_name, e.start_date,
       (SELECT count(*) FROM onboarding_tasks t
        WHERE t.employee_id = e.id AND t.completed_at IS NULL AND e.start_date + t.offset_days < @today::date) AS overdue_count
FROM onboarding_checklists c
JOIN employees e ON e.id = c.employee_id
WHERE c.company_id = @company_id AND c.task_count > 0 AND (c.done_count = c.task_count) = @is_finished::boolean
  AND (c.assigned_at, c.employee_id) < (@cursor_time::timestamptz, @cursor_id::uuid) AND e.status <> 'left'
ORDER BY c.assigned_at DESC, c.employee_id DESC
LIMIT @row_limit;

-- name: GetOnboardingTask :one
SELECT sqlc.embed(t), e.full_name, (e.start_date + t.offset_days)::date AS due_date
FROM onboarding_tasks t JOIN employees e ON e.id = t.employee_id
WHERE t.id = @id AND t.company_id = @company_id;

-- name: LockOnboardingTask :one
SELECT * FROM onboarding_tasks WHERE id = @id AND company_id = @company_id FOR UPDATE;

-- name: CompleteOnboardingTask :exec
UPDATE onboarding_tasks
SET completed_at = @now::timestamptz, send_back_reason = NULL,
    answers = coalesce(@answers::text[], '{}'), photo_ids = coalesce(@photo_ids::uuid[], '{}')
WHERE id = @id AND company_id = @company_id;

-- name: SendBackOnboardingTask :exec
UPDATE onboarding_tasks SET completed_at = NULL, send_back_reason = @reason WHERE id = @id AND company_id = @company_id;

-- name: DeleteOnboardingTask :exec
DELETE FROM onboarding_tasks WHERE id = @id AND company_id = @company_id;
