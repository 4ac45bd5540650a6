CREATE TABLE announcements (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    author_id  uuid NOT NULL,
    title      text NOT NULL,
    body       text NOT NULL,
    is_pinned  boolean NOT NULL,
    is_edited  boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, author_id) REFERENCES employees (company_id, id)
);
CREATE INDEX announcements_list_idx ON announcements (company_id, is_pinned, created_at, id);
CREATE INDEX announcements_recent_idx ON announcements (company_id, created_at);
CREATE INDEX announcements_author_idx ON announcements (author_id);

CREATE TABLE announcement_reads (
    company_id      uuid NOT NULL,
    announcement_id uuid NOT NULL,
    employee_id     uuid NOT NULL,
    PRIMARY KEY (announcement_id, employee_id),
    FOREIGN KEY (company_id, announcement_id) REFERENCES announcements (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
);
CREATE INDEX announcement_reads_employee_idx ON announcement_reads (employee_id, announcement_id);

-- The one definition of "unread". The 30 days spare a joiner the company's history, and bound Home's scan.
CREATE FUNCTION unread_announcements(company uuid, reader uuid, today date)
RETURNS SETOF announcements LANGUAGE sql STABLE AS $$
    SELECT a.* FROM announcements a
    WHERE a.company_id = company AND a.author_id <> reader
      -- With one bound only, a generic plan expects a third of the rows and scans the table.
      AND a.created_at > (today - 30)::timestamptz AND a.created_at < 'infinity'
      AND NOT EXISTS (SELECT FROM announcement_reads r WHERE r.announcement_id = a.id AND r.employee_id = reader)
$$;

-- HomeAnnouncementsSummary, or NULL if nothing is unread.
CREATE FUNCTION home_announcements_json(employee employees, today date)
RETURNS json LANGUAGE plpgsql STABLE AS $$
BEGIN
    RETURN json_build_object('unreadCount', count(*) OVER (), 'id', a.id, 'title', a.title, 'excerpt', left(a.body, 200))
    FROM unread_announcements(employee.company_id, employee.id, today) a
    ORDER BY a.created_at DESC LIMIT 1;
END
$$;
