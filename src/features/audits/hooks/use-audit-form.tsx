import type { Audit } from '@/domain/records';
import type { AuditDetails } from '@/lib/database/repositories/audit-repository';
import { pickBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useSheet } from '@/components/ui/use-sheet';
import { AuditFormSheet } from '@/features/audits/components/audit-form-sheet';
import { createAudit, updateAudit } from '@/lib/database/repositories/audit-repository';
import { useStackNavigation } from '@/lib/navigation/routes';
import { useStoreMutation } from '@/lib/query/use-store-mutation';

const NEW_AUDIT_DETAILS: AuditDetails = { siteName: '', client: null, addressText: null, buildingType: 'office' };

export function useAuditForm() {
  const { t } = useTranslation('audits');
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const { mutateAsync: create } = useStoreMutation(createAudit);
  const { mutateAsync: update } = useStoreMutation(updateAudit);

  function openNewAuditSheet() {
    const createAndOpen = async (details: AuditDetails) => navigation.navigate('AuditDetail', { auditId: await create(details) });
    openSheet(<AuditFormSheet title={t('list.newAudit')} initialDetails={NEW_AUDIT_DETAILS} onSubmit={createAndOpen} />);
  }

  function openEditAuditSheet(audit: Audit) {
    // Untouched fields are omitted, because a sync may have changed them while the sheet was open.
    const saveChanges = (details: AuditDetails) => update({ id: audit.id, ...pickBy(details, (value, field) => value !== audit[field]) });
    openSheet(<AuditFormSheet title={t('form.editTitle')} initialDetails={audit} onSubmit={saveChanges} />);
  }

  return { openNewAuditSheet, openEditAuditSheet };
}
