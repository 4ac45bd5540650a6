package absence

import (
	"time"

	"staffnook/server/internal/access"
	"staffnook/server/internal/apperror"
	"staffnook/server/internal/db"
	"staffnook/server/internal/leave"
)

// Parental leave can last three years.
const maxYears = 3

var (
	errEndDateRequired  = apperror.Invalid("end_date_required", "endDate is required unless type is sickness").WithField("endDate")
	errSicknessInFuture = apperror.Invalid("sickness_in_future", "startDate of sickness is later than tomorrow").WithField("startDate")
	errTooLong          = apperror.Invalid("absence_too_long", "endDate is more than 3 years after startDate").WithField("endDate")
	errOverlap          = apperror.Invalid("absence_overlap", "dates overlap a pending or approved absence")
	errNotEditable      = apperror.Conflict("absence_not_editable", "absence has a status or type that does not allow this change")
)

// validateDates returns the first rule that the type and dates of absence break, or nil.
func validateDates(absence db.Absence, employee db.Employee, today time.Time) error {
	period := toPeriod(absence)
	switch {
	case absence.EndDate == nil && !isSickness(absence):
		return errEndDateRequired
	case period.EndDate.Before(period.StartDate):
		return leave.ErrEndBeforeStart
	case isSickness(absence) && period.StartDate.After(today.AddDate(0, 0, 1)):
		return errSicknessInFuture
	case period.EndDate.After(period.StartDate.AddDate(maxYears, 0, 0)):
		return errTooLong
	case !leave.IsWithinEmployment(period, employee):
		return leave.ErrOutsideEmployment
	default:
		return nil
	}
}

// toPeriod returns the dates that are known: for an open end, only the first.
func toPeriod(absence db.Absence) leave.Period {
	if absence.EndDate == nil {
		return leave.Period{StartDate: absence.StartDate, EndDate: absence.StartDate}
	}
	return leave.Period{StartDate: absence.StartDate, EndDate: *absence.EndDate}
}

func isSickness(absence db.Absence) bool {
	return absence.Type == db.AbsenceTypeSickness
}

func isOwner(principal *access.Principal, absence db.Absence) bool {
	return absence.EmployeeID == principal.EmployeeID
}

func mayChange(principal *access.Principal, absence db.Absence) bool {
	return isOwner(principal, absence) || principal.IsHRAdmin()
}

func mayReview(principal *access.Principal, absence db.Absence) bool {
	return principal.IsHRAdmin() && !isOwner(principal, absence)
}

func isEditable(absence db.Absence) bool {
	return isSickness(absence) && absence.Status == db.LeaveStatusApproved
}

// isWithdrawable leaves approved unpaid or parental leave to HR once it has started, since it affects pay.
func isWithdrawable(principal *access.Principal, absence db.Absence) bool {
	if absence.Status != db.LeaveStatusApproved {
		return absence.Status == db.LeaveStatusPending
	}
	return isSickness(absence) || principal.Today.Before(absence.StartDate) || !isOwner(principal, absence)
}
