package allowance

import (
	"context"
	"fmt"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/audit"
	"staffnook/server/internal/csvexport"
	"staffnook/server/internal/dates"
	"staffnook/server/internal/db"
	"staffnook/server/internal/files"
	"staffnook/server/internal/leave"
)

// The headers are the same in every language, because other systems import these files by column name.
var (
	balanceHeader = []string{"Employee number", "Name", "Email", "Leave year start", "Entitled", "Carried over", "Taken", "Booked", "Pending", "Remaining"}
	leaveHeader   = []string{"Employee number", "Name", "Email", "Type", "First day", "Last day", "Starts at noon", "Ends at noon", "Days", "Status"}
)

// ExportAllowances returns a link to a CSV of one leave year, including those who left during it.
func (h *Handler) ExportAllowances(ctx context.Context, request api.ExportAllowancesRequestObject) (api.ExportAllowancesResponseObject, error) {
	principal, content := access.GetPrincipal(ctx), request.Params.Content
	year := resolveYear(principal, request.Params.YearStart)
	listRows := h.listBalanceRows
	if content == api.AllowanceExportContentLeave {
		listRows = h.listLeaveRows
	}
	rows, err := listRows(ctx, year)
	if err != nil {
		return nil, err
	}
	encoded, err := csvexport.Encode(rows)
	if err != nil {
		return nil, err
	}
	fileName := fmt.Sprintf("%s-%d.csv", content, year.Start.Year())
	link, err := h.store.Export(ctx, principal, fileName, files.NewContent(csvexport.ContentType, encoded))
	if err != nil {
		return nil, err
	}
	return api.ExportAllowances200JSONResponse(link), audit.Record(ctx, h.queries, principal, audit.Entry{
		Action: "allowance.exported", Details: map[string]string{"content": string(content), "yearStart": dates.Format(year.Start)},
	})
}

func (h *Handler) listBalanceRows(ctx context.Context, year leave.Year) ([][]string, error) {
	allowances, err := listYearAllowances(ctx, h.queries, year)
	if err != nil {
		return nil, err
	}
	rows := [][]string{balanceHeader}
	for _, allowance := range allowances {
		row := []string{formatOptional(allowance.EmployeeNumber), allowance.FullName, allowance.Email, dates.Format(year.Start)}
		for _, halfDays := range []int32{
			allowance.EntitledHalfDays, allowance.CarriedHalfDays, allowance.TakenHalfDays,
			allowance.BookedHalfDays, allowance.PendingHalfDays, allowance.RemainingHalfDays,
		} {
			row = append(row, leave.FormatDays(leave.ToDays(halfDays)))
		}
		rows = append(rows, row)
	}
	return rows, nil
}

func (h *Handler) listLeaveRows(ctx context.Context, year leave.Year) ([][]string, error) {
	principal := access.GetPrincipal(ctx)
	requests, err := h.queries.ListExportedLeave(ctx, db.ListExportedLeaveParams{
		CompanyID: principal.CompanyID, YearStart: year.Start, YearEnd: year.End,
		Today: principal.Today, HasAbsences: principal.HasModule(api.ModuleSickness),
	})
	if err != nil {
		return nil, fmt.Errorf("list exported leave: %w", err)
	}
	rows := [][]string{leaveHeader}
	for _, request := range requests {
		lastDay := dates.Format(request.EndDate)
		if request.IsOpenEnded {
			lastDay = ""
		}
		rows = append(rows, []string{
			formatOptional(request.EmployeeNumber), request.FullName, request.Email, request.Type,
			dates.Format(request.StartDate), lastDay, formatFlag(request.HalfStart), formatFlag(request.HalfEnd),
			leave.FormatDays(leave.ToDays(request.HalfDays)), request.Status,
		})
	}
	return rows, nil
}

func formatOptional(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}

func formatFlag(isSet bool) string {
	if isSet {
		return "yes"
	}
	return "no"
}
