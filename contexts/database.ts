import type { Database } from '@/database/connection';

import { createRequiredContext } from './createRequiredContext';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
