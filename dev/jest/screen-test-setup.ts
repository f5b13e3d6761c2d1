import { readFileSync } from 'node:fs';
import path from 'node:path';
import { configure } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

// Metro compiles the stylesheet, so under Jest `useCSSVariable` has no values until they are set here.
function loadThemeColors(): void {
  const stylesheet = readFileSync(path.join(__dirname, '../../src/global.css'), 'utf8');
  const colors = Object.fromEntries(Array.from(stylesheet.matchAll(/(--color-[\w-]+):([^;]+);/g), ([, name, value]) => [name, value?.trim()]));
  Uniwind.updateCSSVariables('light', colors);
  Uniwind.updateCSSVariables('dark', colors);
}

loadThemeColors();
configure({ asyncUtilTimeout: 10_000 });
