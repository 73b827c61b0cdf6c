export const photos = {
  title: 'Photos',
  add: 'Add a photo',
  replace: 'Replace the photo',
  take: 'Take a photo',
  choose: 'Choose from gallery',
  camera: 'Camera',
  shutter: 'Take the picture',
  advice: {
    prescriptions: 'Show the whole page, flat and well lit.',
    cabinet: 'Show the side of the pack with its name.',
  },
  ofPack: 'Photo of the pack',
  position: 'Photo {{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  notHere: 'Not on this phone yet',
  notHereHint:
    'This photo is not on this phone yet. It will appear once both this phone and the one that took it have been online.',
  problems: {
    tooMany: {
      title: 'No more than {{limit}} photos',
      hint: 'Remove one to make room, or put the rest in another prescription.',
    },
    notAnImage: { title: 'This file is not a photo', hint: 'It may be damaged. Choose another, or take a photo.' },
    tooLarge: {
      title: 'This image is too large',
      hint: 'Choose one under 200 megapixels and 100 MB, or take a photo.',
    },
    diskFull: {
      title: 'Not enough space on the phone',
      hint: 'Free some space and add the photo again. What you entered is still here.',
    },
    cameraRefused: {
      title: 'No access to the camera',
      hint: 'Allow it in the phone’s settings, or choose a photo that you already have.',
    },
    cameraFailed: { title: 'The camera did not work', hint: 'Close other apps that use it and try again.' },
    galleryRefused: { title: 'No access to the gallery', hint: 'Allow it in the phone’s settings, or use the camera.' },
    galleryFailed: {
      title: 'The gallery gave no photo',
      hint: 'The file may not be a photo, or may still be in the cloud.',
    },
    failed: { title: 'Could not add the photo', hint: 'Try again. What you entered is still here.' },
  },
  sync: {
    unsent_one: '{{count}} photo is not sent yet',
    unsent_other: '{{count}} photos are not sent yet',
    refused_one: '{{count}} photo was not accepted',
    refused_other: '{{count}} photos were not accepted',
    refusedHint: 'A photo that is not accepted stays on this phone only.',
    reasons: {
      account_full: 'Your account has no room for more photos. Delete some that you no longer need.',
      too_large: 'The photo is too large for the server. Take it again.',
      not_an_image: 'The server could not read the photo. Take it again.',
      other: 'The server did not accept the photo.',
    },
    open: 'Open',
  },
}
