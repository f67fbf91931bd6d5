import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';

export function NoteInput(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField multiline isLabelHidden label={t('note')} placeholder={t('addNote')} {...props} />
  );
}
