// Creates an isolated company through the development server's control listener.
import { resolveDate } from '../../dev/demo/dates';
import seedFile from '../../dev/seed.json';
import { getDateInTimeZone } from '../../src/rules/dates';
import { controlUrl } from './settings';

const DEMO_PASSWORD = seedFile.employees[0].password;

/** Resolves a seed date (-3, 'wed+2') to YYYY-MM-DD in the demo company's time zone. */
export const getDate = value =>
  resolveDate(value, getDateInTimeZone(new Date(), seedFile.company.timeZone));

/** dev/seed.json with a leave year that starts this month, so no test crosses its boundary. */
export const demoSeed = {
  ...seedFile,
  company: { ...seedFile.company, leaveYearStartMonth: Number(getDate(0).slice(5, 7)) },
};

/** Builds a seed entry for an employee whose key is the name in lower case: 'maya.okafor'. */
export const buildEmployee = (fullName, overrides) => ({
  fullName,
  email: `${fullName.toLowerCase().replaceAll(' ', '.')}@fernhill.example`,
  password: DEMO_PASSWORD,
  startDate: -800,
  ...overrides,
});

/** Builds Maya, her manager Daniel and the HR admin Chloe. The overrides apply to Maya. */
export const buildTeam = overrides => {
  const manager = buildEmployee('Daniel Reid', { role: 'manager' });
  return [
    buildEmployee('Maya Okafor', { managerEmail: manager.email, ...overrides }),
    manager,
    buildEmployee('Chloe Whitmore', { role: 'hr_admin' }),
  ];
};

/**
 * Takes any keys of dev/seed.json. The defaults are the demo company's settings, no public
 * holidays and buildTeam(). Returns { id, employees: { 'maya.okafor': { id, email, password } } }.
 */
export const createCompany = async (seed = {}) => {
  const response = await fetch(`${controlUrl}/companies`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({
      employees: buildTeam(),
      ...seed,
      company: { ...demoSeed.company, holidayCalendar: undefined, ...seed.company },
    }),
  });
  if (!response.ok) {
    throw new Error(`POST /companies returned ${response.status}: ${await response.text()}`);
  }
  return response.json();
};

/** Creates a company whose `seed` includes buildTeam(), and returns those three employees. */
export const createTeam = async seed => {
  const { employees } = await createCompany(seed);
  return {
    maya: employees['maya.okafor'],
    daniel: employees['daniel.reid'],
    chloe: employees['chloe.whitmore'],
  };
};
