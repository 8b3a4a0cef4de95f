import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Platform } from 'react-native';
import { z } from 'zod';
import { App } from '@/app/App';
import { offerUpdates } from '@/features/startup';

// The content security policy forbids `eval`, with which zod would compile its schemas.
if (Platform.OS === 'web') z.config({ jitless: true });

void preventAutoHideAsync();
offerUpdates();
registerRootComponent(App);
