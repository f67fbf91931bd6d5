import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui';

export function DisplayNameField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation('sharing');
  return (
    <TextField
      {...props}
      label={t('yourName')}
      placeholder={t('yourNameHint')}
      autoComplete="given-name"
    />
  );
}
