import { createElement } from 'react';
import { device } from './device';

function permission() {
  const { status, canAskAgain } = device.camera;
  return { status, canAskAgain, granted: status === 'granted' };
}

/** Tests find the viewfinder by its test id and fire `barcodeScanned` on it. */
export const expoCamera = {
  CameraView: (props: object) => createElement('CameraView', props),
  Camera: {
    getCameraPermissionsAsync: async () => permission(),
    async requestCameraPermissionsAsync() {
      if (device.camera.canAskAgain) device.camera.status = device.camera.answer;
      return permission();
    },
  },
};
