-- An anonymous response has no employee_id, so only the participation is listed.
SELECT s.title, s.anonymous AS is_anonymous, r.submitted_at,
       ARRAY(SELECT (question ->> 'text') || E'\n→ ' || CASE jsonb_typeof(answer)
                 WHEN 'string' THEN answer #>> '{}'
                 -- A value is an option's index, or a rating.
                 ELSE (SELECT string_agg(coalesce(question -> 'options' ->> value::integer, value), ', ')
                       FROM jsonb_array_elements_text(answer) AS value) END
             FROM jsonb_array_elements(s.questions) WITH ORDINALITY AS questions (question, number),
                  jsonb_extract_path(r.answers, question ->> 'id') AS answer
             WHERE answer NOT IN ('null', '[]') ORDER BY number) AS answers
FROM survey_completions c
JOIN surveys s ON s.id = c.survey_id
LEFT JOIN survey_responses r ON r.survey_id = c.survey_id AND r.employee_id = c.employee_id
WHERE c.company_id = $1 AND c.employee_id = $2
ORDER BY s.opens_at DESC;
