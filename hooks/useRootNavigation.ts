import {useNavigation} from '@react-navigation/native';
import type {RootNavigation} from 'routes';

export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
