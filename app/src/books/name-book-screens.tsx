import { clipToCharacters, TEXT_LIMITS } from '@homework/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../account/use-account';
import { useDevice } from '../device/use-device';
import type { ScreenProps } from '../navigation/routes';
import { Button } from '../ui/button';
import { LimitedField } from '../ui/limited-field';
import { Screen } from '../ui/screen';
import { useBook } from './use-books';

export function NewBookScreen({ route, navigation }: ScreenProps<'NewBook'>): ReactElement {
  const { t } = useTranslation();
  const { write } = useAccount();
  const { newId } = useDevice();
  const [id] = useState(newId);

  function create(title: string): void {
    void write({ kind: 'createBook', book: { id, title } });
    if (!route.params) return navigation.goBack();
    const page = { id: newId(), explanationId: route.params.firstExplanationId };
    void write({ kind: 'addPage', bookId: id, page });
    // Past the list of books, back to the Result that was saved.
    navigation.pop(2);
  }

  return <TitleForm initialTitle="" submitLabel={t('books.create')} onSubmit={create} />;
}

export function RenameBookScreen({ route, navigation }: ScreenProps<'RenameBook'>): ReactElement {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const { write } = useAccount();

  function rename(title: string): void {
    void write({ kind: 'editBook', bookId, edit: { title } });
    navigation.goBack();
  }

  return (
    <TitleForm initialTitle={useBook(bookId)?.title ?? ''} submitLabel={t('common.save')} onSubmit={rename} />
  );
}

interface TitleFormProps {
  initialTitle: string;
  submitLabel: string;
  onSubmit(title: string): void;
}

function TitleForm({ initialTitle, submitLabel, onSubmit }: TitleFormProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initialTitle);
  const title = clipToCharacters(typed, TEXT_LIMITS.bookTitle).trim();

  function submit(): void {
    if (title !== '') onSubmit(title);
  }

  return (
    <Screen footer={<Button label={submitLabel} disabled={title === ''} onPress={submit} />}>
      <LimitedField
        autoFocus
        label={t('books.titleField')}
        placeholder={t('books.titleHint')}
        limit={TEXT_LIMITS.bookTitle}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        enterKeyHint="done"
      />
    </Screen>
  );
}
