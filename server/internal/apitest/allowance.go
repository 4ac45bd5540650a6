package apitest

import (
	"net/http"

	"staffnook/server/internal/api"
)

// GetBalance returns employee's balance in the leave year that contains date, as HR sees it.
func (t *Team) GetBalance(employee *Employee, date string) api.LeaveBalance {
	t.t.Helper()
	return Decode[api.AllowanceDetail](t.Get(t.Admin, buildAllowancePath(employee, date)), http.StatusOK).Balance
}

// SetAllowance sets employee's allowance in the leave year that contains date.
func (t *Team) SetAllowance(employee *Employee, date string, allowance api.AllowanceInput) {
	t.t.Helper()
	t.Send(t.Admin, http.MethodPut, buildAllowancePath(employee, date), allowance).RequireStatus(http.StatusNoContent)
}

func buildAllowancePath(employee *Employee, date string) string {
	return "/allowances/" + employee.ID.String() + "?yearStart=" + date
}
