import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

export const MAX_UNPACKED_BYTES = 250 * 1024 * 1024;
const MAX_PARTS = 10_000;

/** The parts of a Word or Excel file by path. None grows past the size that it declares. */
export const unpack = (bytes) => {
  let size = 0;
  let count = 0;
  const filter = (part) => {
    size += Math.max(part.size, part.originalSize);
    count += 1;
    if (size > MAX_UNPACKED_BYTES || count > MAX_PARTS) throw new RangeError('Too large unpacked');
    return true;
  };
  return unzipSync(bytes, { filter });
};

export const pack = (parts) => zipSync(parts, { level: 0 });

/** The parts whose path matches and whose XML `edit` changes, as they are afterwards. */
export const editedParts = (parts, pattern, edit) =>
  Object.fromEntries(
    Object.keys(parts)
      .filter((name) => pattern.test(name))
      .flatMap((name) => {
        const xml = strFromU8(parts[name]);
        const edited = edit(xml);
        return edited === xml ? [] : [[name, strToU8(edited)]];
      }),
  );
