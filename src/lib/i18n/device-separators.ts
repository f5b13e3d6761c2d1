import { once } from 'es-toolkit';
import { getLocales } from 'expo-localization';

/** Read once, so that text in an open field keeps its meaning if the device's region changes. */
export const getDeviceSeparators = once(() => {
  const [locale] = getLocales();
  return { decimalSeparator: locale.decimalSeparator ?? '.', groupingSeparator: locale.digitGroupingSeparator ?? '' };
});
