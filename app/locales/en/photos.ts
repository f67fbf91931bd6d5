export const photos = {
  title: 'Photos',
  linkHint: 'A diary, month by month',
  photo: 'Photo',
  caption: 'Caption',
  beforeBirth: 'Before birth',
  editTitle: 'Edit photo',
  empty: {
    title: 'No photos yet',
    message: 'Add the first one and watch {{name}} grow, month by month.',
  },
  add: {
    title: 'Add photos',
    hint: 'Each photo is filed under the day it was taken. Its location is removed.',
  },
  picker: {
    camera: 'Camera',
    library: 'Library',
    remove: 'Remove this photo',
    denied:
      "Aydede isn't allowed to use the camera. Allow it in Settings, or choose from your library.",
    unavailable: "The camera didn't open. Try again, or choose from your library.",
    unreadable: "A file you chose isn't a photo, or is damaged, so it was left out.",
  },
  storage: { title: 'Storage', usage: '{{used}} of {{limit}}' },
  upload: {
    pending: 'not backed up yet',
    progress: 'Backup progress',
    getSpace: 'Get more space',
    waitingCount_one: '{{count}} photo is not backed up yet',
    waitingCount_other: '{{count}} photos are not backed up yet',
    waiting_one: "{{count}} photo is saved on this phone. It's backed up as soon as you're online.",
    waiting_other:
      "{{count}} photos are saved on this phone. They're backed up as soon as you're online.",
    sending_one: 'Backing up {{count}} photo…',
    sending_other: 'Backing up {{count}} photos…',
    storageFull_one: 'Your storage is full, so {{count}} photo is only on this phone.',
    storageFull_other: 'Your storage is full, so {{count}} photos are only on this phone.',
    refused_one: "{{count}} photo couldn't be backed up. It's still on this phone.",
    refused_other: "{{count}} photos couldn't be backed up. They're still on this phone.",
  },
  viewer: {
    newer: 'Newer photo',
    older: 'Older photo',
    shareFailed: "The photo couldn't be shared. Check your connection and try again.",
  },
  delete: {
    title: 'Delete this photo?',
    message: "It's removed from the diary for everyone who shares it. This can't be undone.",
    confirm: 'Delete photo',
  },
  errors: {
    invalid_image: "That file isn't a photo, or is damaged. Please choose another.",
    image_too_large: 'That photo is too large. Please choose another.',
    photo_not_found: 'This photo has been deleted.',
    disk_full: "Aydede can't store photos right now. Please try again later.",
  },
};
