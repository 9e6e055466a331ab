import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

export interface ScreenCapture {
  /** Blocks screenshots and recordings until the returned function is called. */
  blockCapture(key: string): () => void;
}

export const expoScreenCapture: ScreenCapture = {
  blockCapture(key) {
    void preventScreenCaptureAsync(key);
    return () => void allowScreenCaptureAsync(key);
  },
};
