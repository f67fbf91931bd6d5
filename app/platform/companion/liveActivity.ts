import { createActivityProps } from '@/data/companion/widgetProps';
import { timerActivity } from '@/widgets/TimerActivity';
import type { Companion } from './types';

/** One activity lists the running timers of all babies. */
export const liveActivity: Companion = {
  async publishState(state) {
    const props = createActivityProps(state);
    const [activity] = timerActivity.getInstances();
    if (!props) await activity?.end('immediate');
    else if (activity) await activity.update(props);
    else timerActivity.start(props);
  },
};
