import { renderApp } from '@aydede/test/app/renderApp';
import { createFakePhotosServices } from '@aydede/test/fakes/services/photos';
import { expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/navigationRef';

async function openAddPhotos(services = {}) {
  await renderApp({ services });
  await act(async () => navigationRef.navigate('Photos'));
  await pressButton('Add photos');
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

it('explains a denied camera permission and offers Settings', async () => {
  const openSystemSettings = jest.fn(async () => undefined);
  await openAddPhotos({
    ...createFakePhotosServices({ pickImages: async () => 'denied' }),
    openSystemSettings,
  });
  await pressButton('Camera');
  expect(screen.getByText(/isn't allowed to use the camera/)).toBeTruthy();
  await pressButton('Open Settings');
  expect(openSystemSettings).toHaveBeenCalled();
});

it('shows a photo in the grid while the server is unreachable', async () => {
  await openAddPhotos();
  await pressButton('Library');
  await pressButton('Save');
  expect(
    await screen.findByRole('button', { name: 'Photo, 15 June 2026, not backed up yet' }),
  ).toBeTruthy();
});

it('offers a photo that was taken while Android restarted the app', async () => {
  await openAddPhotos(
    createFakePhotosServices({ recoverImages: async () => [{ uri: 'file:///camera.jpg' }] }),
  );
  expect(await screen.findByRole('button', { name: 'Remove this photo' })).toBeTruthy();
});
