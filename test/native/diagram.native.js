import { CAPTURED_PNG } from './standIns/nativeModules.js';
import { system } from './standIns/system.js';
import { launchSignedIn, sample } from './support/app.js';

const { client, parent, entity } = sample;

const openDiagram = async () => {
  const app = await launchSignedIn();
  app.follow(`diagram/${client.id}/${parent.id}`);
  await app.press('Export');
  return app;
};

// Nothing is laid out under Jest, and the capture waits for its layout.
const emailPng = async ({ screen, press, waitFor, device }) => {
  await press('E-mail');
  const stage = screen.UNSAFE_getByType(device.adapters.images.Stage);
  const view = await waitFor(() => stage.findByType('View'));
  const texts = view.findAllByType('RNSVGTSpan').map(({ props }) => props.content);
  expect(texts).toContain(parent.legalName);
  view.props.onLayout();
};

const expectPng = ({ name, bytes }) => {
  expect(name).toMatch(/Harrowgate Holdings.*\.png$/);
  expect(bytes.equals(CAPTURED_PNG)).toBe(true);
};

test('acceptance 5: e-mailing opens the composer with the contact and a PNG', async () => {
  const app = await openDiagram();
  await emailPng(app);

  await app.waitFor(() => expect(system.composed).toHaveLength(1));
  const [{ recipients, attachments }] = system.composed;
  expect(recipients).toEqual([client.contactEmail]);
  expectPng(attachments[0]);
  expect(system.shared).toHaveLength(0);
});

test('with no mail account, the share sheet gets the PNG or the printed PDF', async () => {
  system.hasMailAccount = false;
  const app = await openDiagram();
  await emailPng(app);
  await app.waitFor(() => expect(app.screen.queryByText('PDF')).toBeNull());

  await app.press('Export');
  await app.press('PDF', 'radio');
  await app.press('E-mail');
  await app.waitFor(() => expect(system.shared.length).toBe(2));

  const [png, pdf] = system.shared;
  expectPng(png);
  expect([png.mimeType, pdf.mimeType]).toEqual(['image/png', 'application/pdf']);
  expect(String(pdf.bytes)).toContain(entity.legalName);
  expect(system.files().filter((file) => file.includes('/Caches/'))).toEqual([]);
  expect(system.composed).toHaveLength(0);
});
