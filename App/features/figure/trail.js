/** Returns the ids of the figures whose relations led to the Figure route `route`, oldest first. */
export const getTrail = route => route.params.trail ?? [];

const isPreviousStep = (route, nextRoute) =>
  route.name === 'Figure' && getTrail(route).length === getTrail(nextRoute).length - 1;

/**
 * Goes back to the figure at `trailIndex` of the top page's trail. A deep link carries a trail without its pages, so
 * when that page is not in the stack, it replaces the pages that follow it in the trail.
 */
export function returnToTrailIndex(navigation, trailIndex) {
  const { routes } = navigation.getState();
  const topIndex = routes.length - 1;
  let index = topIndex;
  while (getTrail(routes[index]).length > trailIndex && isPreviousStep(routes[index - 1], routes[index]))
    index--;

  const trail = getTrail(routes[index]);
  if (trail.length === trailIndex) {
    navigation.pop(topIndex - index);
    return;
  }
  const params = { figureId: trail[trailIndex], trail: trail.slice(0, trailIndex) };
  navigation.reset({ index, routes: [...routes.slice(0, index), { name: 'Figure', params }] });
}
