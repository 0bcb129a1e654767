export const scanner = {
  viewfinder: 'Camera viewfinder',
  torchOn: 'Switch the light on',
  torchOff: 'Switch the light off',
  allowCamera: 'Scan with the camera',
  cameraDenied: 'The camera is switched off for this app.',
};
