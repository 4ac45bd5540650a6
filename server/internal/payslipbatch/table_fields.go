package payslipbatch

import (
	"staffnook/server/internal/api"
	"staffnook/server/internal/table"
)

var tableFields = []table.Field{
	defineField(api.PayslipFieldEmployeeNumber, "Employee number", "Employee no", "Employee #", "Employee ref", "Payroll number",
		"Payroll no", "Payroll ID", "Staff number", "Works number", "Works ID", "Personalnummer", "Pers.-Nr.", "Mitarbeiternummer",
		"Employee ID", "Unique ID", "ID"),
	defineField(api.PayslipFieldEmail, "Work email", "Email", "Email address", "E-Mail-Adresse"),
	defineField(api.PayslipFieldFirstName, "First name", "Forename", "Given name", "Vorname"),
	defineField(api.PayslipFieldLastName, "Last name", "Surname", "Family name", "Nachname"),
	defineField(api.PayslipFieldFullName, "Full name", "Employee name", "Last name, First name", "Name", "Employee", "Mitarbeiter"),
	defineField(api.PayslipFieldGross, "Gross pay", "Gross", "Total gross", "Total gross pay", "Total gross earnings", "Gross earnings",
		"Gesamtbrutto", "Brutto", "Bruttolohn", "Bruttogehalt"),
	defineField(api.PayslipFieldDeductions, "Total deductions", "Deductions", "Gesamtabzüge", "Abzüge", "Abzuege"),
	defineField(api.PayslipFieldNet, "Net pay", "Net", "Net earnings", "Total net pay", "Take home pay",
		"Auszahlungsbetrag", "Netto", "Nettolohn", "Nettoverdienst"),
	defineField(api.PayslipFieldPayDate, "Pay date", "Payment date", "Date paid", "Zahltag", "Zahldatum", "Auszahlungsdatum"),
	defineField(api.PayslipFieldPeriodStart, "Period start", "Pay period start", "Period from", "Pay date start", "Zeitraum von"),
	defineField(api.PayslipFieldPeriodEnd, "Period end", "Pay period end", "Period to", "Pay date end", "Zeitraum bis"),
	defineField(api.PayslipFieldCurrency, "Currency", "Währung"),
}

// totalLabels identify the last row of a report, under table.NormalizeName.
var totalLabels = []string{"total", "totals", "grandtotal", "sum", "summe", "gesamt", "gesamtsumme"}

func defineField(field api.PayslipField, headerNames ...string) table.Field {
	return table.Field{Key: string(field), HeaderNames: headerNames}
}
