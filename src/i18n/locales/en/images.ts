export const images = {
  sources: { library: 'Choose from photos', camera: 'Take a photo', file: 'Choose a file' },
  openSettings: 'Settings',
  errors: {
    photosDenied:
      'Pegwise is not allowed to see your photos. Allow it in Settings, or choose a file instead.',
    cameraDenied:
      'Pegwise is not allowed to use the camera. Allow it in Settings, or choose a file instead.',
    tooManyBytes: 'That image is larger than {{megabytes}} MB. Choose a smaller copy.',
    tooManyPixels: 'That image has more than {{megapixels}} megapixels. Choose a smaller copy.',
    notAnImage: 'That file is not an image that Pegwise can open. Use PNG, JPEG, WebP or HEIC.',
    failed: 'That could not be opened. Try again.',
  },
  camera: {
    hint: 'Shoot from straight above, in even light',
    shutter: 'Take photo',
    torchOn: 'Turn the light on',
    torchOff: 'Turn the light off',
    startFailed: 'The camera did not start. Close it and try again, or choose a saved image.',
    captureFailed: 'The photo could not be taken. Try again.',
  },
};
