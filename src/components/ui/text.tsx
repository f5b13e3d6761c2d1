import type { TextProps as NativeTextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants';
import { Text as NativeText } from 'react-native';
import { tv } from 'tailwind-variants';
import { MAX_FONT_SCALE } from './fonts';

const textStyles = tv({
  base: 'text-foreground',
  variants: {
    variant: {
      largeTitle: 'font-bold text-[30px] leading-[36px] tracking-[-0.6px]',
      title: 'font-bold text-[20px] leading-[26px] tracking-[-0.3px]',
      heading: 'font-semibold text-[16px] leading-[22px]',
      body: 'font-normal text-[15px] leading-[22px]',
      label: 'font-medium text-[13px] leading-[18px] text-muted-foreground',
      caption: 'font-normal text-[13px] leading-[18px] text-muted-foreground',
      section: 'font-semibold text-[12px] leading-[16px] tracking-[0.6px] text-muted-foreground uppercase',
      count: 'font-bold text-[24px] leading-[30px] tracking-[-0.4px] tabular-nums',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      accent: 'text-accent-text',
      success: 'text-success',
      info: 'text-info',
      danger: 'text-danger',
      inverse: 'text-on-inverse',
      inverseMuted: 'text-on-inverse-muted',
    },
  },
  defaultVariants: { variant: 'body' },
});

type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

export function Text({ variant, tone, className, ...props }: TextProps) {
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} className={textStyles({ variant, tone, className })} {...props} />;
}
