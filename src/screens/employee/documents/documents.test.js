import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildHome,
  enterText,
  neverRespond,
  pressButton,
  renderRoute,
  respondWith,
} from '../../../testing';

const POLICY = {
  id: 'd1',
  title: 'IT policy',
  file: { id: 'f1', name: 'it.pdf' },
  requiresAcknowledgement: true,
  publishedAt: '2027-01-07T12:00:00Z',
};
const ACKNOWLEDGE_ROUTE = 'POST /documents/d1/acknowledge';

const openRoute = (
  name,
  { params = { id: 'd1' }, role = 'employee', items = [POLICY], routes } = {},
) =>
  renderRoute(name, {
    params,
    home: buildHome({ modules: ['documents'], employee: { role } }),
    routes: { 'GET /documents': { items }, [ACKNOWLEDGE_ROUTE]: respondWith(204), ...routes },
  });

const acknowledgeDocument = async () => {
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Acknowledge');
};

describe('an employee', () => {
  it('sees what is left to acknowledge', async () => {
    await openRoute('Documents');

    expect(await screen.findByRole('heading', { name: 'To acknowledge' })).toBeOnTheScreen();
  });

  it('is told when there are no documents', async () => {
    await openRoute('Documents', { items: [] });

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });

  it('opens the PDF at once when no acknowledgement is needed', async () => {
    const linkRoute = 'GET /documents/d1/pdf-link';
    const { server } = await openRoute('Documents', {
      items: [{ ...POLICY, requiresAcknowledgement: false }],
      routes: { [linkRoute]: neverRespond },
    });

    await pressButton(/^IT policy/);

    expect(server.getRequests(linkRoute)).toHaveLength(1);
  });

  it('cannot acknowledge before ticking the box', async () => {
    await openRoute('Document');

    expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeDisabled();
  });

  it('acknowledges the PDF that is shown', async () => {
    const { server } = await openRoute('Document');

    await acknowledgeDocument();

    expect(server.getRequests(ACKNOWLEDGE_ROUTE)[0].body).toEqual({ fileId: 'f1' });
  });

  it('has to tick the box again for a PDF that was replaced meanwhile', async () => {
    const { server } = await openRoute('Document', {
      routes: { [ACKNOWLEDGE_ROUTE]: respondWith(409, { code: 'document_changed' }) },
    });
    server.setRoute('GET /documents', {
      items: [{ ...POLICY, file: { id: 'f2', name: 'it.pdf' } }],
    });

    await acknowledgeDocument();

    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  it('is told when the document was deleted', async () => {
    await openRoute('Document', { items: [] });

    expect(await screen.findByText('We couldn’t find this')).toBeOnTheScreen();
  });
});

describe('an HR admin', () => {
  it('sees who has not acknowledged', async () => {
    const readers = {
      items: [{ id: 'e2', fullName: 'Jonas Berg' }],
      counts: { employeeCount: 4, acknowledgedCount: 3 },
    };

    await openRoute('ManageDocument', {
      role: 'hr_admin',
      routes: { 'GET /documents/d1/readers': readers },
    });

    expect(await screen.findByText('Jonas Berg')).toBeOnTheScreen();
  });

  it('renames a document and keeps its PDF', async () => {
    const { server } = await openRoute('EditDocument', {
      role: 'hr_admin',
      params: { document: POLICY },
      routes: { 'PUT /documents/d1': respondWith(204) },
    });

    await enterText('Title', 'Security policy');
    await pressButton('Save changes');

    expect(server.getRequests('PUT /documents/d1')[0].body).toMatchObject({
      title: 'Security policy',
      file: POLICY.file,
    });
  });

  it('deletes an edited document without being asked about the edit', async () => {
    await openRoute('EditDocument', {
      role: 'hr_admin',
      params: { document: POLICY },
      routes: { 'DELETE /documents/d1': respondWith(204) },
    });
    await enterText('Title', 'Security policy');

    await pressButton('Delete document');
    await pressButton('Delete');

    expect(await screen.findByRole('tab', { name: 'Documents' })).toBeOnTheScreen();
  });

  it('cannot publish without a PDF', async () => {
    await openRoute('EditDocument', { role: 'hr_admin', params: {} });

    await pressButton('Publish to everyone');

    expect(screen.getByText('Choose a PDF.')).toBeOnTheScreen();
  });
});
