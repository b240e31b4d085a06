import { randomUUID } from 'node:crypto';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { makePdf } from './files.js';

/** A new room of the firm's attorney, with the calls that tests make on it. */
export const openRoom = async (firm, fields) => {
  const { api } = firm.attorney;
  const room = await api.post('/rooms', {
    id: randomUUID(),
    clientId: firm.client.id,
    name: 'Project Heron',
    ...fields,
  });
  const path = `/rooms/${room.id}`;

  const invite = async (user, role, party) => ({
    ...user,
    member: await api.post(`${path}/invites`, {
      email: user.email,
      name: user.displayName,
      role,
      party,
    }),
  });

  return {
    ...room,
    path,
    invite,

    /** A signed-in outsider who has been invited. */
    admit: async (name, role, party) => invite(await firm.addMember(name, 'external'), role, party),

    upload: async (title, more, user = firm.attorney) =>
      user.api.post('/documents', {
        id: randomUUID(),
        roomId: room.id,
        audience: 'everyone',
        category: 'other',
        docDate: '2020-06-01',
        title,
        ...more,
        file: more?.file ?? (await makePdf(`The text of ${title.replace(/\W/g, ' ')}.`)),
      }),

    list: async (what, user = firm.attorney) => (await user.api.get(`${path}/${what}`)).items,
  };
};

export const uploadVersion = async (user, { id, version }, text, more) =>
  user.api.post(`/documents/${id}/versions`, {
    baseVersion: version,
    ...more,
    file: await makePdf(text),
  });

/** Each page as a reader shows it: its size, its `text`, and where each of its `items` starts. */
export const readPdf = async (bytes) => {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  while (pages.length < pdf.numPages) {
    const page = await pdf.getPage(pages.length + 1);
    const view = page.getViewport({ scale: 1 });
    const items = (await page.getTextContent()).items.map(
      ({ str, transform: [a, b, , , x, y] }) => {
        const [left, top] = view.convertToViewportPoint(x, y);
        const [nextLeft, nextTop] = view.convertToViewportPoint(x + a, y + b);
        return {
          text: str,
          left,
          top,
          isUpright: nextLeft > left && Math.abs(nextTop - top) < 0.01,
        };
      },
    );
    pages.push({
      width: view.width,
      height: view.height,
      items,
      text: items.map(({ text }) => text).join(' '),
    });
  }
  await pdf.destroy();
  return pages;
};
