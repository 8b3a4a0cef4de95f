import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams } from '@/types/navigation';

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}
