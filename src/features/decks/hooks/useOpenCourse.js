import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

const IMPORT_ROUTE_NAMES = ['Import', 'DeckImport'];

/**
 * @returns {(courseId: string) => void} Closes Add course and the preview, and shows the course. An
 *   import that began at the gate returns there.
 */
export function useOpenCourse() {
  const navigation = useNavigation();
  return useCallback(
    (courseId) => {
      const state = navigation.getState();
      const routes = state.routes.filter((route) => !IMPORT_ROUTE_NAMES.includes(route.name));
      const { name, params } = routes.at(-1);
      const returnsToOrigin =
        name === 'UnlockGate' || (name === 'CourseDetail' && params.courseId === courseId);
      // A deep link may have opened another screen in the meantime, which stays on top.
      if (navigation.isFocused() && !returnsToOrigin) {
        routes.push({ name: 'CourseDetail', params: { courseId } });
      }
      const action = CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      navigation.dispatch({ ...action, skipsDiscardConfirmation: true });
    },
    [navigation],
  );
}
