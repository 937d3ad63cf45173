export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  /** Runs one statement and returns its rows. */
  query: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openConnection: () => Promise<SqliteConnection>;
}
