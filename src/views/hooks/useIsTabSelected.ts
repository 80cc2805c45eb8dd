import { useNavigationState, useRoute } from '@react-navigation/native';

/** Returns whether the calling tab is selected, even under a form. Other tabs skip their queries. */
export function useIsTabSelected(): boolean {
  const { key } = useRoute();
  return useNavigationState(state => state.routes[state.index]?.key === key);
}
