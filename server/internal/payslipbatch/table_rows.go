package payslipbatch

import (
	"cmp"
	"errors"
	"regexp"
	"slices"
	"strings"
	"time"

	"staffnook/server/internal/api"
	"staffnook/server/internal/currency"
	"staffnook/server/internal/db"
	"staffnook/server/internal/table"
)

const (
	maxAmountMinor = 1_000_000_000_000
	maxCellLength  = 200
)

var (
	currencyMarkPattern = regexp.MustCompile(`[€£]|\b[A-Z]{3}`)
	currencyBySymbol    = map[string]string{"€": "EUR", "£": "GBP"}
)

// tableReader reads a payroll table with one mapping.
type tableReader struct {
	name      string
	source    *table.Table
	mapping   table.Mapping
	dateOrder table.DateOrder
	today     time.Time
}

type parsedRow struct {
	values db.CreatePayslipBatchRowsParams
	dates  payDates
	// cellError describes the first cell that cannot be read.
	cellError *api.PayslipCellError
}

func (r tableReader) getColumnIndex(field api.PayslipField) int {
	return r.mapping.GetColumnIndex(string(field))
}

func (r tableReader) hasColumn(field api.PayslipField) bool {
	return r.getColumnIndex(field) >= 0
}

func (r tableReader) hasRequiredColumns() bool {
	identifiers := []api.PayslipField{api.PayslipFieldEmployeeNumber, api.PayslipFieldEmail, api.PayslipFieldFullName, api.PayslipFieldLastName}
	return slices.ContainsFunc(identifiers, r.hasColumn) && r.hasColumn(api.PayslipFieldGross) && r.hasColumn(api.PayslipFieldNet)
}

func (r tableReader) listValues(fields ...api.PayslipField) []string {
	var values []string
	for _, field := range fields {
		values = append(values, r.source.ListValues(r.getColumnIndex(field))...)
	}
	return values
}

// parseRows leaves out notes and totals. The defaults apply where the table has no column.
func (r tableReader) parseRows(defaultDates payDates, defaultCurrency string) []parsedRow {
	numbers := table.NewNumberParser(r.listValues(api.PayslipFieldGross, api.PayslipFieldDeductions, api.PayslipFieldNet))
	var rows []parsedRow
	for _, row := range r.source.Rows {
		parser := rowParser{tableReader: r, row: row, numbers: numbers}
		hasAmount := parser.getCell(api.PayslipFieldGross)+parser.getCell(api.PayslipFieldNet) != ""
		if hasAmount && !slices.Contains(totalLabels, table.NormalizeName(cmp.Or(row.Cells...))) {
			rows = append(rows, parser.parseRow(defaultDates, defaultCurrency))
		}
	}
	return rows
}

type rowParser struct {
	tableReader
	row       table.Row
	numbers   table.NumberParser
	cellError *api.PayslipCellError
}

func (p *rowParser) parseRow(defaultDates payDates, defaultCurrency string) parsedRow {
	values := db.CreatePayslipBatchRowsParams{
		RowNumber:      int32(p.row.Number),
		EmployeeNumber: p.getCell(api.PayslipFieldEmployeeNumber),
		Email:          p.getCell(api.PayslipFieldEmail),
		FullName:       p.readName(),
		Currency:       p.parseCurrency(defaultCurrency),
	}
	values.GrossMinor = p.parseAmount(api.PayslipFieldGross, values.Currency)
	values.NetMinor = p.parseAmount(api.PayslipFieldNet, values.Currency)
	values.DeductionsMinor = p.parseDeductions(values)

	rowDates := payDates{
		payDate:     p.parseDate(api.PayslipFieldPayDate, defaultDates.payDate),
		periodStart: p.parseDate(api.PayslipFieldPeriodStart, defaultDates.periodStart),
		periodEnd:   p.parseDate(api.PayslipFieldPeriodEnd, defaultDates.periodEnd),
	}
	if rowDates.isReversed() {
		field := api.PayslipFieldPeriodStart
		if p.hasColumn(api.PayslipFieldPeriodEnd) {
			field = api.PayslipFieldPeriodEnd
		}
		p.reportError(field, api.PayslipCellErrorCodePeriodReversed)
	}
	return parsedRow{values: values, dates: rowDates, cellError: p.cellError}
}

func (p *rowParser) getCell(field api.PayslipField) string {
	characters := []rune(p.row.GetCell(p.getColumnIndex(field)))
	return string(characters[:min(len(characters), maxCellLength)])
}

func (p *rowParser) reportError(field api.PayslipField, code api.PayslipCellErrorCode) {
	if p.cellError != nil {
		return
	}
	if p.getCell(field) == "" {
		code = api.PayslipCellErrorCodeBlank
	}
	p.cellError = &api.PayslipCellError{Code: code, ColumnName: p.source.Header.GetCell(p.getColumnIndex(field)), Value: p.getCell(field)}
}

// readName also reads "Name" beside "Vorname" or "Last name", where it holds the other half.
func (p *rowParser) readName() string {
	fullName, firstName, lastName := p.getCell(api.PayslipFieldFullName), p.getCell(api.PayslipFieldFirstName), p.getCell(api.PayslipFieldLastName)
	if fullName != "" && strings.Contains(fullName, firstName) && strings.Contains(fullName, lastName) {
		return fullName
	}
	return strings.TrimSpace(cmp.Or(firstName, fullName) + " " + cmp.Or(lastName, fullName))
}

// parseCurrency takes the currency column, or else a mark on the net amount.
func (p *rowParser) parseCurrency(defaultCurrency string) string {
	field, mark := api.PayslipFieldCurrency, strings.ToUpper(p.getCell(api.PayslipFieldCurrency))
	if mark == "" {
		field, mark = api.PayslipFieldNet, currencyMarkPattern.FindString(p.getCell(api.PayslipFieldNet))
	}
	code := cmp.Or(currencyBySymbol[mark], mark, defaultCurrency)
	isDollarMismatch := strings.Contains(p.getCell(api.PayslipFieldNet), "$") && (code == "EUR" || code == "GBP")
	if !currency.IsValid(code) || isDollarMismatch {
		p.reportError(field, api.PayslipCellErrorCodeNotCurrency)
		return defaultCurrency
	}
	return code
}

func (p *rowParser) parseAmount(field api.PayslipField, currencyCode string) *int64 {
	amountMinor, err := p.numbers.Parse(p.getCell(field), currency.GetMinorDigits(currencyCode))
	switch {
	case errors.Is(err, table.ErrAmbiguousNumber):
		p.reportError(field, api.PayslipCellErrorCodeAmbiguousAmount)
	case err != nil || max(amountMinor, -amountMinor) > maxAmountMinor:
		p.reportError(field, api.PayslipCellErrorCodeNotAmount)
	default:
		return &amountMinor
	}
	return nil
}

// parseDeductions derives them if the table has no single column for them, and accepts either sign.
func (p *rowParser) parseDeductions(values db.CreatePayslipBatchRowsParams) *int64 {
	var difference *int64
	if values.GrossMinor != nil && values.NetMinor != nil {
		difference = new(*values.GrossMinor - *values.NetMinor)
	}
	if !p.hasColumn(api.PayslipFieldDeductions) {
		return difference
	}
	if p.getCell(api.PayslipFieldDeductions) == "" {
		return new(int64(0))
	}
	stated := p.parseAmount(api.PayslipFieldDeductions, values.Currency)
	if stated != nil && difference != nil && *stated < 0 && -*stated == *difference {
		return difference
	}
	return stated
}

func (p *rowParser) parseDate(field api.PayslipField, defaultDate time.Time) time.Time {
	if !p.hasColumn(field) {
		return defaultDate
	}
	date, err := table.ParseDate(p.getCell(field), p.dateOrder, p.today)
	if err != nil {
		p.reportError(field, api.PayslipCellErrorCodeNotDate)
		return defaultDate
	}
	return date
}
