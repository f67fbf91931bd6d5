import type { ComponentType } from 'react';
import type { SqlDatabase } from '@/data/database/sqlDatabase';

export interface SecureStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

export interface DatabaseFiles {
  openDatabase(name: string): Promise<SqlDatabase>;
  deleteDatabase(name: string): Promise<void>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  onChange(value: string): void;
}

export interface BaseServices {
  apiUrl: string;
  secureStorage: SecureStorage;
  databases: DatabaseFiles;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  shareText(message: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
