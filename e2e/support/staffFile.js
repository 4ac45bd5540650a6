// Staff files for the import's tests and screenshots.
import { randomUUID } from 'node:crypto';

const FIRST_NAMES =
  'Amara Bruno Carys Dev Elif Finn Greta Hugo Ines Jamal Keira Luca Mina Noor Oskar Priya'.split(
    ' ',
  );
const LAST_NAMES =
  'Abbott Brandt Costa Doyle Evans Fischer Gill Haddad Iqbal Jensen Kaya Lowe Moreau Novak Osei Patel'.split(
    ' ',
  );
const TEAM_SIZE = 10;

export const buildCsvFile = (rows, name = 'staff.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(rows.map(cells => cells.join(';')).join('\r\n')),
});

/** Returns up to 256 people as `{ fullName, email, managerEmail }`. A manager follows their team. */
export const buildPeople = (count, domain = `${randomUUID().slice(0, 8)}.example`) => {
  const people = Array.from({ length: count }, (_, index) => {
    const lastNameIndex = (index + Math.floor(index / FIRST_NAMES.length)) % LAST_NAMES.length;
    const fullName = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[lastNameIndex]}`;
    return { fullName, email: `${fullName.toLowerCase().replace(' ', '.')}@${domain}` };
  });
  return people.map((person, index) => {
    const manager = people[index - (index % TEAM_SIZE) + TEAM_SIZE - 1];
    return { ...person, managerEmail: manager === person ? '' : (manager?.email ?? '') };
  });
};
