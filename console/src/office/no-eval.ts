import { z } from 'zod';

// Zod would otherwise try `eval` as it builds a schema, which the Content-Security-Policy reports.
z.config({ jitless: true });
