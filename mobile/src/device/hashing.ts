export interface Hashing {
  /** Returns the SHA-256 of `text` as UTF-8, in lower-case hex. */
  computeSha256: (text: string) => Promise<string>;
}
