import type { Ref } from 'react';

export interface ViewerFrameHandle {
  postMessage(text: string): void;
}

export interface ViewerFrameProps {
  ref: Ref<ViewerFrameHandle>;
  title: string;
  onMessage: (text: string) => void;
  /** The page did not load, or the system ended its process. */
  onFailure: () => void;
}
