// One month of the leave of the caller's team.
import { Router } from 'express';
import { getMonth, getMonthEnd, getMonthStart } from '../../../src/rules/dates';
import { isApprover, requireManager } from '../employees';
import { listTeamLeave } from '../leaveRequests';

export const createTeamCalendarRouter = state =>
  Router().get('/team-calendar', requireManager, ({ employee, query }, response) => {
    const { month = getMonth(state.today) } = query;
    const isInTeam = other => other.status !== 'left' && isApprover(employee, other);
    response.json({
      month,
      today: state.today,
      teamSize: state.employees.filter(isInTeam).length,
      leave: listTeamLeave(state, isInTeam, getMonthStart(month), getMonthEnd(month)),
      publicHolidays: state.publicHolidays.filter(({ date }) => getMonth(date) === month),
    });
  });
