SELECT category FROM muted_mail_categories WHERE company_id = $1 AND employee_id = $2 ORDER BY category;
