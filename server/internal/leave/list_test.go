package leave_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"staffnook/server/internal/api"
	"staffnook/server/internal/apitest"
	"staffnook/server/internal/cursor"
)

func TestListLeaveRequests_SplitsBalanceByStatus(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	setCurrentAllowance(team, 25, 3)
	team.CreateApprovedLeave(team.Employee, apitest.Leave{StartDate: "2027-03-01", EndDate: "2027-03-02"})
	team.CreateApprovedLeave(team.Employee, weekInJune)
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-07-05", HalfEnd: true})

	assert.Equal(t, api.LeaveBalance{
		YearStart: apitest.ParseDate("2027-01-01"), YearEnd: apitest.ParseDate("2027-12-31"),
		EntitledDays: 25, CarriedDays: 3, TakenDays: 2, BookedDays: 5, PendingDays: 0.5, RemainingDays: 20.5,
	}, listLeave(team, "").Balance)
}

func TestListLeaveRequests_ListsOwnRequestsOfCurrentLeaveYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{LeaveYearStartMonth: 4})
	expected := team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-03-31"})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2027-04-01"})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2026-03-31"})
	team.CreateLeave(team.Colleague, apitest.Leave{StartDate: "2027-03-31"})

	assert.Equal(t, []api.LeaveRequest{expected}, listLeave(team, "").Items)
}

func TestListLeaveRequests_OffersYearsFromFirstRequestToNextYear(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{})
	team.CreateLeave(team.Employee, apitest.Leave{StartDate: "2025-06-02"})

	assert.Equal(t, "[2025-01-01 2026-01-01 2027-01-01 2028-01-01]", fmt.Sprint(listLeave(team, "").YearStarts))
}

func TestListLeaveRequests_PagesLatestFirst(t *testing.T) {
	team := apitest.NewTeam(t, apitest.Company{DefaultEntitledDays: 50})
	expected := team.CreateWeeklyLeave(team.Employee, cursor.PageSize+2)
	slices.Reverse(expected)

	firstPage := listLeave(team, "")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listLeave(team, "?cursor="+*firstPage.NextCursor)

	assert.Equal(t, expected, slices.Concat(firstPage.Items, lastPage.Items))
	assert.Nil(t, lastPage.NextCursor)
}
