import { View } from 'react-native';
import { Notice } from '@/components/ui';
import { getErrorMessage } from '@/locales/errorMessages';

/** Explains why a list that shows cached items could not be reloaded. */
export function StaleDataNotice({ query }: { query: { items?: unknown[]; error: unknown } }) {
  if (!query.items || !query.error) return null;
  return (
    <View className="pb-3">
      <Notice icon="cloud-offline-outline" message={getErrorMessage(query.error)} />
    </View>
  );
}
