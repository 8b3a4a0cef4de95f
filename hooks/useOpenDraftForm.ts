import { StackActions, useNavigation } from '@react-navigation/native';
import type { Draft } from '@/sync/drafts';

/** Pushes the screen that a draft was typed in, whose form then resumes from it. */
export function useOpenDraftForm(): (route: Draft['route']) => void {
  const navigation = useNavigation();
  return ({ name, params }) => navigation.dispatch(StackActions.push(name, params));
}
