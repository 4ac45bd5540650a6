import {
  chooseUploadFiles,
  createCompany,
  expect,
  fillField,
  getRow,
  openLink,
  openUploadPage,
  pressButton,
  test,
  waitForMail,
} from './support';
import { pickPhoto } from './support/photos';
import { buildTextPdf } from './support/textPdf';

const openRow = (page, title) => getRow(page, title).click();

const chooseOption = async (page, label, option) => {
  await openRow(page, `${label},`);
  await page.getByRole('combobox', { name: label }).selectOption({ label: option });
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
};

const addTask = async (page, title, type, fillContent) => {
  await pressButton(page, 'Add task');
  await fillField(page, 'Title', title);
  await chooseOption(page, 'Type', type);
  await fillContent?.();
  await pressButton(page, 'Done');
};

const createTemplate = async page => {
  await pressButton(page, 'New template');
  await fillField(page, 'Template name', 'Office');
  await addTask(page, 'Welcome guide', 'Read a document', async () => {
    await chooseUploadFiles(
      await openUploadPage(page),
      buildTextPdf('guide.pdf', 'Meet at reception'),
    );
    await page.getByRole('button', { name: 'Remove', exact: true }).waitFor();
  });
  await addTask(page, 'Passport', 'Upload photos');
  await addTask(page, 'Emergency contact', 'Fill in a form', async () => {
    await pressButton(page, 'Add question');
    await fillField(page, 'Question', 'Contact name');
    await pressButton(page, 'Save question');
  });
  await addTask(page, 'Safety policy', 'Acknowledge a policy', () =>
    fillField(page, 'Text or instructions', 'Wear safety shoes.'),
  );
  await pressButton(page, 'Save template');
  await page.getByText('4 tasks').waitFor();
};

const inviteJoiner = async (page, email) => {
  await page.getByRole('tab', { name: 'People' }).click();
  await pressButton(page, 'Invite someone');
  await fillField(page, 'Full name', 'Ben Adeyemi');
  await fillField(page, 'Email', email);
  await chooseOption(page, 'Template', 'Office');
  await pressButton(page, 'Send invite');
};

const completeTasks = async page => {
  await openRow(page, 'Welcome guide');
  await openRow(page, 'Open PDF');
  await expect(page.frameLocator('iframe').getByText('Meet at reception')).toBeAttached();
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
  await pressButton(page, 'I’ve read this');

  await openRow(page, 'Passport');
  await pickPhoto(page, 'Camera');
  await page.getByText('Photo 1').waitFor();
  await pressButton(page, 'Send photos');

  await openRow(page, 'Emergency contact');
  await fillField(page, 'Contact name', 'Ada Adeyemi');
  await pressButton(page, 'Send answers');

  await openRow(page, 'Safety policy');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Acknowledge');
};

test('a joiner goes from the invite to a finished checklist', async ({ openApp }) => {
  test.slow();
  const { id, employees } = await createCompany();
  const email = `ben-${id}@fernhill.example`;
  const adminPage = await openApp(employees['chloe.whitmore'], { link: '/open/admin/onboarding' });
  await createTemplate(adminPage);
  await inviteJoiner(adminPage, email);

  const { links } = await waitForMail(email, /./);
  const page = await openApp(null, { link: links[0] });
  await fillField(page, 'New password', 'a new password');
  await pressButton(page, 'Set password');
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await completeTasks(page);

  await expect(page.getByText('4 of 4 done')).toBeVisible();
  await openLink(adminPage, '/open/admin/onboarding');
  await adminPage.getByText('Finished').click();
  await openRow(adminPage, '(BA )?Ben Adeyemi');
  await openRow(adminPage, 'Emergency contact');
  await expect(adminPage.getByText('Ada Adeyemi')).toBeVisible();
});

test('a task that HR sends back reopens live with the reason', async ({ openApp }) => {
  const title = 'Passport';
  const { employees } = await createCompany({
    onboardingTemplates: [
      {
        name: 'Office',
        tasks: [{ title, type: 'upload', offsetDays: 0 }],
        joiners: [{ employee: 'maya.okafor', done: [{ title, photo: true }] }],
      },
    ],
  });
  const maya = employees['maya.okafor'];
  const page = await openApp(maya, { link: '/open/onboarding' });
  await openRow(page, title);
  const adminPage = await openApp(employees['chloe.whitmore'], {
    link: `/open/joiners/${maya.id}`,
  });

  await openRow(adminPage, title);
  await pressButton(adminPage, 'Send back to Maya');
  await fillField(adminPage, 'Reason', 'The number is cut off.');
  await pressButton(adminPage, 'Send back');

  await expect(page.getByText('The number is cut off.')).toBeVisible();
});
