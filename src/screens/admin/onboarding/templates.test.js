import { screen } from '@testing-library/react-native';

import { buildHome, enterText, pressButton, renderRoute, respondWith } from '../../../testing';

const READ_TASK = {
  title: 'Welcome guide',
  type: 'read',
  offsetDays: 2,
  description: '',
  document: { id: 'f1', name: 'guide.pdf' },
};
const UPLOAD_TASK = { title: 'Passport', type: 'upload', offsetDays: 0, description: '' };
const TEMPLATE = { id: 'p1', name: 'Office', revision: 3, tasks: [READ_TASK, UPLOAD_TASK] };
const UPDATE_ROUTE = 'PUT /onboarding-templates/p1';
const CREATE_ROUTE = 'POST /onboarding-templates';

const openRoute = (name, params, routes) =>
  renderRoute(name, {
    params,
    home: buildHome({ modules: ['onboarding'], employee: { role: 'hr_admin' } }),
    routes: {
      'GET /onboarding-templates': { items: [{ id: 'p1', name: 'Office', taskCount: 2 }] },
      'GET /onboarding-templates/p1': TEMPLATE,
      [UPDATE_ROUTE]: TEMPLATE,
      [CREATE_ROUTE]: TEMPLATE,
      ...routes,
    },
  });

const openEditor = routes => openRoute('EditOnboardingTemplate', { template: TEMPLATE }, routes);

const saveTemplate = async (server, route = UPDATE_ROUTE) => {
  await pressButton('Save template');
  return server.getRequests(route)[0].body;
};

it('offers to create the first template', async () => {
  await openRoute('Admin', { tab: 'onboarding' }, { 'GET /onboarding-templates': { items: [] } });

  expect(await screen.findByText('No templates yet – create one')).toBeOnTheScreen();
});

it('saves the tasks in their new order', async () => {
  const { server } = await openEditor();

  await pressButton('Reorder or remove');
  await pressButton('Move Passport up');

  expect((await saveTemplate(server)).tasks).toEqual([UPLOAD_TASK, READ_TASK]);
});

it('saves without a removed task', async () => {
  const { server } = await openEditor();

  await pressButton('Reorder or remove');
  await pressButton('Remove Welcome guide');

  expect((await saveTemplate(server)).tasks).toEqual([UPLOAD_TASK]);
});

it('saves an edited task with the revision that was opened', async () => {
  const { server } = await openEditor();

  await pressButton(/^Welcome guide/);
  await enterText('Days after', '5');
  await pressButton('Done');

  expect(await saveTemplate(server)).toEqual({
    name: 'Office',
    revision: 3,
    tasks: [{ ...READ_TASK, offsetDays: 5 }, UPLOAD_TASK],
  });
});

it('duplicates a template with its tasks and PDFs', async () => {
  const { server } = await openRoute('OnboardingTemplate', { id: 'p1' });

  await pressButton('Duplicate');

  expect(await saveTemplate(server, CREATE_ROUTE)).toEqual({
    name: 'Office (copy)',
    tasks: TEMPLATE.tasks,
  });
});

it('opens the PDF of a task', async () => {
  const { server } = await openRoute('OnboardingTemplate', { id: 'p1' });

  await pressButton(/^Welcome guide/);

  expect(server.getRequests('GET /onboarding-templates/p1/pdf-link?taskIndex=0')).toHaveLength(1);
});

it('refuses a template without tasks', async () => {
  await openRoute('EditOnboardingTemplate');

  await pressButton('Save template');

  expect(screen.getByText('Add at least one task.')).toBeOnTheScreen();
});

it('says when the person already has the template', async () => {
  await openRoute(
    'AssignOnboarding',
    { templateId: 'p1', employee: { id: 'ben', fullName: 'Ben Adeyemi' } },
    {
      'POST /onboarding-templates/p1/assign': respondWith(409, {
        code: 'template_already_assigned',
      }),
    },
  );

  await pressButton('Assign');

  expect(screen.getByText('This person already has this template.')).toBeOnTheScreen();
});

describe('cancelling a changed form question', () => {
  const cancelChangedQuestion = async () => {
    const formTask = {
      title: 'Contacts',
      type: 'form',
      offsetDays: 0,
      description: '',
      fields: [],
    };
    await openRoute('EditOnboardingTemplate', { template: { ...TEMPLATE, tasks: [formTask] } });
    await pressButton(/Contacts/);
    await pressButton('Add question');
    await enterText('Question', 'Who should we call?');
    await pressButton('Cancel');
  };

  it('keeps the text on Keep editing', async () => {
    await cancelChangedQuestion();

    await pressButton('Keep editing');

    expect(screen.getByDisplayValue('Who should we call?')).toBeOnTheScreen();
  });

  it('closes the sheet on Discard', async () => {
    await cancelChangedQuestion();

    await pressButton('Discard');

    expect(screen.queryByText('New question')).toBeNull();
  });
});
