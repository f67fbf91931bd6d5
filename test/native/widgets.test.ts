import { describe, expect, it } from 'vitest';
import { createLayoutRenderer, listTextValues } from './widgetRuntime';

const START_MS = Date.parse('2026-06-15T13:00:00+03:00');
const palette = { text: '#FFFFFF', mutedText: '#FFFFFFCC', panel: '#1B1755', sky: ['#11134F'] };
const nap = {
  babyName: 'Defne',
  label: 'Nap',
  symbol: 'moon.fill',
  color: '#C9C2FF',
  value: START_MS,
};
const lines = ['Last feed 12:30'];

const renderWidget = await createLayoutRenderer('widgets/StatusWidget.tsx');
const renderActivity = await createLayoutRenderer('widgets/TimerActivity.tsx');

describe('the widget', () => {
  it('shows a running timer with the last feed', () => {
    const node = renderWidget({ palette, readout: nap, lines });
    expect(listTextValues(node)).toEqual(['Defne', 'Nap', START_MS, 'Last feed 12:30']);
  });

  it('shows a fixed time as text', () => {
    const node = renderWidget({ palette, readout: { ...nap, value: '14:25' }, lines: [] });
    expect(listTextValues(node)).toEqual(['Defne', 'Nap', '14:25']);
  });

  it('leaves out the last feed on the lock screen', () => {
    const environment = { widgetFamily: 'accessoryRectangular' };
    const node = renderWidget({ palette, readout: nap, lines }, environment);
    expect(listTextValues(node)).toEqual(['Defne', 'Nap', START_MS]);
  });

  it("shows the app's name without a readout", () => {
    expect(listTextValues(renderWidget({ palette, lines }))).toEqual(['Aydede', ...lines]);
  });

  it('shows an icon as the placeholder', () => {
    expect(renderWidget({}).type).toBe('ImageView');
  });
});

describe('the Live Activity', () => {
  const pausedFeed = { ...nap, babyName: 'Can', label: 'Feed paused', value: '0:04:10' };
  const sections = renderActivity({ palette, timers: [nap, pausedFeed] });

  it.each([
    ['banner', ['Defne', 'Nap', START_MS, 'Can', 'Feed paused', '0:04:10']],
    ['expandedBottom', ['Defne', 'Nap', START_MS, 'Can', 'Feed paused', '0:04:10']],
    ['bannerSmall', ['Defne', START_MS]],
    ['compactTrailing', [START_MS]],
  ])('fills the section %s', (sectionName, expectedValues) => {
    expect(listTextValues(sections[sectionName])).toEqual(expectedValues);
  });
});
