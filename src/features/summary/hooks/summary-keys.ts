export const summaryKeys = {
  getAuditKey: (auditId: string) => ['audit', auditId] as const,
  getSummaryKey: (auditId: string) => ['auditSummary', auditId] as const,
};
