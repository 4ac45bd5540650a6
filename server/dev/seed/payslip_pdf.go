package seed

import (
	"bytes"

	"codeberg.org/go-pdf/fpdf"

	"staffnook/server/internal/currency"
)

const payslipTextWidth = 170

type drawnPayslip struct {
	employee                    *Employee
	month                       payMonth
	grossMinor, deductionsMinor int64
}

func (p drawnPayslip) getNetMinor() int64 {
	return p.grossMinor - p.deductionsMinor
}

func (s *seeder) formatPay(amountMinor int64) string {
	return currency.FormatDecimal(amountMinor, s.settings.CurrencyDefault)
}

// drawPayslip returns an A4 page as a payroll provider would print it.
func (s *seeder) drawPayslip(slip drawnPayslip) ([]byte, error) {
	document := fpdf.New("P", "mm", "A4", "")
	document.SetMargins(20, 18, 20)
	document.SetTextColor(16, 24, 40)
	document.SetDrawColor(208, 213, 221)
	document.SetFillColor(236, 240, 243)
	document.AddPage()
	encodeText := document.UnicodeTranslatorFromDescriptor("")
	drawRow := func(style string, size float64, border string, isFilled bool, label, value string) {
		document.SetFont("Helvetica", style, size)
		document.CellFormat(payslipTextWidth*0.55, size*0.85, encodeText(label), border, 0, "L", isFilled, 0, "")
		document.CellFormat(payslipTextWidth*0.45, size*0.85, encodeText(value), border, 1, "R", isFilled, 0, "")
	}
	drawSection := func(title string, rows ...[2]string) {
		document.Ln(7)
		drawRow("B", 12, "", true, title, "")
		for _, row := range rows {
			drawRow("", 12, "B", false, row[0], row[1])
		}
	}

	const dateLayout = "2 January 2006"
	taxMinor, insuranceMinor := slip.deductionsMinor*58/100, slip.deductionsMinor*23/100
	drawRow("B", 22, "", false, s.settings.Name, "Payslip")
	drawSection("Employee",
		[2]string{"Name", slip.employee.FullName},
		[2]string{"Pay period", slip.month.start.Format("January 2006")},
		[2]string{"Pay date", slip.month.payDate.Format(dateLayout)})
	drawSection("Payments", [2]string{"Salary", s.formatPay(slip.grossMinor)})
	drawSection("Deductions",
		[2]string{"Income tax", s.formatPay(taxMinor)},
		[2]string{"National Insurance", s.formatPay(insuranceMinor)},
		[2]string{"Pension", s.formatPay(slip.deductionsMinor - taxMinor - insuranceMinor)})
	document.Ln(9)
	drawRow("B", 18, "", true, "Net pay", s.settings.CurrencyDefault+" "+s.formatPay(slip.getNetMinor()))

	var content bytes.Buffer
	err := document.Output(&content)
	return content.Bytes(), err
}
