import { setUpTestServer } from '../testServer';

const server = setUpTestServer();

const getLatestPayslip = async () => {
  const send = await server.signIn('maya.okafor');
  return { send, payslip: (await send('GET', '/payslips')).body.items[0] };
};

it('lists the latest payslip first, with its year to date', async () => {
  const { payslip } = await getLatestPayslip();

  expect(payslip).toMatchObject({ payDate: '2026-12-31', yearToDate: { netMinor: 751120 } });
});

it('links to a page that names the owner', async () => {
  const { send, payslip } = await getLatestPayslip();

  const { body } = await send('GET', `/payslips/${payslip.id}/pdf-link`);

  expect(await (await fetch(body.viewerUrl)).text()).toContain('Maya Okafor');
});

it('refuses the link to the owner’s manager', async () => {
  const { payslip } = await getLatestPayslip();
  const send = await server.signIn('daniel.reid');

  expect((await send('GET', `/payslips/${payslip.id}/pdf-link`)).status).toBe(403);
});

it.each(['/published-payslips', '/payslip-batch'])('answers %s for an HR admin', async path => {
  const send = await server.signIn('chloe.whitmore');

  expect((await send('GET', path)).status).toBe(200);
});
