import { clipToCharacters, countCharacters } from '@homework/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { acceptTyping } from './accept-typing';
import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

interface LimitedFieldProps extends TextFieldProps {
  limit: number;
  value: string;
  onChangeText(text: string): void;
}

/**
 * A field with a live counter. The platform's `maxLength` is not used: it counts UTF-16 units, and cuts
 * emoji and unconverted Japanese or Chinese. The value may so pass the limit for a moment: clip it on submit.
 */
export function LimitedField({ limit, value, onChangeText, ...field }: LimitedFieldProps): ReactElement {
  const { t } = useTranslation();
  const used = countCharacters(value);
  return (
    <TextField
      value={value}
      onChangeText={(typed) => onChangeText(acceptTyping(value, typed, limit))}
      onBlur={() => used > limit && onChangeText(clipToCharacters(value, limit))}
      aside={
        <Text
          aria-label={t('common.charactersUsed', { used, limit })}
          variant={used < limit ? 'small' : 'smallLabel'}
          color={used < limit ? 'inkSoft' : 'wrong'}
        >
          {`${used}/${limit}`}
        </Text>
      }
      {...field}
    />
  );
}
