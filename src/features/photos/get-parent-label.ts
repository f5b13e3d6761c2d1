import type { ListedPhoto } from '@/lib/database/repositories/photo-repository';
import { compact } from 'es-toolkit';
import { getFixtureTitle } from '@/lib/i18n/fixture-title';

/** For example "T8 troffer · By the door · Classroom 101". */
export function getParentLabel(fixtureLine: ListedPhoto['fixtureLine'], spaceName?: string): string {
  return compact([fixtureLine && getFixtureTitle(fixtureLine), fixtureLine?.location, spaceName]).join(' · ');
}
