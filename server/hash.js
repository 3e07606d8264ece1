import { createHash } from 'node:crypto';

export const shortHash = (text, length = 12) =>
  createHash('sha256').update(text).digest('base64url').slice(0, length);
