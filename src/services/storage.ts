export type SqlValue = string | number | null;

export interface SqlConnection {
  execute(
    sql: string,
    parameters?: SqlValue[],
  ): Promise<{ rows: Record<string, unknown>[]; rowsAffected: number }>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
