import { useEffect, useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Column, layout, Row } from './stack';
import { Text } from './text';
import { MAX_TEXT_SCALE, radius, space, textStyles, useColors } from './theme';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends Omit<TextInputProps, 'onBlur' | 'onFocus'> {
  label: string;
  /** Drawn at the end of the label's line, such as a counter. */
  aside?: ReactNode;
  /** Drawn after the input, such as a send button. */
  action?: ReactNode;
  error?: string | null;
  onBlur?(): void;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, aside, action, error = null, onBlur, style, ...input } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const edge = isFocused ? colors.accent : colors.outline;
  useAnnouncement(error);

  // A multiline field that turns read-only can keep its focus, and the keyboard with it.
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (input.readOnly) field.current?.blur();
  }, [input.readOnly]);

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text aria-hidden variant="smallLabel" style={layout.fill}>
          {label}
        </Text>
        {aside}
      </Row>
      <Row
        style={[styles.frame, { backgroundColor: colors.sheet, borderColor: error ? colors.wrong : edge }]}
      >
        <TextInput
          ref={field}
          aria-label={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.inkSoft}
          cursorColor={colors.accent}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, { color: colors.ink }, style]}
          {...input}
        />
        {action}
      </Row>
      {error ? (
        <Text variant="smallLabel" color="wrong">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: radius.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    maxHeight: 160,
    padding: space.md,
    borderRadius: radius.md,
    fontSize: textStyles.body.fontSize,
  },
});
