import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TARGET, RADIUS, SPACE, TYPE, useColours } from './theme.ts';
import { useAnnouncement } from './use-announcement.ts';

export const FIELD_BOX = {
  minHeight: MIN_TARGET,
  paddingHorizontal: SPACE.md,
  paddingVertical: SPACE.sm,
  borderRadius: RADIUS,
  borderWidth: 1.5,
};

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hint?: string;
  error?: string | null;
  /** The return key then reads Next and moves on. Otherwise it reads Done. */
  hasNext?: boolean;
  /** Changes the text as it is typed. */
  shape?: (typed: string) => string;
}

const NEXT: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextField({
  label,
  value,
  onChangeText,
  hint,
  error = null,
  hasNext = false,
  shape,
  style,
  ...input
}: TextFieldProps): ReactNode {
  const colours = useColours();
  const [focused, setFocused] = useState(false);
  // The stored value is tidied (trimmed, in capitals), which must not happen under the cursor.
  const [typing, setTyping] = useState<string | null>(null);

  return (
    <Column gap="xs">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={typing ?? value}
        onChangeText={(typed) => {
          const text = shape ? shape(typed) : typed;
          setTyping(text);
          onChangeText(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setTyping(null);
        }}
        placeholderTextColor={colours.muted}
        cursorColor={colours.primary}
        selectionHandleColor={colours.primary}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          { color: colours.text, backgroundColor: colours.card, borderColor: colours.outline },
          focused && { borderColor: colours.primary },
          error !== null && { borderColor: colours.danger },
          style,
        ]}
        returnKeyType={input.multiline ? 'default' : 'done'}
        {...(hasNext && NEXT)}
        {...input}
      />
      <FieldError error={error} />
      {hint !== undefined && (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function FieldError({ error }: { error: string | null }): ReactNode {
  useAnnouncement(error);
  return (
    error !== null && (
      <Text variant="label" colour="danger">
        {error}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    ...FIELD_BOX,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
