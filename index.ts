import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from '@/app/App';
import { offerUpdates } from '@/features/startup';

void preventAutoHideAsync();
offerUpdates();
registerRootComponent(App);
