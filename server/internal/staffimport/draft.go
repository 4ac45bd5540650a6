package staffimport

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strconv"
	"time"

	"github.com/google/uuid"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/postgres"
	"staffnook/server/internal/table"
)

// Each page reads the whole file again, so pages are larger than those of other lists.
const rowPageSize = 200

var errNotReady = apperror.Invalid("import_not_ready", "import has an invalid row, no identifying column or no date order")

// draft is an uploaded file, read with the admin's options.
type draft struct {
	record  db.StaffImport
	content *table.Table
	mapping columnMapping
	// dateOrder is empty while dateQuestion is unanswered.
	dateOrder    table.DateOrder
	dateQuestion *table.DateQuestion
}

func (d *draft) applyOptions(options api.StaffImportOptions, today time.Time) (err error) {
	if d.mapping, err = fromAPIMapping(options.Mapping); err != nil {
		return err
	}
	d.dateOrder, d.dateQuestion = table.DetectDateOrder(d.listValues(api.StaffFieldStartDate, api.StaffFieldEndDate), today)
	if d.dateQuestion != nil && options.DateOrder != nil {
		d.dateOrder = table.DateOrder(*options.DateOrder)
	}
	return nil
}

func (d *draft) listValues(fields ...api.StaffField) []string {
	columnIndexes := make([]int, len(fields))
	for index, field := range fields {
		columnIndexes[index] = d.mapping.getIndex(field)
	}
	return d.content.ListValues(columnIndexes...)
}

func (d *draft) isReady() bool {
	return d.dateOrder != "" && (d.mapping.has(api.StaffFieldEmail) || d.mapping.has(api.StaffFieldEmployeeNumber))
}

// GetStaffImport returns the caller's draft, if any, and how many imported employees wait for an invite.
func (h *Handler) GetStaffImport(ctx context.Context, _ api.GetStaffImportRequestObject) (api.GetStaffImportResponseObject, error) {
	admin := access.GetPrincipal(ctx)
	uninvitedCount, err := h.queries.CountUninvitedEmployees(ctx, admin.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("count uninvited employees: %w", err)
	}
	state := api.GetStaffImport200JSONResponse{UninvitedCount: int(uninvitedCount)}
	record, err := h.queries.GetOwnStaffImport(ctx, admin.EmployeeID)
	if postgres.IsNoRows(err) {
		return state, nil
	}
	if err != nil {
		return nil, fmt.Errorf("get staff import: %w", err)
	}
	d, err := h.readDraft(ctx, record)
	if err != nil {
		return nil, err
	}
	description, err := h.describeDraft(ctx, d)
	state.Draft = &description
	return state, err
}

// SetStaffImportOptions stores the admin's mapping and date order.
func (h *Handler) SetStaffImportOptions(ctx context.Context, request api.SetStaffImportOptionsRequestObject) (api.SetStaffImportOptionsResponseObject, error) {
	d, err := h.loadOwnDraft(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := d.applyOptions(*request.Body, access.GetPrincipal(ctx).Today); err != nil {
		return nil, err
	}
	options, err := json.Marshal(request.Body)
	if err != nil {
		return nil, fmt.Errorf("encode options: %w", err)
	}
	err = h.queries.SetStaffImportOptions(ctx, db.SetStaffImportOptionsParams{ID: request.ID, Options: options, Header: d.content.Header.Cells})
	if err != nil {
		return nil, fmt.Errorf("set options: %w", err)
	}
	description, err := h.describeDraft(ctx, d)
	return api.SetStaffImportOptions200JSONResponse(description), err
}

// DeleteStaffImport discards the caller's draft.
func (h *Handler) DeleteStaffImport(ctx context.Context, request api.DeleteStaffImportRequestObject) (api.DeleteStaffImportResponseObject, error) {
	record, err := h.loadOwnRecord(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := h.queries.DeleteStaffImport(ctx, record.ID); err != nil {
		return nil, fmt.Errorf("delete staff import: %w", err)
	}
	return api.DeleteStaffImport204Response{}, nil
}

// ListStaffImportRows returns a page of the preview. Its cursor is an offset, since the file cannot change.
func (h *Handler) ListStaffImportRows(ctx context.Context, request api.ListStaffImportRowsRequestObject) (api.ListStaffImportRowsResponseObject, error) {
	d, err := h.loadReadyDraft(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	offset := 0
	if request.Params.Cursor != nil {
		if offset, err = strconv.Atoi(*request.Params.Cursor); err != nil || offset < 0 {
			return nil, apperror.InvalidField("cursor", "invalid")
		}
	}
	p, err := buildPlan(ctx, h.queries, d)
	if err != nil {
		return nil, err
	}
	group := p.groupByOutcome()[request.Params.Outcome]
	group = group[min(offset, len(group)):]
	list := api.ListStaffImportRows200JSONResponse{Items: toAPIRows(group[:min(rowPageSize, len(group))])}
	if len(group) > rowPageSize {
		list.NextCursor = new(strconv.Itoa(offset + rowPageSize))
	}
	return list, nil
}

func (h *Handler) loadOwnRecord(ctx context.Context, id uuid.UUID) (db.StaffImport, error) {
	admin := access.GetPrincipal(ctx)
	record, err := h.queries.GetStaffImport(ctx, db.GetStaffImportParams{CompanyID: admin.CompanyID, ID: id})
	if err != nil {
		return record, fmt.Errorf("get staff import: %w", err)
	}
	if record.CreatedBy != admin.EmployeeID {
		return record, apperror.ErrAccessDenied
	}
	return record, nil
}

func (h *Handler) loadOwnDraft(ctx context.Context, id uuid.UUID) (*draft, error) {
	record, err := h.loadOwnRecord(ctx, id)
	if err != nil {
		return nil, err
	}
	return h.readDraft(ctx, record)
}

func (h *Handler) loadReadyDraft(ctx context.Context, id uuid.UUID) (*draft, error) {
	d, err := h.loadOwnDraft(ctx, id)
	if err == nil && !d.isReady() {
		return nil, errNotReady
	}
	return d, err
}

func (h *Handler) readDraft(ctx context.Context, record db.StaffImport) (*draft, error) {
	content, err := h.files.Read(ctx, record.CompanyID, record.FileID)
	if err != nil {
		return nil, err
	}
	d := &draft{record: record}
	if d.content, err = table.Read(content, fields); err != nil {
		return nil, fmt.Errorf("read staff file %s: %w", record.FileID, err)
	}
	d.content.Rows = slices.DeleteFunc(d.content.Rows, isTotalRow)

	var options api.StaffImportOptions
	if !slices.Equal(record.Header, d.content.Header.Cells) {
		options.Mapping = toAPIMapping(suggestMapping(d.content))
	} else if err := json.Unmarshal(record.Options, &options); err != nil {
		return nil, fmt.Errorf("decode options: %w", err)
	}
	return d, d.applyOptions(options, access.GetPrincipal(ctx).Today)
}

func (h *Handler) describeDraft(ctx context.Context, d *draft) (api.StaffImportDraft, error) {
	description := api.StaffImportDraft{
		ID: d.record.ID, FileName: d.record.FileName, RowCount: len(d.content.Rows),
		Columns: describeColumns(d.content), Options: api.StaffImportOptions{Mapping: toAPIMapping(d.mapping)},
	}
	if d.content.SheetName != "" {
		description.SheetName = &d.content.SheetName
	}
	if d.dateQuestion != nil {
		description.DateQuestion = d.dateQuestion.ToAPI()
		if d.dateOrder != "" {
			description.Options.DateOrder = new(api.DateOrder(d.dateOrder))
		}
	}
	if !d.isReady() {
		return description, nil
	}
	p, err := buildPlan(ctx, h.queries, d)
	if err != nil {
		return description, err
	}
	grouped := p.groupByOutcome()
	description.Preview = grouped.toAPIPreview()
	description.Preview.Recount, err = h.previewRecount(ctx, grouped)
	return description, err
}
