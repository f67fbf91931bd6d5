import { renderApp } from '@aydede/test/app/renderApp';
import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

const NAP = {
  id: 'nap',
  type: 'sleep_nap',
  startAt: '2026-06-15T12:00:00+03:00',
  endAt: '2026-06-15T13:30:00+03:00',
};

async function openTab(tabName, changes = [{ kind: 'careEvent', record: NAP }]) {
  const app = await renderApp({ changes });
  fireEvent.press(screen.getByLabelText('Trends'));
  fireEvent.press(await screen.findByRole('tab', { name: tabName }));
  return app;
}

it('summarizes the heatmap for screen readers', async () => {
  await openTab('Sleep');
  expect(
    await screen.findByLabelText(/^Sleep by day.*14 June: no data\. 15 June: 1 h 30 min$/),
  ).toBeTruthy();
});

it('summarizes a daily chart for screen readers', async () => {
  await openTab('Feeds');
  expect(await screen.findByLabelText(/^Total sleep.*15 June: 1 h 30 min$/)).toBeTruthy();
});

it('opens the editor from a timeline block', async () => {
  await openTab('Timeline');
  fireEvent.press(await screen.findByTestId('timeline-block'));
  expect(await screen.findByLabelText('Edit sleep')).toBeTruthy();
});

it('shows a temperature on the timeline', async () => {
  const record = { id: 'reading', at: '2026-06-15T11:00:00+03:00', celsius: 37.2 };
  await openTab('Timeline', [{ kind: 'temperature', record }]);
  expect(await screen.findByTestId('timeline-block')).toHaveTextContent(/37\.2.*11:00/);
});

it('syncs a new measurement', async () => {
  const { backend } = await openTab('Growth');
  fireEvent.press(await screen.findByLabelText('Add a measurement'));
  await screen.findByLabelText('Head circumference');
  fireEvent.changeText(screen.getByLabelText('Weight'), '7,3');
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByTestId('measurement-row');
  expect(backend.listRecords()).toContainEqual(
    expect.objectContaining({ date: '2026-06-15', weightKg: 7.3 }),
  );
});
