import { PDFCrossRefSection, PDFTrailer, PDFTrailerDict } from '@cantoo/pdf-lib';

const bytesOf = (part) => {
  if (typeof part === 'string') return Buffer.from(part);
  const bytes = Buffer.alloc(part.sizeInBytes());
  part.copyBytesInto(bytes, 0);
  return bytes;
};

/** Writes a PDF to an open file piece by piece, where `pdf.save` would hold all of it in memory twice. */
export const createPdfFile = (pdf, handle) => {
  const { context } = pdf;
  const offsets = [];
  let waiting = [];
  let sizeBytes = 0;

  const add = (...parts) => {
    for (const bytes of parts.map(bytesOf)) {
      waiting.push(bytes);
      sizeBytes += bytes.length;
    }
  };

  const write = async () => {
    await handle.appendFile(Buffer.concat(waiting));
    waiting = [];
  };

  const writeObjectsAfter = (objectNumber) => {
    for (const [ref, object] of context.enumerateIndirectObjects()) {
      if (ref.objectNumber <= objectNumber) continue;
      offsets.push([ref, sizeBytes]);
      add(`${ref.objectNumber} 0 obj\n`, object, '\nendobj\n');
      context.delete(ref);
    }
    return write();
  };

  /** Runs `work`, then moves the objects that it added from memory to the file. They stay as they are. */
  const addFinished = async (work) => {
    const before = context.largestObjectNumber;
    const result = await work();
    await writeObjectsAfter(before);
    return result;
  };

  /** Writes the rest, and gives the file's size. */
  const finish = async () => {
    await pdf.flush();
    await writeObjectsAfter(0);
    const table = PDFCrossRefSection.create();
    offsets.sort(([a], [b]) => a.objectNumber - b.objectNumber);
    for (const entry of offsets) table.addEntry(...entry);
    const { Root, Info } = context.trailerInfo;
    const trailer = PDFTrailerDict.of(
      context.obj({ Size: context.largestObjectNumber + 1, Root, Info }),
    );
    add(table, '\n', trailer, '\n', PDFTrailer.forLastCrossRefSectionOffset(sizeBytes));
    await write();
    return sizeBytes;
  };

  add(context.header, '\n');
  return { addFinished, finish };
};
