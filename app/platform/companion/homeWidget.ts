import { readNextSleep } from '@/data/companion/nextSleep';
import { createWidgetTimeline } from '@/data/companion/widgetProps';
import { statusWidget } from '@/widgets/StatusWidget';
import type { Companion } from './types';

let publishedKey: string | undefined;

export const homeWidget: Companion = {
  async publishState(state) {
    const timeline = createWidgetTimeline(state, await readNextSleep(state));
    // WidgetKit has a daily budget for reloads from the background, so none is spent on a repeat.
    const key = JSON.stringify(timeline.map(({ props }) => props));
    if (key === publishedKey) return;
    statusWidget.updateTimeline(timeline);
    publishedKey = key;
  },
};
