// Worker threads load this file directly, without a TypeScript loader.
import { compareSync, hashSync } from 'bcryptjs';

/** @param {{ passcode: string, cost: number }} task */
export function hashPasscode({ passcode, cost }) {
  return hashSync(passcode, cost);
}

/** @param {{ passcode: string, hash: string }} task */
export function verifyPasscode({ passcode, hash }) {
  return compareSync(passcode, hash);
}
