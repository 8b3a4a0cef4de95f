import type { Routes } from '@/types/navigation';
import { EditPersonScreen } from './EditPersonScreen';
import { PersonScreen } from './PersonScreen';

export * from './CardPhoto';
export * from './ContactActions';
export * from './ContactDetails';
export * from './KnownPersonCard';
export * from './LeadLink';
export * from './PersonCard';
export * from './PersonFields';
export * from './personFormValues';
export { ConsentCard } from './PrivacySection';
export * from './StageBadge';
export * from './VisitorLanguageChips';

export const peopleRoutes: Routes = {
  Person: { component: PersonScreen, path: 'people/:personId', needsStand: true },
  EditPerson: { component: EditPersonScreen, path: 'people/:personId/edit', needsStand: true },
};
