/** Every key in use. The keychain cannot list its items, so clearing it depends on this list. */
const SECURE_KEYS = ['lock', 'session'] as const;
export type SecureKey = (typeof SECURE_KEYS)[number];

export interface SecureStorage {
  /** Resolves to null if `key` is unset. A rejection means that the value is unknown. */
  getValue: (key: SecureKey) => Promise<string | null>;
  setValue: (key: SecureKey, value: string) => Promise<void>;
  deleteValue: (key: SecureKey) => Promise<void>;
}

export async function clearSecureStorage(secureStorage: SecureStorage): Promise<void> {
  await Promise.all(SECURE_KEYS.map((key) => secureStorage.deleteValue(key)));
}
