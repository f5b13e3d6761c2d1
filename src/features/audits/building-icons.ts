import type { BuildingType } from '@/domain/enums';

export const BUILDING_ICONS = {
  office: 'office-building-outline',
  warehouse: 'warehouse',
  school: 'school-outline',
  retail: 'storefront-outline',
  parking: 'parking',
  other: 'domain',
} as const satisfies Record<BuildingType, string>;
