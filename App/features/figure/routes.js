import { FigureScreen } from './FigureScreen.jsx';

export const FIGURE_SCREENS = [
  {
    name: 'Figure',
    component: FigureScreen,
    link: {
      path: 'figure/:figureId',
      parse: { trail: text => text.split(',').filter(Boolean) },
      stringify: { trail: figureIds => figureIds?.join(',') },
    },
  },
];
