import { recordTablesMigration } from './001-record-tables';
import { syncTablesMigration } from './002-sync-tables';
import { photoTransferIndexesMigration } from './003-photo-transfer-indexes';

/** Append only: `PRAGMA user_version` counts the entries that a device has applied. */
export const MIGRATIONS: string[][] = [recordTablesMigration, syncTablesMigration, photoTransferIndexesMigration];
