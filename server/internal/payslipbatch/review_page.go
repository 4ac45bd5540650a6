package payslipbatch

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/cursor"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
)

const (
	maxSuggestionCount = 5
	// A payslip of the same period is looked for among those paid this close to it.
	duplicateSearchMonthCount = 3
)

// GetPayslipBatch returns the batch with its progress or, once every file is read, a page of its review.
func (h *Handler) GetPayslipBatch(ctx context.Context, request api.GetPayslipBatchRequestObject) (api.GetPayslipBatchResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	response := api.GetPayslipBatch200JSONResponse{Items: []api.PayslipBatchItem{}}
	// The review is computed and not stored, so its cursor is a position.
	startIndex, err := cursor.Decode(request.Params.Cursor, uint16(0))
	if err != nil {
		return nil, err
	}
	// The batch is read first, so that the revision is never newer than the items.
	batch, err := h.queries.GetPayslipBatch(ctx, principal.CompanyID)
	if postgres.IsNoRows(err) {
		return response, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get payslip batch: %w", err)
	}
	if response.Batch, err = h.describeBatch(ctx, batch); err != nil || response.Batch.WaitingCount > 0 {
		return response, err
	}
	content, err := loadContent(ctx, h.queries, batch)
	if err != nil {
		return nil, err
	}
	items := buildReview(content)
	response.Batch.ReadyCount = len(listReadyItems(items))
	response.Batch.ProblemCount = len(items) - response.Batch.ReadyCount

	page, nextCursor, err := cursor.SplitPage(items[min(int(startIndex), len(items)):], func(item) int { return int(startIndex) + cursor.PageSize })
	if err != nil {
		return nil, err
	}
	response.NextCursor = nextCursor
	response.Items, err = toAPIItems(page, content, principal.EmployeeID)
	return response, err
}

func (h *Handler) describeBatch(ctx context.Context, batch db.PayslipBatch) (*api.PayslipBatch, error) {
	progress, err := h.queries.GetPayslipBatchProgress(ctx, batch.ID)
	if err != nil {
		return nil, fmt.Errorf("get payslip batch progress: %w", err)
	}
	description, err := decodeOptional[api.PayslipTable](batch.TableDescription)
	return &api.PayslipBatch{
		Revision:     batch.Revision,
		Dates:        getBatchDates(batch).toAPI(),
		Currency:     batch.Currency,
		Table:        description,
		FileCount:    int(progress.FileCount),
		WaitingCount: int(progress.WaitingCount),
	}, err
}

func loadContent(ctx context.Context, queries *db.Queries, batch db.PayslipBatch) (content batchContent, err error) {
	content.batch = batch
	if content.rows, err = queries.ListPayslipBatchRows(ctx, batch.ID); err != nil {
		return content, fmt.Errorf("list batch rows: %w", err)
	}
	if content.files, err = queries.ListPayslipBatchFiles(ctx, batch.ID); err != nil {
		return content, fmt.Errorf("list batch files: %w", err)
	}
	if content.employees, err = queries.ListPayrollEmployees(ctx, batch.CompanyID); err != nil {
		return content, fmt.Errorf("list payroll employees: %w", err)
	}
	content.published, err = queries.ListPossibleDuplicatePayslips(ctx, buildDuplicateSearch(batch, content.rows))
	if err != nil {
		return content, fmt.Errorf("list published payslips: %w", err)
	}
	return content, nil
}

// buildDuplicateSearch selects the payslips that share a pay date or a period's end with the batch or one of its rows.
func buildDuplicateSearch(batch db.PayslipBatch, rows []db.PayslipBatchRow) db.ListPossibleDuplicatePayslipsParams {
	plannedDates := map[payDates]bool{getBatchDates(batch): true}
	for index := range rows {
		plannedDates[getRowDates(batch, &rows[index])] = true
	}
	search := db.ListPossibleDuplicatePayslipsParams{CompanyID: batch.CompanyID}
	for planned := range plannedDates {
		search.PayDates, search.PeriodEnds = append(search.PayDates, planned.payDate), append(search.PeriodEnds, planned.periodEnd)
	}
	search.FirstDate = slices.MinFunc(search.PayDates, time.Time.Compare).AddDate(0, -duplicateSearchMonthCount, 0)
	search.LastDate = slices.MaxFunc(search.PayDates, time.Time.Compare).AddDate(0, duplicateSearchMonthCount, 0)
	return search
}

func listReadyItems(items []item) []item {
	return slices.DeleteFunc(slices.Clone(items), func(reviewed item) bool { return reviewed.problem != "" })
}

func indexEmployees(employees []db.ListPayrollEmployeesRow) map[uuid.UUID]db.ListPayrollEmployeesRow {
	employeesByID := make(map[uuid.UUID]db.ListPayrollEmployeesRow, len(employees))
	for _, employee := range employees {
		employeesByID[employee.ID] = employee
	}
	return employeesByID
}

func toAPIItems(items []item, content batchContent, callerID uuid.UUID) ([]api.PayslipBatchItem, error) {
	employeesByID := indexEmployees(content.employees)
	results := make([]api.PayslipBatchItem, len(items))
	for index, reviewed := range items {
		result := api.PayslipBatchItem{ID: reviewed.employeeID, Suggestions: []api.PayslipSuggestion{}}
		if reviewed.problem != "" {
			result.Problem = &reviewed.problem
		}
		if employee, ok := employeesByID[reviewed.employeeID]; ok {
			result.Employee = &api.EmployeeRef{ID: employee.ID, FullName: employee.FullName}
		}
		for _, id := range reviewed.suggestedIDs[:min(len(reviewed.suggestedIDs), maxSuggestionCount)] {
			if employee, ok := employeesByID[id]; ok {
				result.Suggestions = append(result.Suggestions, api.PayslipSuggestion{ID: id, FullName: employee.FullName, Email: employee.Email})
			}
		}
		if reviewed.row != nil {
			row, err := toAPIRow(content.batch, reviewed.row)
			if err != nil {
				return nil, err
			}
			result.ID, result.Row = row.ID, &row
		}
		if file := reviewed.file; file != nil {
			result.ID = file.ID
			result.File = &api.PayslipBatchFile{ID: file.ID, Name: file.Name, IsOpened: slices.Contains(file.OpenedBy, callerID)}
			if file.ErrorCode != "" {
				result.File.ErrorCode = &file.ErrorCode
			}
		}
		results[index] = result
	}
	return results, nil
}

func toAPIRow(batch db.PayslipBatch, row *db.PayslipBatchRow) (api.PayslipBatchRow, error) {
	identifiers := slices.DeleteFunc([]string{row.FullName, row.EmployeeNumber, row.Email}, func(value string) bool { return value == "" })
	cellError, err := decodeOptional[api.PayslipCellError](row.CellError)
	return api.PayslipBatchRow{
		ID:              row.ID,
		RowNumber:       int(row.RowNumber),
		Label:           strings.Join(identifiers, " · "),
		Dates:           getRowDates(batch, row).toAPI(),
		Currency:        row.Currency,
		GrossMinor:      row.GrossMinor,
		DeductionsMinor: row.DeductionsMinor,
		NetMinor:        row.NetMinor,
		CellError:       cellError,
	}, err
}
