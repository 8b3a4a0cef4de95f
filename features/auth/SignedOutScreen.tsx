import { StatusBar } from 'expo-status-bar';
import { ScreenFrame, type ScreenFrameProps } from '@/components/layout';
import { useStackNavigation } from '@/hooks';

/** A screen that is opened on top of Sign-in. */
export function SignedOutScreen(props: ScreenFrameProps) {
  const navigation = useStackNavigation();
  return (
    <>
      {/* Sign-in stays mounted below, with a status bar style for a page without a header. */}
      <StatusBar style="light" />
      <ScreenFrame onBack={() => navigation.goBack()} {...props} />
    </>
  );
}
