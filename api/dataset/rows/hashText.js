import { createHash } from 'node:crypto';

/** Returns a stable unsigned 32-bit hash, for orderings that must look arbitrary and never change. */
export const hashText = text => createHash('sha1').update(text).digest().readUInt32BE();
