import { MAX_SHORT_TEXT_LENGTH } from './limits';

const LAST_NUMBER = /(\d+)((?:st|nd|rd|th)\b)?(?=\D*$)/i;

function getOrdinalSuffix(digits: string): string {
  return /1\d$/.test(digits) ? 'th' : ['th', 'st', 'nd', 'rd'][Number(digits.slice(-1))] ?? 'th';
}

export function hasNumber(name: string): boolean {
  return LAST_NUMBER.test(name);
}

/** Increments the last number in `name`, keeping its zero padding. A name with no number gets " 2". */
export function getNextName(name: string): string {
  const nextName = hasNumber(name)
    ? name.replace(LAST_NUMBER, (_match, digits: string, ordinalSuffix: string | undefined) => {
        const nextDigits = String(BigInt(digits) + BigInt(1)).padStart(digits.length, '0');
        return ordinalSuffix === undefined ? nextDigits : nextDigits + getOrdinalSuffix(nextDigits);
      })
    : `${name} 2`;
  return shortenName(nextName);
}

/** Removes characters before the last number, or after it when there are none, until `name` fits its limit. */
function shortenName(name: string): string {
  if (name.length <= MAX_SHORT_TEXT_LENGTH) {
    return name;
  }
  const shorterName = name.replace(/\D(?=\s?\d+\D*$)/u, '');
  return shortenName(shorterName === name ? name.replace(/.$/su, '') : shorterName);
}

/** The `nameCount` names that follow `name`, without those in `usedNames`. */
export function getNextUnusedNames(name: string, nameCount: number, usedNames: string[]): string[] {
  const remainingUsedNames = new Set(usedNames);
  const names: string[] = [];
  let candidate = name;
  while (names.length < nameCount) {
    candidate = getNextName(candidate);
    // Each used name is skipped once, which bounds the loop.
    if (!remainingUsedNames.delete(candidate)) {
      names.push(candidate);
    }
  }
  return names;
}
