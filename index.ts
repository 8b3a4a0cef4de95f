import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { offerUpdates } from '@/features/startup';

offerUpdates();
registerRootComponent(App);
