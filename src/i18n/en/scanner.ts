export const scanner = {
  viewfinder: 'Camera viewfinder',
  torchOn: 'Switch the light on',
  torchOff: 'Switch the light off',
  allowCamera: 'Scan with the camera',
  cameraDenied: 'Camera access is off',
};
