export interface IdGenerator {
  /** Returns a random (version 4) UUID in lower case. */
  generateId: () => string;
}
