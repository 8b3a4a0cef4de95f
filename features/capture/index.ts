import type { Routes } from '@/types/navigation';
import { IdentifyVisitorScreen } from './IdentifyVisitorScreen';
import { NewPersonScreen } from './NewPersonScreen';
import { ReadCardScreen } from './ReadCardScreen';
import { ScanCodeScreen } from './ScanCodeScreen';

export * from './StepIndicator';
export { useStartCapture } from './useCaptureFlow';
export * from './useVisitor';

export const captureRoutes: Routes = {
  IdentifyVisitor: { component: IdentifyVisitorScreen, path: 'capture/:purpose/:captureId', needsStand: true },
  ScanCode: { component: ScanCodeScreen, path: 'capture/:purpose/:captureId/code', needsStand: true },
  ReadCard: { component: ReadCardScreen, path: 'capture/:purpose/:captureId/card', needsStand: true },
  NewPerson: { component: NewPersonScreen, path: 'capture/:purpose/:captureId/person', needsStand: true },
};
