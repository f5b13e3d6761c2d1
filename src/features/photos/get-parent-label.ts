import type { ListedPhoto } from '@/lib/database/repositories/photo-repository';
import { compact } from 'es-toolkit';
import { getFixtureTitle } from '@/lib/i18n/fixture-title';

/** The line's title, if there is a line, followed by its space or its location: "T8 troffer · Classroom 101". */
export function getParentLabel(fixtureLine: ListedPhoto['fixtureLine'], locationName: string | null | undefined): string {
  return compact([fixtureLine && getFixtureTitle(fixtureLine), locationName]).join(' · ');
}
