import { hash } from 'node:crypto';

export const shortHash = (text, length = 12) => hash('sha256', text, 'base64url').slice(0, length);
