// Features meet through these functions and never import each other.

/** `trail` holds the ids of the figures whose relations led here, oldest first. */
export const openFigure = (navigation, figureId, trail) => navigation.push('Figure', { figureId, trail });

export const openEvent = (navigation, eventId) => navigation.push('Event', { eventId });

export const showTab = (navigation, tabName, params) =>
  navigation.navigate('Tabs', { screen: tabName, params }, { pop: true });

/** `target` is `{year, civilization}`, `{eventId}` or `{figureId}`; an event or a figure is highlighted. */
export const showTimeline = (navigation, target) =>
  showTab(navigation, 'Timeline', { screen: 'Axis', params: target, pop: true });
