package payslipbatch

import (
	"staffnook/server/internal/api"
	"staffnook/server/internal/table"
)

var tableFields = []table.Field{
	table.DefineField(api.PayslipFieldEmployeeNumber, "Employee number", "Employee no", "Employee #", "Employee ref", "Payroll number",
		"Payroll no", "Payroll ID", "Staff number", "Works number", "Works ID", "Personalnummer", "Pers.-Nr.", "Mitarbeiternummer",
		"Employee ID", "Unique ID", "ID"),
	table.DefineField(api.PayslipFieldEmail, "Work email", "Email", "Email address", "E-Mail-Adresse"),
	table.DefineField(api.PayslipFieldFirstName, "First name", "Forename", "Given name", "Vorname"),
	table.DefineField(api.PayslipFieldLastName, "Last name", "Surname", "Family name", "Nachname"),
	table.DefineField(api.PayslipFieldFullName, "Full name", "Employee name", "Last name, First name", "Name", "Employee", "Mitarbeiter"),
	table.DefineField(api.PayslipFieldGross, "Gross pay", "Gross", "Total gross", "Total gross pay", "Total gross earnings", "Gross earnings",
		"Gesamtbrutto", "Brutto", "Bruttolohn", "Bruttogehalt"),
	table.DefineField(api.PayslipFieldDeductions, "Total deductions", "Deductions", "Gesamtabzüge", "Abzüge", "Abzuege"),
	table.DefineField(api.PayslipFieldNet, "Net pay", "Net", "Net earnings", "Total net pay", "Take home pay",
		"Auszahlungsbetrag", "Netto", "Nettolohn", "Nettoverdienst"),
	table.DefineField(api.PayslipFieldPayDate, "Pay date", "Payment date", "Date paid", "Zahltag", "Zahldatum", "Auszahlungsdatum"),
	table.DefineField(api.PayslipFieldPeriodStart, "Period start", "Pay period start", "Period from", "Pay date start", "Zeitraum von"),
	table.DefineField(api.PayslipFieldPeriodEnd, "Period end", "Pay period end", "Period to", "Pay date end", "Zeitraum bis"),
	table.DefineField(api.PayslipFieldCurrency, "Currency", "Währung"),
}

// totalLabels identify the last row of a report, under table.NormalizeName.
var totalLabels = []string{"total", "totals", "grandtotal", "sum", "summe", "gesamt", "gesamtsumme"}
