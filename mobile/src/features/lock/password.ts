import { z } from 'zod';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Hashing } from '../../device/hashing';
import { countCodePoints } from '../../lib/codePoints';

export const MIN_PASSWORD_LENGTH = 4;
/** Each iteration is one native call. The count is stored with the hash, so it can be raised. */
const ITERATION_COUNT = 500;

export const passwordHashSchema = z.object({
  salt: z.string(),
  iterationCount: z.int().positive(),
  digest: z.string(),
});
type PasswordHash = z.infer<typeof passwordHashSchema>;

/** Keyboards differ in how they encode an accented letter. */
function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

export function isBelowMinimumLength(password: string): boolean {
  return countCodePoints(normalizePassword(password)) < MIN_PASSWORD_LENGTH;
}

async function computeDigest(
  hashing: Hashing,
  password: string,
  { salt, iterationCount }: Omit<PasswordHash, 'digest'>,
): Promise<string> {
  let digest = normalizePassword(password);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    digest = await hashing.computeSha256(`${salt}:${digest}`);
  }
  return digest;
}

export async function hashPassword(
  { hashing, idGenerator }: Pick<DeviceServices, 'hashing' | 'idGenerator'>,
  password: string,
): Promise<PasswordHash> {
  if (isBelowMinimumLength(password)) {
    throw new RangeError(`password must have at least ${MIN_PASSWORD_LENGTH} code points`);
  }
  const parameters = { salt: idGenerator.generateId(), iterationCount: ITERATION_COUNT };
  return { ...parameters, digest: await computeDigest(hashing, password, parameters) };
}

export async function matchesHash(
  hashing: Hashing,
  password: string,
  hash: PasswordHash,
): Promise<boolean> {
  return (await computeDigest(hashing, password, hash)) === hash.digest;
}
