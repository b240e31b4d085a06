import { createHash, randomBytes } from 'node:crypto';

export const sha256 = (value) => createHash('sha256').update(value).digest();

export const newToken = () => randomBytes(32).toString('hex');
