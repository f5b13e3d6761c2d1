import type { Technology } from '@/domain/enums';
import type { FixtureTypeFields } from '@/domain/fixture-type';
import { upperFirst } from 'es-toolkit';
import { isStandardStyle } from '@/domain/fixture-type';
import { i18n } from './i18n';

const t = i18n.getFixedT(null, 'fixtures');

export function getTechnologyLabel(technology: Technology): string {
  return t(`technologies.${technology}`);
}

export function getStyleLabel(style: string): string {
  return isStandardStyle(style) ? t(`styles.${style}`) : style;
}

/** The style as it reads after a technology: "high bay". */
export function getStyleNoun(style: string): string {
  if (style === 'other') {
    return t('genericStyle');
  }
  return isStandardStyle(style) ? getStyleLabel(style).toLowerCase() : style;
}

/** "T8 troffer" */
export function getFixtureTitle({ technology, style }: Pick<FixtureTypeFields, 'technology' | 'style'>): string {
  return technology === 'other' ? upperFirst(getStyleNoun(style)) : `${getTechnologyLabel(technology)} ${getStyleNoun(style)}`;
}
