package payslipbatch_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
)

func (p *payroll) getFirstRow() api.PayslipBatchRow {
	p.t.Helper()
	return *p.getReview().Items[0].Row
}

func TestImportTable_ReadsSameFiguresFromEveryLayout(t *testing.T) {
	tablesByLayout := map[string]string{
		"German":              "\ufeffLohnjournal Februar\r\n\r\nVorname;Name;Gesamtbrutto;Abzüge;Netto\r\nMaya;Okafor;3.450,00;834,60;2.615,40\r\nSumme;;3.450,00;834,60;2.615,40\r\n",
		"split deductions":    "Employee name,Total gross earnings,PAYG withheld,Post tax deductions,Net earnings\n\"Okafor, Maya\",3450,800,34.6,2615.4\n",
		"negative deductions": "Name\tGross\tDeductions\tNet\nMaya Okafor\t£3,450.00\t(£834.60)\t£2,615.40\nPrinted by payroll\n",
	}
	for layout, content := range tablesByLayout {
		t.Run(layout, func(t *testing.T) {
			p := startPayroll(t)

			p.upload(buildTable(content))

			require.Equal(t, []string{"Maya Okafor: missing_file", "Tom Ellery: missing_person"}, p.summarizeReview())
			row := p.getFirstRow()
			assert.Equal(t, []int64{345000, 83460, 261540}, []int64{*row.GrossMinor, *row.DeductionsMinor, *row.NetMinor})
		})
	}
}

func TestImportTable_NamesRowAndColumnOfUnreadableCell(t *testing.T) {
	p := startPayroll(t)

	p.upload(buildTable("Name,Gross,Net pay\n\nMaya Okafor,10.00,n/a\n"))

	row := p.getFirstRow()
	assert.Equal(t, 3, row.RowNumber)
	assert.Equal(t, &api.PayslipCellError{Code: "not_amount", ColumnName: "Net pay", Value: "n/a"}, row.CellError)
}

func TestImportTable_TakesCurrencyFromSymbol(t *testing.T) {
	p := startPayroll(t)

	p.upload(buildTable("Name,Gross,Net\nMaya Okafor,€10.00,€8.00\n"))

	assert.Equal(t, "EUR", p.getFirstRow().Currency)
}

func TestImportTable_AsksForAmbiguousDateOrder(t *testing.T) {
	p := startPayroll(t)
	p.upload(buildTable("Name,Gross,Net,Pay date\nMaya Okafor,10,8,01/03/2027\n"))
	description := p.getReview().Batch.Table
	require.False(t, description.IsImported)

	p.change(http.MethodPut, "/table", api.PayslipTableSettings{Mapping: description.Mapping, DateOrder: new(api.DateOrderDayFirst)})

	assert.Equal(t, apitest.ParseDate("2027-03-01"), p.getFirstRow().Dates.PayDate)
}

func TestImportTable_ReadsColumnsThatHRMaps(t *testing.T) {
	p := startPayroll(t)
	p.upload(buildTable("Who,Before tax,After tax\nMaya Okafor,10,8\n"))
	require.False(t, p.getReview().Batch.Table.IsImported)

	p.change(http.MethodPut, "/table", api.PayslipTableSettings{Mapping: []api.PayslipColumn{
		{Field: "fullName", ColumnIndex: 0}, {Field: "gross", ColumnIndex: 1}, {Field: "net", ColumnIndex: 2},
	}})

	assert.EqualValues(t, 800, *p.getFirstRow().NetMinor)
}

func TestUploadPage_RefusesUnreadableTable(t *testing.T) {
	p := startPayroll(t)

	response := p.OpenUploadPage(p.admin, api.NewUploadSession{Purpose: "payslips"}).SendFile("payroll.csv", []byte("Name,Net\nJ\xfcrgen,8"))

	response.RequireStatus(http.StatusUnprocessableEntity)
	assert.Contains(t, string(response.Body), "encoding")
}
