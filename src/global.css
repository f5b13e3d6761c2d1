@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* Each Inter weight is a font family on the phone, so the weight classes select a family. */
  --font-weight-*: initial;
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  /* Every phone but the smallest. */
  --breakpoint-xs: 360px;

  --radius-field: 14px;
  --radius-card: 20px;
  --radius-sheet: 28px;

  --shadow-card: 0 1px 2px #0000000d;
  --shadow-raised: 0 1px 3px #00000024;
  --shadow-floating: 0 6px 20px #00000040;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f5f5f2;
      --color-surface: #ffffff;
      --color-muted: #eeeeea;
      --color-border: #e3e3de;
      --color-foreground: #1b1b1b;
      --color-muted-foreground: #63635d;
      --color-accent: #ffc53d;
      --color-on-accent: #1b1b1b;
      --color-accent-text: #7a5200;
      --color-accent-soft: #fff3d1;
      --color-success: #11683f;
      --color-success-soft: #dff5e8;
      --color-info: #1d56b8;
      --color-info-soft: #e4eeff;
      --color-danger: #b42318;
      --color-danger-soft: #fde7e4;
      --color-on-danger: #ffffff;
      --color-inverse: #1b1b1b;
      --color-on-inverse: #f7f7f5;
      --color-on-inverse-muted: #c4c4be;
      --color-on-inverse-success: #6edba0;
      --color-on-inverse-danger: #ff9a8f;
      --color-scrim: #00000073;
      --color-glow: #ffd45e;
      --color-logo-top: #ffd95e;
      --color-logo-bottom: #ffb020;
    }

    @variant dark {
      --color-background: #0f0f0f;
      --color-surface: #1c1c1e;
      --color-muted: #2a2a2d;
      --color-border: #333336;
      --color-foreground: #f7f7f5;
      --color-muted-foreground: #a8a8a2;
      --color-accent: #ffc53d;
      --color-on-accent: #1b1b1b;
      --color-accent-text: #ffd469;
      --color-accent-soft: #3a2e0e;
      --color-success: #6edba0;
      --color-success-soft: #12301f;
      --color-info: #9cc0ff;
      --color-info-soft: #15264a;
      --color-danger: #ff9a8f;
      --color-danger-soft: #3d1714;
      --color-on-danger: #1b1b1b;
      --color-inverse: #2a2a2d;
      --color-on-inverse: #f7f7f5;
      --color-on-inverse-muted: #c4c4be;
      --color-on-inverse-success: #6edba0;
      --color-on-inverse-danger: #ff9a8f;
      --color-scrim: #000000a6;
      --color-glow: #ffc53d;
      --color-logo-top: #ffd95e;
      --color-logo-bottom: #ffb020;
    }
  }
}
