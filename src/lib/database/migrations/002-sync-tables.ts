export const syncTablesMigration = [
  `CREATE TABLE outboxItems (
    recordId TEXT PRIMARY KEY NOT NULL,
    entity TEXT NOT NULL,
    auditId TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    nextTryAt TEXT NOT NULL,
    heldUntil TEXT,
    changeCount INTEGER NOT NULL DEFAULT 1,
    isUnsent INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX outboxItemsByAudit ON outboxItems (auditId, entity, attempts)',
];
