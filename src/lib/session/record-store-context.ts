import type { RecordStore } from '@/lib/database/record-store';
import { createRequiredContext } from '@/lib/create-required-context';

export const [RecordStoreContext, useRecordStore] = createRequiredContext<RecordStore>('RecordStoreContext');
