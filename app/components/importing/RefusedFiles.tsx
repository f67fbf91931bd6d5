import { MAX_FILE_MEGABYTES, type RefusedFile } from '@aydede/core/importing';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/ui';

export function RefusedFiles({ files }: { files: RefusedFile[] }) {
  const { t } = useTranslation('importing');
  return files.map(({ fileName, reason, detail }, index) => {
    const explanation = t(`refusals.${reason}`, { detail, limit: MAX_FILE_MEGABYTES });
    return <ErrorText key={index} message={`${fileName}: ${explanation}`} />;
  });
}
