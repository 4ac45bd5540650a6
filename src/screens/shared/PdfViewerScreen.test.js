import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton, renderRoute, respondWith } from '../../testing';

const LINK_PATH = '/payslips/p1/pdf-link';

const renderViewer = response => {
  let linkCount = 0;
  const createLink = () => {
    linkCount += 1;
    return {
      url: `https://files.example.com/link${linkCount}`,
      viewerUrl: `https://hr.example.com/pdf/link${linkCount}`,
    };
  };
  return renderRoute('PdfViewer', {
    params: { title: 'December 2026', linkPath: LINK_PATH },
    routes: { [`GET ${LINK_PATH}`]: response ?? createLink },
  });
};

const getViewerUri = () => screen.getByTestId('web-view').props.uri;

it('opens the viewer page in the in-app browser', async () => {
  await renderViewer();

  expect(getViewerUri()).toMatch(/\/pdf\/link1$/);
});

it('retries an expired link with a new one', async () => {
  await renderViewer();
  fireEvent(screen.getByTestId('web-view'), 'httpError', { nativeEvent: { statusCode: 410 } });
  expect(screen.getByText('This link has expired')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getViewerUri()).toMatch(/\/pdf\/link2$/);
});

it('saves with a new link', async () => {
  await renderViewer();

  await pressButton('Save or share');

  expect(Linking.openURL).toHaveBeenCalledWith('https://files.example.com/link2');
});

it('shows Access denied when the link is refused', async () => {
  await renderViewer(respondWith(403, { code: 'access_denied' }));

  expect(screen.getByText('Access denied')).toBeOnTheScreen();
});
