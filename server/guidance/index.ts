import type { ServerArea } from '../area';
import { aiRequestsExportSection } from './history';

export const guidanceArea: ServerArea = { exportSections: [aiRequestsExportSection] };
