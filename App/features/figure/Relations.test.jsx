import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTestDataStore } from '../../../test/createTestDataStore.js';
import { createFigure, createImportedFigure, createRelation } from '../../../test/factories.js';
import { renderApp } from '../../../test/renderApp.jsx';

const pressButton = name => fireEvent.press(screen.getByRole('button', { name }));
const getGroup = type => within(screen.getByTestId(`relations-${type}`));
const followRelation = name =>
  fireEvent.press(within(screen.getByTestId('relation-diagram')).getByRole('button', { name }));
const getBreadcrumbNames = () =>
  screen.queryAllByTestId('breadcrumb-item').map(item => within(item).getByText(/./).props.children);

function renderEmperor(ministerCount) {
  const ministers = Array.from({ length: ministerCount }, (_, index) =>
    createImportedFigure({ id: `Q${index}` }),
  );
  const records = {
    figures: [createFigure({ id: 'emperor' }), ...ministers],
    relations: ministers.map(({ id }) => createRelation(id, 'ruler', 'emperor')),
  };
  return renderApp({
    path: 'figure/emperor',
    services: { openDataStore: async () => createTestDataStore(records) },
  });
}

describe('the list', () => {
  test.each([
    ['li_bai', 'ruler_minister', /^Sovereign, Emperor Xuanzong/],
    ['tang_xuanzong', 'ruler_minister', /^Subject, Li Bai/],
    ['tang_xuanzong', 'kin', /^Consort, Yang Guifei/],
    ['li_bai', 'teacher_friend', /^Friend, Du Fu/],
  ])('on the page of %s, the %s group has %s', async (figureId, type, name) => {
    await renderApp({ path: `figure/${figureId}` });
    expect(getGroup(type).getByRole('button', { name })).toBeOnTheScreen();
  });

  test('says so when there are no relations', async () => {
    await renderApp({ path: 'figure/nero' });
    expect(screen.getByText('No recorded relations')).toBeOnTheScreen();
  });

  test('a group of 200 starts with six', async () => {
    await renderEmperor(200);
    expect(screen.getAllByTestId('relation')).toHaveLength(6);
  });

  test('"Show more" reveals the rest of a group', async () => {
    await renderEmperor(20);
    pressButton('Show more (14 left)');
    expect(screen.getAllByTestId('relation')).toHaveLength(20);
  });
});

describe('the breadcrumb', () => {
  test('is absent before a relation is followed', async () => {
    await renderApp({ path: 'figure/li_bai' });
    expect(getBreadcrumbNames()).toEqual([]);
  });

  test('grows with each relation followed', async () => {
    await renderApp({ path: 'figure/du_fu' });
    followRelation(/Li Bai/);
    followRelation(/Meng Haoran/);
    expect(getBreadcrumbNames()).toEqual(['Du Fu', 'Li Bai', 'Meng Haoran']);
  });

  test('the back button removes one item', async () => {
    await renderApp({ path: 'figure/du_fu' });
    followRelation(/Li Bai/);
    followRelation(/Meng Haoran/);
    pressButton('Back');
    expect(getBreadcrumbNames()).toEqual(['Du Fu', 'Li Bai']);
  });

  test('an item pops the pages after it', async () => {
    await renderApp({ path: 'figure/du_fu' });
    followRelation(/Li Bai/);
    followRelation(/Meng Haoran/);
    pressButton('Back to Du Fu');
    expect(screen.getAllByTestId('figure-page', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('an item from a deep link opens with the trail before it', async () => {
    await renderApp({ path: 'figure/tang_xuanzong?trail=du_fu,li_bai' });
    followRelation(/Yang Guifei/);
    pressButton('Back to Li Bai');
    expect(getBreadcrumbNames()).toEqual(['Du Fu', 'Li Bai']);
  });

  test('after an item from a deep link, the back button leaves the trail', async () => {
    await renderApp({ path: 'figure/tang_xuanzong?trail=du_fu,li_bai' });
    pressButton('Back to Du Fu');
    pressButton('Back');
    expect(screen.queryByTestId('figure-page')).toBeNull();
  });

  test('omits an id that has no figure', async () => {
    await renderApp({ path: 'figure/li_bai?trail=nobody,du_fu' });
    expect(getBreadcrumbNames()).toEqual(['Du Fu', 'Li Bai']);
  });

  test('a long trail keeps three pages mounted', async () => {
    await renderApp({ path: 'figure/du_fu' });
    for (const name of [/Li Bai/, /Du Fu/, /Li Bai/, /Du Fu/, /Li Bai/]) followRelation(name);
    expect(screen.getAllByTestId('figure-page', { includeHiddenElements: true })).toHaveLength(3);
  });
});
