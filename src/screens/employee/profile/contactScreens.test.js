import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { QUERY_CACHE_KEY } from '../../../context/queryPersistence';
import { enterText, pressButton, renderRoute, respondWith } from '../../../testing';
import { buildAdminHome, buildEmployeeDetail } from '../../../testing/employeeBuilders';

const CONTACT = {
  phone: '07700 900123',
  photoUrl: 'https://files.example/photo',
  emergencyContact: { name: 'Chidi Okafor', phone: '07700 900456' },
};

const renderWithWrite = async (name, writeRoute, response = respondWith(204)) => {
  const routes = { 'GET /me/contact': CONTACT, [writeRoute]: response };
  const { platform, server } = await renderRoute(name, { routes });
  platform.controls.queueUploadResponse({ status: 201, body: JSON.stringify({ id: 'upload' }) });
  return () => server.getRequests(writeRoute).map(({ body }) => body);
};

describe('phone', () => {
  it('removes the number when the field is empty', async () => {
    const getBodies = await renderWithWrite('MyPhone', 'PUT /me/phone');

    await enterText('Phone number', '');
    await pressButton('Save');

    expect(getBodies()).toEqual([{}]);
  });

  it('refuses text that is not a number', async () => {
    await renderWithWrite('MyPhone', 'PUT /me/phone');

    await enterText('Phone number', 'ask Tom');
    await pressButton('Save');

    expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
  });
});

describe('photo', () => {
  it('attaches the uploaded photo', async () => {
    const getBodies = await renderWithWrite('MyPhoto', 'PUT /me/photo');

    await pressButton('Library');
    await pressButton('Save');

    expect(getBodies()).toEqual([{ photoId: 'upload' }]);
  });

  it('removes the photo', async () => {
    const getBodies = await renderWithWrite('MyPhoto', 'PUT /me/photo');

    await pressButton('Remove photo');
    await pressButton('Save');

    expect(getBodies()).toEqual([{}]);
  });
});

describe('emergency contact', () => {
  it('saves the edited contact', async () => {
    const getBodies = await renderWithWrite('EmergencyContact', 'PUT /me/emergency-contact');

    await enterText('Relationship (optional)', ' Brother ');
    await pressButton('Save');

    expect(getBodies()).toEqual([{ ...CONTACT.emergencyContact, relationship: 'Brother' }]);
  });

  it('closes an edited form once the contact is deleted', async () => {
    const getBodies = await renderWithWrite('EmergencyContact', 'DELETE /me/emergency-contact');
    await enterText('Name', 'Someone');

    await pressButton('Delete');
    await pressButton('Yes, delete');

    expect(getBodies()).toHaveLength(1);
    await waitFor(() => expect(screen.queryAllByLabelText('Name').length).toBe(0));
  });

  it('shows it to HR without storing it on the device', async () => {
    const { platform } = await renderRoute('Employee', {
      params: { id: 'aisha' },
      home: buildAdminHome(),
      routes: {
        'GET /employees/aisha': buildEmployeeDetail(),
        'GET /employees/aisha/contact': CONTACT,
      },
    });
    await screen.findByText('Chidi Okafor');
    const readCache = () => platform.storage.getItem(QUERY_CACHE_KEY);

    await waitFor(async () => expect(await readCache()).toContain('"home"'), { timeout: 5000 });

    expect(await readCache()).not.toContain('Chidi');
  });
});

describe('My data', () => {
  const downloadData = async response => {
    await renderWithWrite('Profile', 'POST /me/data-export', response);
    await pressButton(/My data/);
    await pressButton('Download');
  };

  it('opens the link to the archive', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();

    await downloadData({ url: 'https://files.example/data.zip' });

    expect(openURL).toHaveBeenLastCalledWith('https://files.example/data.zip');
  });

  it('shows the rate limit in the sheet', async () => {
    await downloadData(respondWith(429, { code: 'too_many_attempts' }));

    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
  });
});
