import { View } from 'react-native';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.min(100, Math.ceil(fraction * 100));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-hairline"
    >
      <View className="h-full rounded-full bg-white" style={{ width: `${percent}%` }} />
    </View>
  );
}
