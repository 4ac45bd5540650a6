import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildHome, enterText, pressButton, renderRoute, respondWith } from '../../../testing';

const AISHA = {
  id: 'aisha',
  fullName: 'Aisha Khan',
  jobTitle: 'Baker',
  email: 'aisha@acme.example',
  phone: '+44 7700 900123',
  isAway: true,
};
const GRACE = { id: 'grace', fullName: 'Grace Lin', email: 'grace@acme.example', isAway: false };
const TOM = { ...GRACE, id: 'tom', fullName: 'Tom Ellery' };
const SEARCH_LABEL = 'Search by name or job title';

const DEFAULT_RESPONSES = {
  'GET /directory': ({ params }) => ({ items: params.search ? [] : [AISHA, GRACE] }),
  'GET /directory/aisha': {
    colleague: AISHA,
    manager: GRACE,
    reports: [TOM],
    hasMoreReports: false,
  },
};

const home = buildHome({ modules: ['directory'] });
const renderDirectory = routes =>
  renderRoute('Directory', { home, routes: { ...DEFAULT_RESPONSES, ...routes } });
const renderColleague = () =>
  renderRoute('Colleague', { home, params: { id: 'aisha' }, routes: DEFAULT_RESPONSES });

describe('list', () => {
  it('marks only the colleague who is away', async () => {
    await renderDirectory();

    expect(await screen.findAllByText('Away')).toHaveLength(1);
  });

  it('shows the photo from the link in the list', async () => {
    const photoUrl = 'https://files.example/aisha';
    await renderDirectory({ 'GET /directory': { items: [{ ...AISHA, photoUrl }] } });

    const photo = await screen.findByTestId('person-photo', { includeHiddenElements: true });

    expect(photo).toHaveProp('source', { uri: photoUrl });
  });

  it('says when the search has no match', async () => {
    await renderDirectory();

    await enterText(SEARCH_LABEL, 'xyz');

    expect(await screen.findByText('No one found')).toBeOnTheScreen();
  });

  it('searches the stored list while offline', async () => {
    const { platform } = await renderDirectory();
    await act(() => platform.controls.setOnline(false));

    await enterText(SEARCH_LABEL, 'bak');

    await waitFor(() => expect(screen.queryByText('Grace Lin')).toBeNull());
    expect(screen.getByText('Aisha Khan')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    await renderDirectory({ 'GET /directory': respondWith(500, { code: 'internal' }) });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('colleague', () => {
  it('shows the manager and the reports', async () => {
    await renderColleague();

    expect(await screen.findByText('Grace Lin')).toBeOnTheScreen();
    expect(screen.getByText('Tom Ellery')).toBeOnTheScreen();
  });

  it.each([
    [/Call/, 'tel:+447700900123'],
    [/Send an email/, 'mailto:aisha@acme.example'],
  ])('opens %s as %s', async (name, expectedUrl) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderColleague();

    await pressButton(name);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('says when there is no email app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
    await renderColleague();

    await pressButton(/Send an email/);

    expect(await screen.findByText(/No email app/)).toBeOnTheScreen();
  });
});
