import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  body: 'font-regular text-base',
  strong: 'font-strong text-base',
  caption: 'font-regular text-sm',
  captionStrong: 'font-strong text-sm',
  small: 'font-regular text-[13px] leading-[18px]',
  tileTitle: 'font-strong text-[16px] leading-5',
  heading: 'font-strong text-lg',
  headline: 'font-strong text-[22px] leading-7',
  display: 'font-strong text-3xl',
  screenTitle: 'font-regular text-[18px] leading-[22px] tracking-[1.5px]',
  mono: 'font-mono text-base',
  monoLarge: 'font-mono text-[28px] leading-9',
  monoHero: 'font-mono text-[44px] leading-[54px]',
  wordmark: 'font-wordmark text-[42px] leading-[64px]',
};

const TONE_CLASSES = {
  default: 'text-white',
  muted: 'text-muted',
  purple: 'text-purple',
  danger: 'text-danger-text',
};

/** Already large, so these scale less with the system text size. */
const OVERSIZED_VARIANTS = ['display', 'monoLarge', 'monoHero', 'wordmark', 'screenTitle'];

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: keyof typeof TONE_CLASSES;
}

/** Use `variant` and `tone` for type and color, and `className` only for layout. */
export function Text({ variant = 'body', tone = 'default', className = '', ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={OVERSIZED_VARIANTS.includes(variant) ? 1.2 : 2}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  );
}
