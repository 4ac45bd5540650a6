-- What an employee enters about themselves. It is apart from employees so that no query of that table
-- can return an emergency contact by accident.
CREATE TABLE employee_contacts (
    employee_id            uuid PRIMARY KEY,
    company_id             uuid NOT NULL,
    phone                  text,
    photo_id               uuid UNIQUE,
    emergency_name         text,
    emergency_relationship text,
    emergency_phone        text CHECK ((emergency_phone IS NULL) = (emergency_name IS NULL)),
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, photo_id) REFERENCES files (company_id, id)
);

CREATE INDEX employees_directory_idx ON employees (company_id, (full_name COLLATE "und-x-icu"), id)
    WHERE status <> 'left';

-- Unlike employees_search_idx, this has job titles and no employee numbers, which colleagues may not read.
CREATE INDEX employees_directory_search_idx ON employees
    USING gin (search_words(full_name || ' ' || coalesce(job_title, '')))
    WITH (fastupdate = off);

-- An invited employee is listed from their start date, whether or not they use the app.
CREATE FUNCTION is_in_directory(status employee_status, start_date date, today date)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
    SELECT status <> 'left' AND (status = 'active' OR start_date <= today)
$$;

CREATE VIEW colleagues AS
SELECT e.id, e.company_id, e.full_name, e.job_title, e.email, e.status, e.start_date, e.manager_id,
       c.phone, c.photo_id
FROM employees e
LEFT JOIN employee_contacts c ON c.employee_id = e.id;
