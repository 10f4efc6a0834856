import {
  StackActions,
  useFocusEffect,
  useNavigation,
} from '@react-navigation/native';
import { useCallback } from 'react';

/** Takes the place of a screen whose search is gone, as after a browser's reload. */
export const BackToPlanner = (): null => {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(
      () => navigation.dispatch(StackActions.popTo('Planner')),
      [navigation],
    ),
  );
  return null;
};
