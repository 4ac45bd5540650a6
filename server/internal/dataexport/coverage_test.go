package dataexport_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/apitest"
)

var exclusionReasonByTable = map[string]string{
	"whistle_cases":   "cases are never exported",
	"case_messages":   "cases are never exported",
	"case_recipients": "cases are never exported",
	"case_digests":    "shows that a case exists",

	"accounts":   "credentials",
	"sign_ins":   "credentials",
	"link_codes": "credentials",

	"files":                 "exported through the records that refer to them",
	"onboarding_checklists": "counts of the exported tasks",
	"survey_texts":          "copies of the exported answers",
	"mails":                 "delivery queue",
	"sent_reminders":        "marks the exported notifications as sent",
	"imported_employees":    "marks an import's rows until they are invited",

	"upload_sessions":       "HR's unfinished upload",
	"staff_imports":         "HR's unfinished import",
	"payslip_batch_uploads": "unpublished payroll",
	"payslip_batch_rows":    "unpublished payroll",
	"payslip_batch_files":   "unpublished payroll",
	"payslip_batches":       "unpublished payroll",
}

// Some employee columns have no foreign key, so names are matched too.
const employeeTablesSQL = `
SELECT ARRAY(
    SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'employees'::regclass
    UNION
    SELECT c.table_name::text FROM information_schema.columns c
    JOIN pg_tables t ON t.schemaname = c.table_schema AND t.tablename = c.table_name
    WHERE c.table_schema = 'public' AND c.column_name ~ '(employee|actor|author|reporter|recipient)_ids?$|_by$')`

var tableReferencePattern = regexp.MustCompile(`(?:FROM|JOIN) (\w+)`)

// readSectionQueries returns each query by its section's name.
func readSectionQueries(t *testing.T) map[string]string {
	t.Helper()
	paths, err := filepath.Glob("sections/*.sql")
	require.NoError(t, err)
	queries := map[string]string{}
	for _, path := range paths {
		query, err := os.ReadFile(filepath.Clean(path))
		require.NoError(t, err)
		_, name, _ := strings.Cut(strings.TrimSuffix(path, ".sql"), "_")
		queries[name] = string(query)
	}
	return queries
}

func TestSections_ExportOrExcludeEveryEmployeeTable(t *testing.T) {
	var exportedTables []string
	for _, query := range readSectionQueries(t) {
		for _, match := range tableReferencePattern.FindAllStringSubmatch(query, -1) {
			exportedTables = append(exportedTables, match[1])
		}
	}

	for _, table := range apitest.QueryValue[[]string](apitest.NewServer(t), employeeTablesSQL) {
		_, isExcluded := exclusionReasonByTable[table]
		assert.NotEqual(t, isExcluded, slices.Contains(exportedTables, table),
			"table %q must be either read in sections/ or listed in exclusionReasonByTable", table)
	}
}

func TestSections_HaveLabelsInEveryLanguage(t *testing.T) {
	server := apitest.NewServer(t)
	var textByLocale map[string]struct{ Sections, Columns map[string]string }
	source, err := os.ReadFile("text.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(source, &textByLocale))

	for name, query := range readSectionQueries(t) {
		rows, err := server.Pool.Query(t.Context(), query, uuid.Nil, uuid.Nil)
		require.NoError(t, err)
		for locale, text := range textByLocale {
			assert.NotEmpty(t, text.Sections[name], "%s section %q", locale, name)
			for _, column := range rows.FieldDescriptions() {
				if !slices.Contains([]string{"file_ids", "file_name", "currency"}, column.Name) {
					assert.NotEmpty(t, text.Columns[column.Name], "%s column %q", locale, column.Name)
				}
			}
		}
		rows.Close()
	}
}
