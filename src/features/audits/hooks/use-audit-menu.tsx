import type { ActionMenuItem } from '@/components/ui/action-menu';
import type { Audit } from '@/domain/records';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/components/ui/action-menu';
import { useSheet } from '@/components/ui/use-sheet';
import { useAuditStatus } from '@/features/summary/hooks/use-audit-status';
import { useShareAudit } from '@/features/summary/hooks/use-share-audit';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useAuditForm } from './use-audit-form';
import { useDeleteAudit } from './use-delete-audit';

/** Returns the function that opens the audit's menu. */
export function useAuditMenu(audit: Audit, onDeleteConfirmed?: () => void) {
  const { t } = useTranslation(['audits', 'summary']);
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const { openEditAuditSheet } = useAuditForm();
  const { mutate: setStatus } = useAuditStatus();
  const { mutate: share } = useShareAudit();
  const { mutate: confirmDelete } = useDeleteAudit(onDeleteConfirmed);

  const reopenItem: ActionMenuItem = { label: t('summary:reopen'), icon: 'restore', onPress: () => setStatus({ id: audit.id, status: 'draft' }) };
  const items: ActionMenuItem[] = [
    { label: t('summary:title'), icon: 'chart-box-outline', onPress: () => navigation.navigate('AuditSummary', { auditId: audit.id }) },
    { label: t('summary:share'), icon: 'export-variant', onPress: () => share(audit.id) },
    { label: t('menu.editAudit'), icon: 'pencil-outline', onPress: () => openEditAuditSheet(audit) },
    ...audit.status === 'complete' ? [reopenItem] : [],
    { label: t('menu.deleteAudit'), icon: 'trash-can-outline', isDestructive: true, onPress: () => confirmDelete(audit) },
  ];
  return () => openSheet(<ActionMenu title={audit.siteName} items={items} />);
}
