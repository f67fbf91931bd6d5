import { MINUTE_MS } from '@aydede/core/time';
import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ClockText } from '@/components/care/ClockText';
import { Card, ChipGroup, Icon, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { setSoundTimer, setSoundVolume } from '@/data/sounds/soundPlayer';
import { formatDuration, formatTimer } from '@/locales/format';
import { useSoundsStore } from '@/stores/sounds';

const TIMER_MINUTES = [15, 30, 60, 0];

const styles = StyleSheet.create({ slider: { height: 44 } });

function VolumeSlider() {
  const { t } = useTranslation('sounds');
  const volumePercent = useSoundsStore(({ volume }) => Math.round(volume * 100));
  return (
    <View className="flex-row items-center gap-2">
      <Icon name="volume-low" />
      <View className="flex-1">
        <Slider
          aria-label={t('volume')}
          aria-valuenow={volumePercent}
          style={styles.slider}
          value={volumePercent}
          maximumValue={100}
          step={1}
          onValueChange={(percent) => setSoundVolume(percent / 100)}
          minimumTrackTintColor={COLORS.sleep}
          maximumTrackTintColor={COLORS.outline}
          thumbTintColor={COLORS.white}
        />
      </View>
      <Icon name="volume-high" />
    </View>
  );
}

export function SoundControls() {
  const { t } = useTranslation('sounds');
  const timerMinutes = useSoundsStore((state) => state.timerMinutes);
  const stopAtMs = useSoundsStore((state) => (state.isPaused ? null : state.stopAtMs));
  const options = TIMER_MINUTES.map((minutes) => ({
    value: minutes,
    label: minutes === 0 ? t('noTimer') : formatDuration(minutes * MINUTE_MS),
  }));
  return (
    <Card className="gap-2">
      <Text variant="strong">{t('volume')}</Text>
      <VolumeSlider />
      <View className="flex-row justify-between gap-3 border-t border-hairline pt-3">
        <Text variant="strong" className="shrink">
          {t('timer')}
        </Text>
        {stopAtMs !== null && (
          <ClockText
            variant="mono"
            role="timer"
            getText={(nowMs) => formatTimer(Math.max(0, stopAtMs - nowMs))}
          />
        )}
      </View>
      <ChipGroup
        label={t('timer')}
        options={options}
        value={timerMinutes}
        onChange={setSoundTimer}
      />
    </Card>
  );
}
