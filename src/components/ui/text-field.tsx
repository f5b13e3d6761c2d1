import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import { use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { MAX_NOTES_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { Field } from './field';
import { MAX_FONT_SCALE } from './fonts';
import { FocusedFieldContext, SheetSubmitContext } from './sheet-context';
import { useThemeColor } from './use-theme-color';

const textFieldStyles = tv({
  slots: {
    box: 'flex-row items-center rounded-field border-2 border-transparent bg-muted',
    input: 'min-h-12 min-w-0 flex-1 px-3 py-0 font-normal text-[17px] text-foreground outline-0',
  },
  variants: {
    isFocused: { true: { box: 'border-accent-text bg-surface' } },
    isInvalid: { true: { box: 'border-danger' } },
    isMultiline: { true: { input: 'max-h-44 min-h-22 py-3' } },
    hasTrailing: { true: { input: 'pr-0' } },
  },
});

export type TextFieldProps = TextInputProps & {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  /** Makes the keyboard's return key press the primary button of the enclosing sheet. */
  shouldSubmitSheet?: boolean;
  inputClassName?: string;
  ref?: Ref<TextInput>;
};

export function TextField({ label, isLabelHidden, error, hint, trailing, shouldSubmitSheet, className, inputClassName, autoFocus, selectTextOnFocus, onChangeText, onFocus, onBlur, ref, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const [hasTyped, setHasTyped] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const submitSheet = use(SheetSubmitContext);
  const setFocusedField = use(FocusedFieldContext);
  const placeholderColor = useThemeColor('muted-foreground');
  const cursorColor = useThemeColor('accent-text');
  const { box, input } = textFieldStyles({ isFocused, isInvalid: error !== undefined, isMultiline: props.multiline, hasTrailing: Boolean(trailing) });

  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  // iOS applies `selectTextOnFocus` on the focus command only, so native `autoFocus` is left to empty fields.
  useEffect(() => {
    if (autoFocus) {
      inputRef.current?.focus();
    }
  }, [autoFocus]);

  return (
    <Field label={isLabelHidden ? undefined : label} error={error} hint={hint} className={className}>
      <View className={box()}>
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !props.value}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxLength={props.multiline ? MAX_NOTES_LENGTH : MAX_SHORT_TEXT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={placeholderColor}
          cursorColor={cursorColor}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          disableFullscreenUI
          returnKeyType={shouldSubmitSheet ? 'done' : undefined}
          onSubmitEditing={shouldSubmitSheet ? submitSheet : undefined}
          // An iOS number pad has no return key, and outside a sheet it covers the footer.
          inputAccessoryViewButtonLabel={submitSheet === undefined ? t('done') : undefined}
          // Android selects the text again when a focused field is resized, and the next digit would replace it.
          selectTextOnFocus={selectTextOnFocus && !hasTyped}
          onChangeText={(text) => {
            setHasTyped(true);
            onChangeText?.(text);
          }}
          className={input({ className: inputClassName })}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(inputRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setHasTyped(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
    </Field>
  );
}
