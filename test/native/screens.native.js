import { readFileSync } from 'node:fs';
import { LANDSCAPE, launchSignedIn, sample } from './support/app.js';

const { client, entity, parent, room, step, user } = sample;
const lease = entity.documents.agreement;
const [roomDocument] = room.documents;
const book = `clients/${client.id}/${entity.id}`;

const PDF = Symbol('a PDF from the server');

/** For each route, the addresses to open and what each must come to show. */
const VISITS = {
  Clients: { clients: 'Fenmarch Foods' },
  Deadlines: { deadlines: /Annual report/ },
  Entities: {
    [`clients/${client.id}`]: parent.legalName,
    [`${book}/documents`]: lease.title,
    [`${book}/datasheet`]: 'Chantal Bélanger',
    [`${book}/share-capital`]: 'Class A Common',
    [`${book}/filings`]: /Annual report/,
  },
  Diagram: { [`diagram/${client.id}/${parent.id}`]: /^\d+ entities · / },
  Document: { [`documents/${entity.id}/${lease.id}`]: PDF },
  Tasks: { tasks: step.documentTitle },
  Task: { [`tasks/${step.id}`]: PDF },
  Rooms: { rooms: room.name },
  Room: {
    [`rooms/${room.id}/documents`]: new RegExp(roomDocument.title),
    [`rooms/${room.id}/participants`]: /counsel@northwind/,
    [`rooms/${room.id}/activity`]: /viewed/i,
  },
  RoomDocument: { [`rooms/${room.id}/documents/${roomDocument.id}`]: PDF },
  Settings: { settings: user.displayName },
};

// A browser shows these. On a tablet each is an error.
const bareStrings = ({ type, children }) =>
  (children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return bareStrings(child);
    return type === 'Text' ? [] : [`"${child}" in ${type}`];
  });

const findPdf = ({ screen, waitFor }) =>
  waitFor(() => {
    const pdf = screen.getAllByLabelText(/./).find(({ type }) => type === 'RNPDFPdfView');
    expect(readFileSync(pdf.props.path, 'latin1')).toMatch(/^%PDF/);
    return pdf;
  });

test.each([
  ['side by side', LANDSCAPE],
  ['stacked', { width: 390, height: 844 }],
])('every route shows the server’s records, %s', async (_layout, size) => {
  const app = await launchSignedIn(size);
  const { sectionsFor } = require('../../src/navigation/sections.js');
  const routes = ['attorney', 'admin', 'external']
    .flatMap(sectionsFor)
    .flatMap((tab) => tab.routes);
  expect(new Set(Object.keys(VISITS))).toEqual(new Set(routes.map(({ name }) => name)));

  for (const [path, content] of Object.values(VISITS).flatMap(Object.entries)) {
    app.follow(path);
    await (content === PDF ? findPdf(app) : app.screen.findAllByText(content));
    expect([path, ...[app.screen.toJSON()].flat().flatMap(bareStrings)]).toEqual([path]);
  }
});

test('zooming a PDF keeps the page that was scrolled to, and scrolling reloads nothing', async () => {
  const app = await launchSignedIn();
  app.follow(`documents/${entity.id}/${lease.id}`);
  const pdf = await findPdf(app);

  for (const message of ['loadComplete|9|612|792', 'pageChanged|4|9']) {
    app.fireEvent(pdf, 'change', { nativeEvent: { message } });
  }
  await app.screen.findByText(/4 of 9/);
  expect(pdf.props).toMatchObject({ page: 1, scale: 1 });

  await app.press('Zoom in');
  expect(pdf.props).toMatchObject({ page: 4, scale: 1.25 });
});

test('discarding a form closes its two dialogs one at a time, as iOS needs', async () => {
  const { screen, follow, press, fireEvent, waitFor } = await launchSignedIn();
  const dialogCount = () => screen.UNSAFE_root.findAllByType('Modal').length;
  follow(`clients/${client.id}`);
  await press('New entity');
  fireEvent.changeText(await screen.findByLabelText('Legal name'), 'Half typed');
  await screen.findByDisplayValue('Half typed');
  await press('Cancel');
  // Unlike a tablet's Modal, Jest's passes on the covered form's aria-hidden.
  const discard = await screen.findByText('Discard', { includeHiddenElements: true });
  expect(dialogCount()).toBe(2);

  await fireEvent.press(discard);
  expect(dialogCount()).toBeGreaterThan(0);
  await waitFor(() => expect(dialogCount()).toBe(0));
});
