import { strToU8, zipSync } from 'fflate';
import { MIME_TYPES } from '../../domain/uploads.js';
import { PAGE_BREAK } from './typeset.js';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const WORD = `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main" xmlns:r="${RELATIONS}"`;
const EXCEL = `xmlns="${SCHEMAS}/spreadsheetml/2006/main" xmlns:r="${RELATIONS}"`;
const PART_TYPE = 'application/vnd.openxmlformats-officedocument';

const escaped = (text) => String(text).replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** A ZIP of text parts by path, which is what Word and Excel files are. The same parts give the same bytes. */
export const makeZip = (parts) => {
  const entries = Object.entries(parts).map(([name, text]) => [name, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { mtime: new Date(2020, 0) }));
};

const relationships = (links) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(
      ({ id, type, target, mode = 'Internal' }) =>
        `<Relationship Id="${id}" Type="${RELATIONS}/${type}" Target="${escaped(target)}" TargetMode="${mode}"/>`,
    )
    .join('')}</Relationships>`;

const officeFile = ({ mimeType, family, folder, main, parts, links = [] }) => {
  const override = ({ id }, type) =>
    `<Override PartName="/${folder}/${id}.xml" ContentType="${type}+xml"/>`;
  return makeZip({
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
      ${override(main, `${mimeType}.main`)}
      ${parts.map((part) => override(part, `${PART_TYPE}.${family}.${part.type}`)).join('')}</Types>`,
    '_rels/.rels': relationships([
      { id: 'main', type: 'officeDocument', target: `${folder}/${main.id}.xml` },
    ]),
    [`${folder}/_rels/${main.id}.xml.rels`]: relationships([
      ...parts.map((part) => ({ ...part, target: `${part.id}.xml` })),
      ...links.map((link) => ({ ...link, mode: 'External' })),
    ]),
    ...Object.fromEntries([main, ...parts].map(({ id, xml }) => [`${folder}/${id}.xml`, xml])),
  });
};

const run = (text, { bold, tag = 'w:t' } = {}) =>
  `<w:r><w:rPr><w:rFonts w:ascii="Times New Roman" w:hAnsi="Times New Roman"/>${bold ? '<w:b/>' : ''}<w:sz w:val="24"/></w:rPr><${tag} xml:space="preserve">${escaped(text)}</${tag}></w:r>`;

const AUTHOR = 'w:id="0" w:author="Counsel"';

const MARKS = {
  '**': (text) => run(text, { bold: true }),
  '[-': (text) => `<w:del ${AUTHOR}>${run(text, { tag: 'w:delText' })}</w:del>`,
  '{+': (text) => `<w:ins ${AUTHOR}>${run(text)}</w:ins>`,
};

const runs = (text) =>
  text
    .split(/(\*\*.+?\*\*|\[-.+?-\]|\{\+.+?\+\})/)
    .map((piece, index) => (index % 2 ? MARKS[piece.slice(0, 2)](piece.slice(2, -2)) : run(piece)))
    .join('');

const block = (content, { align = 'left', numbered } = {}) =>
  `<w:p><w:pPr>${numbered ? '<w:numPr><w:ilvl w:val="0"/><w:numId w:val="1"/></w:numPr>' : ''}<w:spacing w:after="200"/><w:jc w:val="${align}"/></w:pPr>${content}</w:p>`;

const paragraph = (text) => {
  if (text.xml) return text.xml;
  if (text === PAGE_BREAK) return block('<w:r><w:br w:type="page"/></w:r>');
  if (text.startsWith('#. ')) return block(runs(text.slice(3)), { numbered: true });
  if (!text.startsWith('# ')) return block(runs(text));
  return block(run(text.slice(2).toUpperCase(), { bold: true }), { align: 'center' });
};

const NUMBERING = `<w:numbering ${WORD}><w:abstractNum w:abstractNumId="0"><w:lvl w:ilvl="0">
  <w:start w:val="1"/><w:numFmt w:val="decimal"/><w:suff w:val="space"/><w:lvlText w:val="%1."/></w:lvl>
  </w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num></w:numbering>`;

const PAGE_SETUP = `<w:sectPr><w:headerReference w:type="default" r:id="header"/>
  <w:footerReference w:type="default" r:id="footer"/><w:pgSz w:w="12240" w:h="15840"/>
  <w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="720" w:footer="720"/></w:sectPr>`;

const PAGE_NUMBER = `${run('Page ')}<w:fldSimple w:instr="PAGE">${run(1)}</w:fldSimple>`;

/**
 * A Word file from paragraphs as `typeset` takes them, or `{xml}`. One that starts with "#. " is
 * numbered by Word, and any may hold **bold**, [-a tracked deletion-] and {+a tracked insertion+}.
 */
export const makeDocx = (paragraphs, { header = '', links } = {}) => {
  const body = paragraphs.map(paragraph).join('') + PAGE_SETUP;
  const margin = (tag, content) =>
    `<${tag} ${WORD}>${block(content, { align: 'center' })}</${tag}>`;
  return officeFile({
    mimeType: MIME_TYPES.docx,
    family: 'wordprocessingml',
    folder: 'word',
    main: { id: 'document', xml: `<w:document ${WORD}><w:body>${body}</w:body></w:document>` },
    parts: [
      { id: 'header', type: 'header', xml: margin('w:hdr', run(header)) },
      { id: 'footer', type: 'footer', xml: margin('w:ftr', PAGE_NUMBER) },
      { id: 'numbering', type: 'numbering', xml: NUMBERING },
    ],
    links,
  });
};

const cell = (value) => {
  if (typeof value === 'number') return `<c><v>${value}</v></c>`;
  if (value.startsWith('=')) return `<c><f>${escaped(value.slice(1))}</f></c>`;
  return `<c t="inlineStr"><is><t>${escaped(value)}</t></is></c>`;
};

const STYLES = `<styleSheet ${EXCEL}><fonts><font><sz val="11"/><name val="Arial"/></font></fonts>
  <cellStyleXfs><xf/></cellStyleXfs><cellXfs><xf fontId="0" xfId="0"/></cellXfs></styleSheet>`;

const worksheet = (rows) =>
  `<worksheet ${EXCEL}><sheetFormatPr defaultColWidth="24" defaultRowHeight="15"/><sheetData>${rows
    .map((row) => `<row>${row.map(cell).join('')}</row>`)
    .join('')}</sheetData></worksheet>`;

/** An Excel file from rows of texts, numbers and "=formulas", by sheet name. */
export const makeXlsx = (sheets) => {
  const list = Object.keys(sheets).map(
    (name, index) =>
      `<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="worksheets/sheet${index}"/>`,
  );
  return officeFile({
    mimeType: MIME_TYPES.xlsx,
    family: 'spreadsheetml',
    folder: 'xl',
    main: {
      id: 'workbook',
      xml: `<workbook ${EXCEL}><sheets>${list.join('')}</sheets></workbook>`,
    },
    parts: [
      { id: 'styles', type: 'styles', xml: STYLES },
      ...Object.values(sheets).map((rows, index) => ({
        id: `worksheets/sheet${index}`,
        type: 'worksheet',
        xml: worksheet(rows),
      })),
    ],
  });
};
