import { useNavigationState, useRoute } from '@react-navigation/native';

// The page under the top one shows during a back swipe; the next is ready for a second swipe.
const MOUNTED_PAGE_COUNT = 3;

/** Returns true when so many pages cover this one that it can unmount its content. */
export function useIsDeepInStack() {
  const { key } = useRoute();
  return useNavigationState(state =>
    state.routes.slice(0, -MOUNTED_PAGE_COUNT).some(route => route.key === key),
  );
}
