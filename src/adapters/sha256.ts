import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** The native call is synchronous, so callers pass one chunk at a time. */
export async function computeSha256(bytes: Uint8Array): Promise<string> {
  const buffer = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
  return Array.from(new Uint8Array(buffer), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
