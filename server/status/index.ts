import type { ServerArea } from '../area';
import { HttpError } from '../http/errors';

export const statusArea: ServerArea = {
  registerRoutes(app, { pool }) {
    app.get('/health', { config: { isPublic: true } }, async () => {
      await pool.query('select 1').catch(() => {
        throw new HttpError(503, 'database_unavailable', 'The database does not respond');
      });
      return { status: 'ok' };
    });
  },
};
