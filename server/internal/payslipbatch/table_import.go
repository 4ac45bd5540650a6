package payslipbatch

import (
	"context"
	"encoding/json"
	"fmt"

	"staffnook/server/internal/access"
	"staffnook/server/internal/api"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/table"
)

var errColumnsRequired = apperror.Invalid("payslip_columns_required", "mapping needs an identifier, gross and net")

// RemapPayslipTable reads the batch's table again, which replaces the rows that came from it.
func (h *Handler) RemapPayslipTable(ctx context.Context, request api.RemapPayslipTableRequestObject) (api.RemapPayslipTableResponseObject, error) {
	seen, err := h.queries.GetPayslipBatch(ctx, access.GetPrincipal(ctx).CompanyID)
	if err != nil {
		return nil, fmt.Errorf("get payslip batch: %w", err)
	}
	reader, err := h.openTable(ctx, seen, *request.Body)
	if err != nil {
		return nil, err
	}
	err = h.changeBatch(ctx, func(queries *db.Queries, batch db.PayslipBatch) error {
		if err := checkRevision(batch, seen.Revision); err != nil {
			return err
		}
		return importTable(ctx, queries, batch, reader)
	})
	return api.RemapPayslipTable204Response{}, err
}

func (h *Handler) openTable(ctx context.Context, batch db.PayslipBatch, settings api.PayslipTableSettings) (tableReader, error) {
	description, err := decodeOptional[api.PayslipTable](batch.TableDescription)
	if err != nil {
		return tableReader{}, err
	}
	if description == nil {
		return tableReader{}, apperror.ErrNotFound
	}
	reader := tableReader{name: description.Name, mapping: table.Mapping{}, today: h.deps.Now()}
	for _, column := range settings.Mapping {
		reader.mapping[string(column.Field)] = column.ColumnIndex
	}
	if settings.DateOrder != nil {
		reader.dateOrder = table.DateOrder(*settings.DateOrder)
	}
	if !reader.hasRequiredColumns() {
		return tableReader{}, errColumnsRequired
	}
	content, err := h.deps.Files.Read(ctx, batch.CompanyID, *batch.TableFileID)
	if err != nil {
		return tableReader{}, err
	}
	reader.source, err = table.Read(content, tableFields)
	return reader, err
}

// importTable stores the table's description and, unless HR must answer a question first, its rows.
func importTable(ctx context.Context, queries *db.Queries, batch db.PayslipBatch, reader tableReader) error {
	description := describeTable(&reader)
	encoded, err := json.Marshal(description)
	if err != nil {
		return fmt.Errorf("encode table description: %w", err)
	}
	err = queries.SetPayslipBatchTable(ctx, db.SetPayslipBatchTableParams{ID: batch.ID, TableFileID: batch.TableFileID, TableDescription: encoded})
	if err != nil {
		return fmt.Errorf("set batch table: %w", err)
	}
	if err := queries.DeletePayslipTableRows(ctx, batch.ID); err != nil || !description.IsImported {
		return err
	}
	parsedRows := reader.parseRows(getBatchDates(batch), batch.Currency)
	// The table's own dates are more reliable than the ones that HR accepted before uploading it.
	defaults := getBatchDates(batch)
	if len(parsedRows) > 0 && parsedRows[0].cellError == nil {
		defaults = parsedRows[0].dates
	}
	if err := setDates(ctx, queries, batch, defaults); err != nil {
		return err
	}
	rows := make([]db.CreatePayslipBatchRowsParams, len(parsedRows))
	for index, parsed := range parsedRows {
		row := parsed.values
		row.BatchID = batch.ID
		row.PayDate, row.PeriodStart, row.PeriodEnd = parsed.dates.listOverrides(defaults)
		if parsed.cellError != nil {
			if row.CellError, err = json.Marshal(parsed.cellError); err != nil {
				return fmt.Errorf("encode cell error: %w", err)
			}
		}
		rows[index] = row
	}
	_, err = queries.CreatePayslipBatchRows(ctx, rows)
	return err
}

// describeTable also sets the reader's date order, if HR has chosen none and the dates show one.
func describeTable(reader *tableReader) api.PayslipTable {
	description := api.PayslipTable{Name: reader.name, ColumnNames: reader.source.Header.Cells, Mapping: []api.PayslipColumn{}}
	for _, field := range tableFields {
		if columnIndex, isMapped := reader.mapping[field.Key]; isMapped {
			description.Mapping = append(description.Mapping, api.PayslipColumn{Field: api.PayslipField(field.Key), ColumnIndex: columnIndex})
		}
	}
	dateValues := reader.listValues(api.PayslipFieldPayDate, api.PayslipFieldPeriodStart, api.PayslipFieldPeriodEnd)
	detectedOrder, question := table.DetectDateOrder(dateValues, reader.today)
	switch {
	case question == nil:
		reader.dateOrder = detectedOrder
	case reader.dateOrder != "":
		description.DateOrder = new(api.DateOrder(reader.dateOrder))
	}
	if question != nil {
		description.DateQuestion = question.ToAPI()
	}
	description.IsImported = reader.hasRequiredColumns() && reader.dateOrder != ""
	return description
}

// decodeOptional returns the value of a jsonb column, or nil for NULL.
func decodeOptional[T any](content []byte) (value *T, err error) {
	if content != nil {
		err = json.Unmarshal(content, &value)
	}
	return value, err
}
