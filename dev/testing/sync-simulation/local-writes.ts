import type { TestDevice } from '@dev/testing/test-device';
import type { WriteCommand } from './commands';
import type { Snapshot } from './write-history';
import type { Audit, EntityName, FixtureLine, Floor, Space } from '@/domain/records';
import type { RecordStore } from '@/lib/database/record-store';
import type { RecordChanges } from '@/lib/database/record-writes';
import { seedAudit, seedControl, seedFixtureLine, seedFloor, seedPhoto, seedSpace } from '@dev/testing/seed-records';
import { PHOTO_CATEGORIES } from '@/domain/enums';

const PARENT_ENTITIES: Record<Exclude<EntityName, 'audit'>, EntityName[]> = {
  floor: ['audit'],
  space: ['floor'],
  fixtureLine: ['space'],
  control: ['space'],
  photo: ['space', 'fixtureLine'],
};

const INSERT_CHILD: Record<keyof typeof PARENT_ENTITIES, (store: RecordStore, parent: unknown) => Promise<unknown>> = {
  floor: (store, parent) => seedFloor(store, parent as Audit),
  space: (store, parent) => seedSpace(store, parent as Floor),
  fixtureLine: (store, parent) => seedFixtureLine(store, parent as Space, {}, { isUndoable: true }),
  control: (store, parent) => seedControl(store, parent as Space),
  photo: (store, parent) => seedPhoto(store, parent as Space | FixtureLine),
};

const CREATE_CHANGES: { [Entity in EntityName]: (value: number) => RecordChanges<Entity> } = {
  audit: value => ({ siteName: `Site ${value}` }),
  floor: value => ({ name: `Floor ${value}` }),
  space: value => ({ name: `Space ${value}` }),
  fixtureLine: value => ({ quantity: value }),
  control: value => ({ quantity: value }),
  photo: value => ({ category: PHOTO_CATEGORIES[value % PHOTO_CATEGORIES.length] }),
};

/** Index 0 is the newest live record. */
function selectLiveRecord(rows: Snapshot, entities: EntityName[], index: number) {
  const records = [...rows.values()].filter(({ entity, record }) => entities.includes(entity) && !record.deleted);
  return records.reverse()[index % records.length]?.record;
}

/** Does nothing if `rows` holds no suitable target. `value` makes the edit distinct from every other one. */
export async function applyWrite(device: TestDevice, rows: Snapshot, { type, entity, targetIndex }: WriteCommand, value: number): Promise<unknown> {
  if (type === 'insert') {
    if (entity === 'audit') {
      return seedAudit(device.store);
    }
    const parent = selectLiveRecord(rows, PARENT_ENTITIES[entity], targetIndex);
    // During a pull a line can outlive its space, and a photo needs both.
    const isSpaceDeleted = typeof parent?.spaceId === 'string' && rows.get(parent.spaceId)?.record.deleted !== false;
    return parent === undefined || isSpaceDeleted ? undefined : INSERT_CHILD[entity](device.store, parent);
  }

  const target = selectLiveRecord(rows, [entity], type === 'undo' ? 0 : targetIndex);
  if (target === undefined) {
    return;
  }
  if (type === 'edit') {
    return device.updateRecord(entity, target.id, CREATE_CHANGES[entity](value));
  }
  return type === 'undo' ? device.undoInsert(entity, target.id) : device.deleteRecord(entity, target.id);
}
