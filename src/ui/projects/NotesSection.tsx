import { debounce } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveProjectNotes } from '@/actions/projects';
import { MAX_NOTES_LENGTH } from '@/core/limits';
import type { Project } from '@/core/project';
import { useDatabase } from '@/hooks/useDatabase';

import { Section } from '../components/Section';
import { TextField } from '../components/TextField';

const SAVE_DELAY_MS = 400;

export function NotesSection({ project }: { project: Project }) {
  const { t } = useTranslation();
  const database = useDatabase();
  /** Null once saved, so that the field shows edits from other devices. */
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const text = unsavedText ?? project.notes;

  const scheduleSave = useMemo(
    () =>
      debounce((notes: string) => {
        saveProjectNotes(database, project.id, notes);
        setUnsavedText(null);
      }, SAVE_DELAY_MS),
    [database, project.id],
  );
  useEffect(() => scheduleSave.flush, [scheduleSave]);

  function changeText(notes: string) {
    setUnsavedText(notes);
    scheduleSave(notes);
  }

  return (
    <Section title={t('projects.notes.title')}>
      <TextField
        label={t('projects.notes.title')}
        isLabelHidden
        multiline
        scrollEnabled={false}
        maxLength={MAX_NOTES_LENGTH}
        placeholder={t('projects.notes.placeholder')}
        hint={
          text.length < MAX_NOTES_LENGTH
            ? t('projects.notes.hint')
            : t('common.validation.tooLong', { max: MAX_NOTES_LENGTH })
        }
        value={text}
        onChangeText={changeText}
        onBlur={scheduleSave.flush}
      />
    </Section>
  );
}
