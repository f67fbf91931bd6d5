import type { CareEventType } from '@aydede/core/records';
import { useTranslation } from 'react-i18next';
import { ChipGroup, TextTabs } from '@/components/ui';
import { EVENT_APPEARANCE, type EventCategory } from '@/constants/careEvents';

const DEFAULT_TYPES: Record<EventCategory, CareEventType> = {
  feed: 'bottle',
  sleep: 'sleep_nap',
  diaper: 'diaper',
  pump: 'pump',
};

interface TypePickerProps {
  value: CareEventType;
  onChange(type: CareEventType): void;
}

export function EventCategoryChips({ value, onChange }: TypePickerProps) {
  const { t } = useTranslation('care');
  const categories = Object.keys(DEFAULT_TYPES) as EventCategory[];
  const selectedCategory = EVENT_APPEARANCE[value].category;
  return (
    <ChipGroup
      label={t('editor.category')}
      options={categories.map((category) => ({
        value: category,
        label: t(`categories.${category}`),
      }))}
      value={selectedCategory}
      onChange={(category) => category !== selectedCategory && onChange(DEFAULT_TYPES[category])}
    />
  );
}

export function EventTypeTabs({ value, onChange }: TypePickerProps) {
  const { t } = useTranslation('care');
  const types = (Object.keys(EVENT_APPEARANCE) as CareEventType[]).filter(
    (type) => EVENT_APPEARANCE[type].category === EVENT_APPEARANCE[value].category,
  );
  if (types.length === 1) return null;
  return (
    <TextTabs
      label={t('editor.type')}
      options={types.map((type) => ({ value: type, label: t(`types.${type}`) }))}
      value={value}
      onChange={onChange}
    />
  );
}
