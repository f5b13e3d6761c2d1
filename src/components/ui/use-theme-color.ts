import { useCSSVariable } from 'uniwind';

export type ColorToken
  = | 'background' | 'surface' | 'muted' | 'border' | 'foreground' | 'muted-foreground'
    | 'accent' | 'on-accent' | 'accent-text' | 'accent-soft'
    | 'success' | 'success-soft' | 'info' | 'info-soft' | 'danger' | 'danger-soft' | 'on-danger'
    | 'inverse' | 'on-inverse' | 'on-inverse-muted' | 'on-inverse-success' | 'on-inverse-danger'
    | 'scrim' | 'glow' | 'logo-top' | 'logo-bottom';

/** The current theme's value of a token, for props that take a color and no class name. */
export function useThemeColor(token: ColorToken): string {
  return useCSSVariable(`--color-${token}`) as string;
}
