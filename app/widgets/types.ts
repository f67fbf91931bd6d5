// A layout runs in the widget extension, where it can read nothing but its props. Colors and texts
// therefore arrive as props. The props are stored as a property list, which cannot hold null.

export interface WidgetPalette {
  text: string;
  mutedText: string;
  panel: string;
  sky: string[];
}

/** A label with a big time: a running timer, or a fixed text. */
export interface WidgetReadout {
  babyName: string;
  label: string;
  symbol: 'moon.fill' | 'cloud.sun.fill' | 'heart.fill';
  color: string;
  /** A number is the epoch milliseconds from which the system counts up. */
  value: number | string;
}

export interface StatusWidgetProps {
  palette: WidgetPalette;
  readout?: WidgetReadout;
  lines: string[];
}

export interface TimerActivityProps {
  palette: WidgetPalette;
  timers: [WidgetReadout, ...WidgetReadout[]];
}
