import { memoize } from './context.js';
import { resolveFigureId } from './figures.js';
import { listSummaries } from './figureSummaries.js';

const EVENT_ORDER = 'ORDER BY year, prominence DESC, id';

export const selectEventSummary = ({ localize }) =>
  `id, ${localize('title')} AS title, year, end_year AS endYear, civilization, prominence,
   ${localize('summary')} AS summary`;

export function createEventQueries(context) {
  const { query, localize } = context;
  const summaryColumns = selectEventSummary(context);

  return {
    listEvents: memoize(() => query(`SELECT ${summaryColumns} FROM events ${EVENT_ORDER}`)),

    getEvent(eventId) {
      const [row] = query(
        `SELECT ${summaryColumns}, ${localize('details')} AS details FROM events WHERE id = ?`,
        [eventId ?? null],
      );
      if (!row) return null;
      const { details, ...summary } = row;
      const participants = listSummaries(
        context,
        `FROM event_participants JOIN figures ON figures.id = event_participants.figure_id
         WHERE event_id = ? ORDER BY sort_order`,
        [eventId],
      );
      return { ...summary, ...JSON.parse(details), participants };
    },

    listFigureEvents(figureId) {
      return query(
        `SELECT ${summaryColumns} FROM event_participants JOIN events ON id = event_id
         WHERE figure_id = ? ${EVENT_ORDER}`,
        [resolveFigureId(context, figureId)],
      );
    },
  };
}
