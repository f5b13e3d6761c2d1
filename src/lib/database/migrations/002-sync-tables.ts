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
    isUnsent INTEGER NOT NULL,
    isLiveOnServer INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE syncState (
    deviceId TEXT NOT NULL,
    pullCursor INTEGER NOT NULL DEFAULT 0,
    epoch TEXT,
    shouldRenewEpoch INTEGER NOT NULL DEFAULT 0,
    reportedAuditIds TEXT DEFAULT '[]',
    pageSize INTEGER,
    batchSize INTEGER,
    hasCompletedFirstPull INTEGER NOT NULL DEFAULT 0,
    lastSuccessAt TEXT
  ) STRICT`,
  'INSERT INTO syncState (deviceId) VALUES (lower(hex(randomblob(16))))',
  `CREATE TABLE pullPositions (
    entity TEXT PRIMARY KEY NOT NULL,
    revision INTEGER NOT NULL,
    documentId TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE skippedDocuments (
    entity TEXT NOT NULL,
    documentId TEXT NOT NULL,
    auditId TEXT,
    validationError TEXT NOT NULL,
    PRIMARY KEY (entity, documentId)
  ) STRICT`,

  'CREATE INDEX outboxItemsByAudit ON outboxItems (auditId, entity, op, attempts)',
  'CREATE INDEX outboxItemsByOperation ON outboxItems (op, entity)',
  'CREATE INDEX failedOutboxItems ON outboxItems (lastError) WHERE lastError IS NOT NULL',
  'CREATE INDEX auditTombstones ON audits (id) WHERE deleted = 1',
  'CREATE INDEX floorTombstones ON floors (id) WHERE deleted = 1',
  'CREATE INDEX spaceTombstones ON spaces (id) WHERE deleted = 1',
  'CREATE INDEX fixtureLineTombstones ON fixtureLines (id) WHERE deleted = 1',
  'CREATE INDEX controlTombstones ON controls (id) WHERE deleted = 1',
];
