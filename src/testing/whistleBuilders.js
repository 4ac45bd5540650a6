// Builders for whistle-blower responses.
import { buildHome, TODAY } from './builders';

const CHLOE = { id: 'chloe-id', fullName: 'Chloe Whitmore' };
export const SAMIR = { id: 'samir-id', fullName: 'Samir Haddad' };
export const RECEIPT = {
  caseCode: 'K7QM4XTD',
  pin: '4829163705542718',
  acknowledgeDueDate: '2027-01-18',
};

export const buildWhistleHome = ({ role = 'employee', newCount = 0 } = {}) =>
  buildHome({
    employee: { role },
    modules: ['whistle'],
    badges: { cases: newCount },
    summary: {
      whistle: { reportingKey: 'company-key', readers: [CHLOE, SAMIR] },
      cases: { newCount },
    },
  });

export const buildCaseProgress = overrides => ({
  category: 'safety',
  status: 'investigating',
  createdAt: '2026-12-15',
  feedbackDueDate: '2027-03-15',
  ...overrides,
});

export const buildReporterCase = overrides => ({
  ...buildCaseProgress(),
  today: TODAY,
  isAnonymous: true,
  description: 'The guard is removed at night.',
  messages: [{ id: 'message-1', fromHr: true, body: 'Which nights?', createdAt: '2026-12-16' }],
  ...overrides,
});

export const buildRecipientCase = overrides => ({
  id: 'case-1',
  today: TODAY,
  progress: buildCaseProgress(),
  description: 'The guard is removed at night.',
  photoCount: 0,
  recipients: [CHLOE],
  entries: [],
  ...overrides,
});
