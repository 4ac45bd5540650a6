// The conditions under which every screen is captured.
const LONG_SURNAME = 'Featherstonehaugh-Wojciechowska';
const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const VARIANTS = {
  light: {},
  dark: { device: { colorScheme: 'dark' } },
  narrow: { device: SMALL_PHONE },
  'large-text': { device: SMALL_PHONE, settings: { fontScale: '1.3' } },
  german: { language: 'de', device: { locale: 'de-DE' }, editEmployee: () => ({ locale: 'de' }) },
  'light-brand': {
    company: { name: 'Sunhaven Hotels', primaryColor: '#FFD45C', accentColor: '#1E3A6E' },
  },
  'long-names': {
    company: { name: 'Fernhill Foods and Fine Provisions (Northern Counties) Limited' },
    editEmployee: ({ fullName, jobTitle }) => ({
      fullName: `${fullName} ${LONG_SURNAME}`,
      jobTitle: `${jobTitle}, Chilled and Ambient Product Development`,
    }),
  },
};

/** Returns the variants named in VARIANTS=light,dark, or all of them. */
export const listSelectedVariants = () => {
  const knownNames = Object.keys(VARIANTS);
  return (process.env.VARIANTS?.split(',') ?? knownNames).map(name => {
    if (!knownNames.includes(name)) {
      throw new Error(`VARIANTS has "${name}"; expected any of ${knownNames.join(', ')}.`);
    }
    return { name, language: 'en', ...VARIANTS[name] };
  });
};

export const applyVariant = (seed, { company, editEmployee }) => ({
  ...seed,
  company: { ...seed.company, ...company },
  employees: seed.employees.map(employee => ({ ...employee, ...editEmployee?.(employee) })),
});
