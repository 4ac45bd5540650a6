package expense

import (
	"context"
	"fmt"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/csvexport"
	"staffnook/server/internal/currency"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
)

// Payroll systems map columns by name, so the header is the same in every language.
var exportHeader = []string{
	"Employee number", "Name", "Email", "Date", "Category", "Description", "Amount", "Currency", "Approved by", "Status", "Claim ID",
}

// ExportExpenseClaims returns a link to a CSV file with one row for each claim.
func (h *Handler) ExportExpenseClaims(ctx context.Context, request api.ExportExpenseClaimsRequestObject) (api.ExportExpenseClaimsResponseObject, error) {
	principal, claimIDs := access.GetPrincipal(ctx), request.Body.ClaimIds
	claims, err := h.queries.ListExpenseClaimsForExport(ctx, db.ListExpenseClaimsForExportParams{CompanyID: principal.CompanyID, Ids: claimIDs})
	if err != nil {
		return nil, fmt.Errorf("list claims for export: %w", err)
	}
	if len(claims) != len(claimIDs) {
		return nil, errClaimsChanged
	}
	rows := [][]string{exportHeader}
	for _, claim := range claims {
		rows = append(rows, buildExportRow(claim))
	}
	content, err := csvexport.Encode(rows)
	if err != nil {
		return nil, err
	}
	fileName := "expenses-" + dates.Format(principal.Today) + ".csv"
	link, err := h.store.Export(ctx, principal, fileName, files.NewContent(csvexport.ContentType, content))
	if err != nil {
		return nil, err
	}
	if err := recordClaimAction(ctx, h.queries, "expenses.exported", len(claims)); err != nil {
		return nil, err
	}
	return api.ExportExpenseClaims200JSONResponse(link), nil
}

// buildExportRow relies on the table's check that only a draft lacks a category, description or amount.
func buildExportRow(row db.ListExpenseClaimsForExportRow) []string {
	claim, employeeNumber := row.ExpenseClaimDetail, ""
	if row.EmployeeNumber != nil {
		employeeNumber = *row.EmployeeNumber
	}
	return []string{
		employeeNumber, claim.EmployeeName, row.Email, dates.Format(claim.Date), string(*claim.Category), *claim.Description,
		currency.FormatDecimal(*claim.AmountMinor, claim.Currency), claim.Currency,
		claim.DecidedByName, string(claim.Status), claim.ID.String(),
	}
}
