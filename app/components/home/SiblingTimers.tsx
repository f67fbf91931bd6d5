import type { Baby } from '@aydede/core/babies';
import { getActiveMs, getRunningFeed, getRunningSleep } from '@aydede/core/care';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { ClockText } from '@/components/care/ClockText';
import { GLASS_CLASSES, IconDisc, Text } from '@/components/ui';
import { EVENT_APPEARANCE } from '@/constants/careEvents';
import { selectBaby } from '@/data/babies/babyCache';
import { useCareStatus } from '@/hooks/care/useCareStatus';
import { formatTimer } from '@/locales/format';
import { useBabies, useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';

function BabyTimers({ baby }: { baby: Baby }) {
  const { t } = useTranslation('care');
  const account = useAccount();
  const { data: status } = useCareStatus(baby.id);
  const timers = status
    ? [getRunningSleep(status), getRunningFeed(status)].filter((event) => event !== null)
    : [];
  return timers.map((event) => {
    const { icon, color } = EVENT_APPEARANCE[event.type];
    const title = `${baby.name} · ${t(`types.${event.type}`)}`;
    return (
      <Pressable
        key={event.id}
        role="button"
        aria-label={title}
        onPress={() => selectBaby(account, baby.id).catch(showErrorToast)}
        className={`${GLASS_CLASSES} flex-row items-center gap-3 px-4 py-2 active:opacity-70`}
      >
        <IconDisc name={icon} size={32} color={color} />
        <Text variant="strong" className="flex-1">
          {title}
        </Text>
        <ClockText variant="mono" getText={(nowMs) => formatTimer(getActiveMs(event, nowMs))} />
      </Pressable>
    );
  });
}

/** The running timers of the babies that are not selected. */
export function SiblingTimers() {
  const selectedBaby = useBaby();
  return useBabies()
    .filter(({ id }) => id !== selectedBaby.id)
    .map((baby) => <BabyTimers key={baby.id} baby={baby} />);
}
