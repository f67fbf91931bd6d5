import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui';
import { MOON_STAR_PATH, MOON_STROKE_PATHS } from '@/constants/moonMark';
import { COLORS } from '@/constants/theme';

export function Wordmark({ markSize = 104 }: { markSize?: number }) {
  return (
    <View className="items-center">
      <Svg aria-hidden width={markSize} height={markSize} viewBox="0 0 100 100">
        {MOON_STROKE_PATHS.map((path) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={COLORS.white}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        <Path d={MOON_STAR_PATH} fill={COLORS.white} />
      </Svg>
      <Text variant="wordmark" role="heading">
        Aydede
      </Text>
    </View>
  );
}
