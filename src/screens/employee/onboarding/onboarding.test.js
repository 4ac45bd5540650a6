import { screen, waitFor } from '@testing-library/react-native';

import {
  buildHome,
  createFakePlatform,
  EMPLOYEE_ID,
  enterText,
  failWithNetworkError,
  pressButton,
  pressControl,
  renderRoute,
  respondWith,
  TODAY,
} from '../../../testing';

const MAYA = { id: EMPLOYEE_ID, fullName: 'Maya Okafor' };
const BEN = { id: 'ben', fullName: 'Ben Adeyemi' };
const COMPLETE_ROUTE = 'POST /onboarding-tasks/t1/complete';
const COMPLETED_AT = '2027-01-06T12:00:00Z';
const FIELDS = [
  { label: 'Contact', type: 'text', isRequired: true },
  { label: 'Parking', type: 'yes_no', isRequired: false },
];

const buildTask = overrides => ({
  id: 't1',
  title: 'Welcome guide',
  type: 'read',
  dueDate: '2027-01-22',
  ...overrides,
});
const buildChecklist = items => ({ employee: MAYA, startDate: TODAY, today: TODAY, items });
const buildOnboardingHome = overrides => buildHome({ modules: ['onboarding'], ...overrides });

const openChecklist = items =>
  renderRoute('Onboarding', {
    home: buildOnboardingHome(),
    routes: { 'GET /onboarding-tasks': buildChecklist(items) },
  });

const openTask = (task, { detail, role = 'employee', routes, platform } = {}) =>
  renderRoute('OnboardingTask', {
    params: { id: 't1' },
    platform,
    home: buildOnboardingHome({ employee: { role } }),
    routes: {
      'GET /onboarding-tasks/t1': {
        task: buildTask(task),
        employee: MAYA,
        today: TODAY,
        description: '',
        fields: [],
        answers: [],
        photos: [],
        ...detail,
      },
      [COMPLETE_ROUTE]: respondWith(204),
      ...routes,
    },
  });

const openForm = options => openTask({ type: 'form' }, { detail: { fields: FIELDS }, ...options });

describe('checklist', () => {
  it('shows the progress', async () => {
    await openChecklist([buildTask(), buildTask({ id: 't2', completedAt: COMPLETED_AT })]);

    expect(await screen.findByRole('heading', { name: '1 of 2 done' })).toBeOnTheScreen();
  });

  it('marks an overdue task', async () => {
    await openChecklist([buildTask({ dueDate: '2027-01-08' })]);

    expect(await screen.findByText('Overdue since Fri 8 Jan')).toBeOnTheScreen();
  });

  it('explains an empty checklist', async () => {
    await openChecklist([]);

    expect(await screen.findByText('Nothing to do here')).toBeOnTheScreen();
  });
});

describe('acknowledge task', () => {
  it('sends nothing until the box is ticked', async () => {
    const { server } = await openTask({ type: 'acknowledge' });

    await pressButton('Acknowledge');

    expect(server.getRequests(COMPLETE_ROUTE)).toHaveLength(0);
  });

  it('completes once the box is ticked', async () => {
    const { server } = await openTask({ type: 'acknowledge' });

    await pressControl('checkbox', /accept this policy/);
    await pressButton('Acknowledge');

    expect(server.getRequests(COMPLETE_ROUTE)).toHaveLength(1);
  });
});

describe('form task', () => {
  it('marks a required answer that is missing', async () => {
    await openForm();

    await pressButton('Send answers');

    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('sends the answers in the order of the fields', async () => {
    const { server } = await openForm();

    await pressControl('radio', 'Yes');
    await enterText('Contact', 'Chidi');
    await pressButton('Send answers');

    expect(server.getRequests(COMPLETE_ROUTE)[0].body.answers).toEqual(['Chidi', 'yes']);
  });

  it('restores unsent answers after a restart', async () => {
    const { platform } = await openForm();
    await enterText('Contact', 'Chidi');
    screen.unmount();

    await openForm({ platform: createFakePlatform({ stores: platform.controls.stores }) });

    expect(await screen.findByDisplayValue('Chidi')).toBeOnTheScreen();
  });

  it('deletes the draft once the answers are sent', async () => {
    const { platform } = await openForm();

    await enterText('Contact', 'Chidi');
    await pressButton('Send answers');

    expect(await platform.storage.getAllKeys()).not.toContainEqual(
      expect.stringMatching(/^draft:/),
    );
  });

  it('shows the reason and the earlier answers after it was sent back', async () => {
    await openTask(
      { type: 'form', sendBackReason: 'Add a surname.' },
      { detail: { fields: FIELDS, answers: ['Chidi', ''] } },
    );

    expect(await screen.findByText('Sent back by HR. Add a surname.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Chidi')).toBeOnTheScreen();
  });
});

describe('upload task', () => {
  it('asks for a photo', async () => {
    await openTask({ type: 'upload' });

    await pressButton('Send photos');

    expect(screen.getByText('Add at least one photo.')).toBeOnTheScreen();
  });

  it('uploads a photo once when sending is retried', async () => {
    const { platform, server } = await openTask(
      { type: 'upload' },
      { routes: { [COMPLETE_ROUTE]: failWithNetworkError } },
    );
    platform.controls.queueUploadResponse({ status: 201, body: JSON.stringify({ id: 'photo-1' }) });
    await pressButton('Camera');

    await pressButton('Send photos');
    await pressButton('Send photos');

    expect(server.getRequests(COMPLETE_ROUTE).map(({ body }) => body.photoIds)).toEqual([
      ['photo-1'],
      ['photo-1'],
    ]);
  });
});

describe('a joiner’s task', () => {
  const openAsAdmin = routes =>
    openTask(
      { type: 'form', completedAt: COMPLETED_AT },
      {
        role: 'hr_admin',
        detail: { employee: BEN, fields: FIELDS, answers: ['Ada', 'no'] },
        routes,
      },
    );

  it('shows its answers to HR', async () => {
    await openAsAdmin();

    expect(await screen.findByText('Ada')).toBeOnTheScreen();
  });

  it('keeps its answers out of the offline copy', async () => {
    const { platform } = await openAsAdmin();
    const readStorage = async () => {
      const keys = await platform.storage.getAllKeys();
      return (await Promise.all(keys.map(key => platform.storage.getItem(key)))).join();
    };
    await screen.findByText('Ada');

    await waitFor(async () => expect(await readStorage()).toContain('"t1"'), { timeout: 5000 });

    expect(await readStorage()).not.toContain('"Ada"');
  });

  it('is sent back with a reason', async () => {
    const route = 'POST /onboarding-tasks/t1/send-back';
    const { server } = await openAsAdmin({ [route]: respondWith(204) });

    await pressButton('Send back to Ben');
    await enterText('Reason', 'Add a surname.');
    await pressButton('Send back');

    expect(server.getRequests(route)[0].body).toEqual({ reason: 'Add a surname.' });
  });

  it('shows Access denied to a colleague', async () => {
    await openTask(
      {},
      { routes: { 'GET /onboarding-tasks/t1': respondWith(403, { code: 'access_denied' }) } },
    );

    expect(await screen.findByText('Access denied')).toBeOnTheScreen();
  });
});
